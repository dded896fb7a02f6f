import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Credentials, LinkRequest, SessionResponse, TokenPair } from '@core/accounts/schemas';

import type { Services } from '@/services/Services';
import { JsonStorage } from '@/storage/JsonStorage';

import { createConnectionStore, createHttpClient } from '../api/httpClient';
import { TokenManager } from '../api/TokenManager';
import { AppError } from '../errors';
import { type Account, openAccount } from './openAccount';
import { readStoredProfile, type StoredProfile, storeSignedInUser } from './ProfileStore';

const SESSION_KEY = 'session';

type StoredSession = TokenPair & { userId: string };

interface SessionState {
  account: Account | null;
  /** The address of the account whose session the server ended, for the Sign in screen. */
  expiredEmail: string | null;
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
      const sessionJson = this.getAccount()
        ? null
        : await this.services.secureStore.getItem(SESSION_KEY);
      if (!sessionJson) return;
      const session: StoredSession = JSON.parse(sessionJson);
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
      // A current access token proves that she knows the password, which the server then keeps.
      await account?.tokens.refreshTokens();
      const { data } = await (account?.api ?? this.publicApi).post<SessionResponse>(
        '/auth/link/verify',
        { code },
      );
      if (account && account.userId !== data.user.id) {
        throw new AppError({
          code: 'link_for_other_account',
          message: 'code belongs to an account other than the open one',
        });
      }
      await this.startSession(data);
      account?.tokens.revokeSession().catch(account.reportError);
    });
  }

  /** Clears the account's data from the phone. Works offline. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (!account) return;
      await this.deactivateAccount(account, null);
      await account.clearData();
      account.tokens.revokeSession().catch(account.reportError);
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

  private storeSession(session: StoredSession): Promise<void> {
    return this.services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  private async startSession({ user, accessToken, refreshToken }: SessionResponse): Promise<void> {
    const session = { userId: user.id, accessToken, refreshToken };
    const profile = await storeSignedInUser(this.createStorage(user.id), user);
    await this.storeSession(session);
    this.getAccount()?.close();
    await this.activateAccount(session, profile);
  }

  private async activateAccount(
    { userId, ...tokenPair }: StoredSession,
    profile: StoredProfile,
  ): Promise<void> {
    const tokens: TokenManager = new TokenManager(this.publicApi, tokenPair, {
      onRotated: (rotatedTokens) => this.storeSession({ userId, ...rotatedTokens }),
      onExpired: () => void this.expireSession(tokens),
    });
    const { services, connection } = this;
    const account = await openAccount(
      { services, connection, tokens, storage: this.createStorage(userId) },
      profile,
    );
    this.state.setState({ account, expiredEmail: null });
  }

  private async deactivateAccount(account: Account, expiredEmail: string | null): Promise<void> {
    account.close();
    this.state.setState({ account: null, expiredEmail });
    await this.services.secureStore.removeItem(SESSION_KEY);
  }

  /** Keeps the stored data, so the outbox is sent after she signs in again. */
  private expireSession(tokens: TokenManager): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (account?.tokens === tokens)
        await this.deactivateAccount(account, account.profile.getUser().email);
    });
  }
}
