import type { DateRange } from '@core/common/dates';
import type { HealthDataType } from '@core/devices/providers';

import type { SampleList } from './SampleList';

export interface ProviderTokens {
  accessToken: string;
  refreshToken?: string;
  /** The OAuth 1.0 secret of `accessToken`. */
  tokenSecret?: string;
  /** The member's id at the provider. */
  userId?: string;
  /** The types whose scope the member declined. */
  skippedTypes?: HealthDataType[];
}

interface AuthorizationRequest {
  url: string;
  /** The value by which the provider's callback identifies this request. */
  state: string;
  /** The OAuth 1.0 secret of the request token. */
  requestSecret?: string;
}

export interface AuthorizationResult extends Omit<AuthorizationRequest, 'url'> {
  code: string;
  callbackUrl: string;
}

/** Each method rejects with a `ProviderError` when the provider refuses or fails. */
export interface ProviderAdapter {
  createAuthorization: (callbackUrl: string) => Promise<AuthorizationRequest>;
  exchangeCode: (result: AuthorizationResult) => Promise<ProviderTokens>;
  /** Absent when access tokens last until they are revoked. */
  refreshTokens?: (tokens: ProviderTokens) => Promise<ProviderTokens>;
  /** Returns at least the samples of `range`, whose dates are in `timezone`. */
  fetchSamples: (
    tokens: ProviderTokens,
    range: DateRange,
    timezone: string,
  ) => Promise<SampleList[]>;
  /** Absent when the provider has no revocation endpoint. */
  revokeAccess?: (tokens: ProviderTokens) => Promise<void>;
}

/** `unauthorized` is a definite refusal of the member's token, never of the client's credentials. */
export type FailureKind = 'unauthorized' | 'accountIncomplete' | 'rateLimited' | 'unavailable';

export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function isFailureOfKind(error: unknown, kind: FailureKind): boolean {
  return error instanceof ProviderError && error.kind === kind;
}
