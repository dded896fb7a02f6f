import {
  type AxiosInstance,
  CanceledError,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { SessionResponse, TokenPair } from '@core/accounts/schemas';

interface TokenCallbacks {
  onRotated: (tokens: TokenPair) => Promise<void>;
  /** Called when the server refuses the refresh token, never after a network failure. */
  onExpired: () => void;
}

type RetriableRequest = InternalAxiosRequestConfig & { isRetry?: boolean };

/** Holds the tokens of one session, so that its requests can never carry another account's token. */
export class TokenManager {
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly publicApi: AxiosInstance,
    private tokens: TokenPair,
    private readonly callbacks: TokenCallbacks,
  ) {}

  getAccessToken(): string {
    return this.tokens.accessToken;
  }

  getAuthorizationHeader(): string {
    return `Bearer ${this.tokens.accessToken}`;
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Makes `client` send the access token, and repeat a request once after a 401. */
  authorizeClient(client: AxiosInstance): AxiosInstance {
    client.interceptors.request.use((request) => {
      if (this.isClosed) throw new CanceledError('The session is closed');
      request.headers.Authorization = this.getAuthorizationHeader();
      return request;
    });
    client.interceptors.response.use(undefined, async (error: unknown) => {
      const request: RetriableRequest | undefined =
        isAxiosError(error) && error.status === 401 ? error.config : undefined;
      if (!request || request.isRetry) throw error;
      if (request.headers.Authorization === this.getAuthorizationHeader())
        await this.refreshTokens();
      const retry: RetriableRequest = { ...request, isRetry: true };
      return client.request(retry);
    });
    return client;
  }

  close(): void {
    this.isClosed = true;
  }

  /** Ends the session on the server. Refreshes first, because the access token may have expired. */
  async revokeSession(): Promise<void> {
    await this.refreshTokens();
    await this.publicApi.post(
      '/auth/logout',
      {},
      { headers: { Authorization: this.getAuthorizationHeader() } },
    );
  }

  private async requestTokens(): Promise<void> {
    try {
      const { data } = await this.publicApi.post<SessionResponse>('/auth/refresh', {
        refreshToken: this.tokens.refreshToken,
      });
      const tokens = { accessToken: data.accessToken, refreshToken: data.refreshToken };
      // Stored before first use, which invalidates the previous refresh token.
      if (!this.isClosed) await this.callbacks.onRotated(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (isAxiosError(error) && error.status === 401 && !this.isClosed) this.callbacks.onExpired();
      throw error;
    }
  }
}
