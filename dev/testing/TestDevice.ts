import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { Credentials } from '@core/accounts/schemas';

import type { Account } from '@/lib/accounts/openAccount';
import { SessionManager } from '@/lib/accounts/SessionManager';
import type { Services } from '@/services/Services';

import { createTestServices } from './testServices';

/** `losingResponses` delivers each request to the server and then drops the response. */
type NetworkState = 'online' | 'offline' | 'losingResponses';

/** The phone's session, storage and sync code without screens, against a real server. */
export class TestDevice {
  network: NetworkState = 'online';
  session: SessionManager;
  readonly services: Services;
  /** Each attempted request as `METHOD /path`. */
  readonly requests: string[] = [];

  constructor(apiUrl: string, serviceOverrides: Partial<Services> = {}) {
    this.services = createTestServices({
      apiUrl,
      httpAdapter: this.sendRequest,
      ...serviceOverrides,
    });
    this.session = new SessionManager(this.services);
  }

  get account(): Account {
    const account = this.session.getAccount();
    if (!account) throw new Error('The device is not signed in');
    return account;
  }

  /** Resolves after the first sync. */
  async signIn({ email, password }: Credentials): Promise<this> {
    await this.session.signIn({ email, password });
    await this.account.sync.synchronize();
    return this;
  }

  /** Discards everything in memory and launches from storage. */
  async restart(): Promise<void> {
    this.close();
    this.session = new SessionManager(this.services);
    await this.session.restoreSession();
  }

  close(): void {
    this.session.getAccount()?.close();
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const { network } = this;
    this.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    const response = network === 'offline' ? null : await axios.getAdapter('http')(config);
    if (response && network === 'online') return response;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}
