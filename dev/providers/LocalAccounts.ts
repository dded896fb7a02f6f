import { randomInt } from 'node:crypto';

import { getIsoWeekday, getTrailingRange, type IsoDate, listDates } from '@core/common/dates';

import { getToday } from '@/lib/clock';

const HISTORY_DAY_COUNT = 28;
const SUNDAY = 7;

export const LOCAL_CLIENT = { clientId: 'local-client', clientSecret: 'local-secret' };

/** `errorBody` is a temporary failure inside HTTP 200, and `malformedRecord` adds one bad record. */
type Fault = 'empty' | 'malformedRecord' | 'errorBody' | 'rateLimit' | 'outage' | 'incomplete';

/** A person's account at a local provider. Tests set its fields to change the responses. */
export class LocalAccount {
  fault: Fault | null = null;
  isRevoked = false;
  /** The token generation. A refresh advances it and invalidates all earlier tokens. */
  refreshCount = 0;
  isAccessTokenExpired = false;
  exchangeCount = 0;
  /** Polar answers a second registration of the person with a conflict. */
  isRegistered = false;
  /** The last part of each Google scope that the person declined, such as `sleep.readonly`. */
  declinedScopes: string[] = [];
  /** The names of the foods that the person removed from her FatSecret diary. */
  deletedFoods: string[] = [];
  /** The dates whose records the person deleted. */
  deletedDates: IsoDate[] = [];

  constructor(readonly id: string) {}

  getToken(): string {
    return `${this.id}.${this.refreshCount}`;
  }

  exchangeCode(): string {
    this.exchangeCount += 1;
    return this.getToken();
  }

  rotateToken(): string {
    this.refreshCount += 1;
    this.isAccessTokenExpired = false;
    return this.getToken();
  }

  isCurrentToken(token: string): boolean {
    return !this.isRevoked && Number(token.split('.')[1]) >= this.refreshCount;
  }

  acceptsAccessToken(token: string): boolean {
    return this.isCurrentToken(token) && !this.isAccessTokenExpired;
  }

  /** Returns the dates that have data, starting at `from`. */
  listDates(from: IsoDate = ''): IsoDate[] {
    if (this.fault === 'empty') return [];
    return listDates(getTrailingRange(getToday(), HISTORY_DAY_COUNT)).filter(
      (date) => date >= from && !this.deletedDates.includes(date),
    );
  }

  listSundays(from?: IsoDate): IsoDate[] {
    return this.listDates(from).filter((date) => getIsoWeekday(date) === SUNDAY);
  }
}

export class LocalAccounts {
  private readonly accountsById = new Map<string, LocalAccount>();

  /** The authorization code is the id of a new account. */
  createCode(): string {
    return String(randomInt(1e9, 2e9));
  }

  /** Takes an id or a token. Creates an unknown account, so that links survive a server restart. */
  getAccount(token: string = ''): LocalAccount {
    const [id = ''] = token.split('.');
    const account = this.accountsById.get(id) ?? new LocalAccount(id);
    this.accountsById.set(id, account);
    return account;
  }
}
