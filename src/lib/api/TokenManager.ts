import {
  type AxiosInstance,
  CanceledError,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { SessionResponse, TokenPair } from '@core/accounts/schemas';

export type Session = TokenPair & { userId: string };

interface TokenCallbacks {
  onRotated: (session: Session) => Promise<void>;
  /** Called when the server refuses the refresh token, never after a network failure. */
  onExpired: (session: Session, error: unknown) => void;
}

type RetriableRequest = InternalAxiosRequestConfig & { isRetry?: boolean };

async function rotateTokens(
  publicApi: AxiosInstance,
  { userId, refreshToken }: Session,
): Promise<Session> {
  const { data } = await publicApi.post<SessionResponse>('/auth/refresh', { refreshToken });
  return { userId, accessToken: data.accessToken, refreshToken: data.refreshToken };
}

/** Ends `session` on the server. Rotates first, because the access token may have expired. */
export async function revokeSession(publicApi: AxiosInstance, session: Session): Promise<void> {
  const { accessToken } = await rotateTokens(publicApi, session);
  await publicApi.post('/auth/logout', {}, { headers: { Authorization: `Bearer ${accessToken}` } });
}

/** Holds the tokens of one account, so that its requests can never carry another account's token. */
export class TokenManager {
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly publicApi: AxiosInstance,
    private session: Session,
    private readonly callbacks: TokenCallbacks,
  ) {}

  getSession(): Session {
    return this.session;
  }

  getAccessToken(): string {
    return this.session.accessToken;
  }

  getAuthorizationHeader(): string {
    return `Bearer ${this.session.accessToken}`;
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Continues with a new session of the same user. */
  async replaceSession(session: Session): Promise<void> {
    // A refresh in flight would otherwise bring the previous session back.
    await this.pendingRefresh?.catch(() => undefined);
    this.session = session;
    await this.callbacks.onRotated(session);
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

  private async requestTokens(): Promise<void> {
    const { session } = this;
    try {
      const rotatedSession = await rotateTokens(this.publicApi, session);
      // Stored before first use, which invalidates the previous refresh token.
      if (!this.isClosed) await this.callbacks.onRotated(rotatedSession);
      this.session = rotatedSession;
    } catch (error) {
      if (isAxiosError(error) && error.status === 401 && !this.isClosed)
        this.callbacks.onExpired(session, error);
      throw error;
    }
  }
}
