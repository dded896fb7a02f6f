import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Credentials, LinkRequest, SessionResponse } from '@core/accounts/schemas';

import type { Services } from '@/services/Services';
import { JsonStorage } from '@/storage/JsonStorage';

import { createConnectionStore, createHttpClient } from '../api/httpClient';
import { revokeSession, type Session, TokenManager } from '../api/TokenManager';
import { AppError, getErrorBody } from '../errors';
import { type Account, openAccount } from './openAccount';
import { readStoredProfile, type StoredProfile, storeSignedInUser } from './ProfileStore';

const SESSION_KEY = 'session';

interface SessionState {
  account: Account | null;
  /** The address of the account whose session the server ended, for the Sign in screen. */
  expiredEmail: string | null;
}

function toSession({ user, accessToken, refreshToken }: SessionResponse): Session {
  return { userId: user.id, accessToken, refreshToken };
}

/** Signs in and out, and owns the open account. */
export class SessionManager {
  readonly state = createStore<SessionState>()(() => ({ account: null, expiredEmail: null }));
  readonly connection = createConnectionStore();
  readonly publicApi: AxiosInstance;
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {
    this.publicApi = createHttpClient(services, this.connection);
  }

  getAccount(): Account | null {
    return this.state.getState().account;
  }

  /** Opens the cached session, without the network. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getAccount()) return;
      const sessionJson = await this.services.secureStore.getItem(SESSION_KEY);
      if (!sessionJson) return;
      const session: Session = JSON.parse(sessionJson);
      // The iOS keychain survives a reinstall, but the stored profile does not.
      const profile = await readStoredProfile(this.createStorage(session.userId));
      if (profile) await this.activateAccount(session, profile);
    });
  }

  signUp(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.startSession((await this.publicApi.post('/auth/signup', credentials)).data),
    );
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.startSession((await this.publicApi.post('/auth/login', credentials)).data),
    );
  }

  async requestLink(request: LinkRequest): Promise<void> {
    await this.publicApi.post('/auth/link/request', request);
  }

  signInWithLink(code: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (account) return this.verifyLinkForAccount(account, code);
      return this.startSession((await this.publicApi.post('/auth/link/verify', { code })).data);
    });
  }

  /** Clears the account's data from the phone. Works offline. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (!account) return;
      await this.deactivateAccount(account, null);
      await account.clearData();
      revokeSession(this.publicApi, account.tokens.getSession()).catch(account.reportError);
    });
  }

  /** Deletes the account on the server, then clears its data from the phone. */
  deleteAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (!account) return;
      await account.api.delete('/account');
      await this.deactivateAccount(account, null);
      await account.clearData();
    });
  }

  private createStorage(userId: string): JsonStorage {
    return new JsonStorage(this.services.keyValueStore, userId);
  }

  private storeSession(session: Session): Promise<void> {
    return this.services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  /** Keeps the account open, so that its screens keep their unsaved input. */
  private async verifyLinkForAccount(account: Account, code: string): Promise<void> {
    const { api, profile, tokens } = account;
    // A current access token proves that she knows the password, which the server then keeps.
    await tokens.refreshTokens();
    const response = await api.post<SessionResponse>('/auth/link/verify', { code });
    if (response.data.user.id !== account.userId) {
      throw new AppError({
        code: 'link_for_other_account',
        message: 'code belongs to an account other than the open one',
      });
    }
    const previousSession = tokens.getSession();
    await tokens.replaceSession(toSession(response.data));
    await profile.requestUser(async () => response);
    revokeSession(this.publicApi, previousSession).catch(account.reportError);
  }

  private async startSession(response: SessionResponse): Promise<void> {
    const session = toSession(response);
    const profile = await storeSignedInUser(this.createStorage(session.userId), response.user);
    await this.storeSession(session);
    this.getAccount()?.close();
    await this.activateAccount(session, profile);
  }

  private async activateAccount(session: Session, profile: StoredProfile): Promise<void> {
    const tokens = new TokenManager(this.publicApi, session, {
      onRotated: (rotatedSession) => this.storeSession(rotatedSession),
      onExpired: (expiredSession, error) => void this.expireSession(expiredSession, error),
    });
    const { services, connection } = this;
    const account = await openAccount(
      { services, connection, tokens, storage: this.createStorage(session.userId) },
      profile,
    );
    this.state.setState({ account, expiredEmail: null });
  }

  private async deactivateAccount(account: Account, expiredEmail: string | null): Promise<void> {
    account.close();
    this.state.setState({ account: null, expiredEmail });
    await this.services.secureStore.removeItem(SESSION_KEY);
  }

  /** Keeps the stored data of an account that still exists, so its outbox is sent after sign-in. */
  private expireSession(session: Session, error: unknown): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (account?.tokens.getSession() !== session) return;
      const isDeleted = getErrorBody(error).code === 'account_deleted';
      await this.deactivateAccount(account, isDeleted ? null : account.profile.getUser().email);
      if (isDeleted) await account.clearData();
    });
  }
}
