import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ProfileUpdate, User } from '@core/accounts/schemas';

import type { JsonStorage } from '@/storage/JsonStorage';

import { getDeviceTimezone } from '../clock';
import { getErrorBody } from '../errors';

const STORAGE_KEY = 'profile';

export interface StoredProfile {
  confirmedUser: User;
  pendingUpdate: ProfileUpdate;
}

export function readStoredProfile(storage: JsonStorage): Promise<StoredProfile | undefined> {
  return storage.readValue<StoredProfile>(STORAGE_KEY);
}

/** Keeps the edits that were still unsent when the previous session expired. */
export async function storeSignedInUser(
  storage: JsonStorage,
  confirmedUser: User,
): Promise<StoredProfile> {
  const profile = {
    confirmedUser,
    pendingUpdate: (await readStoredProfile(storage))?.pendingUpdate ?? {},
  };
  await storage.writeValue(STORAGE_KEY, profile);
  return profile;
}

function omitFields(
  update: ProfileUpdate,
  isOmitted: (field: string, value: unknown) => boolean,
): ProfileUpdate {
  return Object.fromEntries(
    Object.entries(update).filter(([field, value]) => !isOmitted(field, value)),
  );
}

/** The signed-in user, with her unsent profile edits laid over the server's copy. */
export class ProfileStore {
  readonly state: StoreApi<User>;
  private readonly writeMutex = new Mutex();
  /** Keeps an older response from replacing a newer one. */
  private readonly requestMutex = new Mutex();

  constructor(
    private readonly api: AxiosInstance,
    private readonly storage: JsonStorage,
    private profile: StoredProfile,
  ) {
    this.state = createStore<User>()(() => ({
      ...profile.confirmedUser,
      ...profile.pendingUpdate,
    }));
  }

  getUser(): User {
    return this.state.getState();
  }

  hasPendingUpdate(): boolean {
    return Object.keys(this.profile.pendingUpdate).length > 0;
  }

  queueUpdate(update: ProfileUpdate): Promise<void> {
    return this.writeProfile(({ pendingUpdate }) => ({
      pendingUpdate: { ...pendingUpdate, ...update },
    }));
  }

  /** Sends `update` at once and fails offline. Sharing switches use it to show the true state. */
  sendUpdate(update: ProfileUpdate): Promise<void> {
    return this.requestUser(() => this.api.patch('/me', update));
  }

  fetchUser(): Promise<void> {
    return this.requestUser(() => this.api.get('/me'));
  }

  /** Runs a request that answers with the user, and stores that user. */
  requestUser(sendRequest: () => Promise<{ data: { user: User } }>): Promise<void> {
    return this.requestMutex.runExclusive(async () => {
      const { data } = await sendRequest();
      await this.writeProfile(() => ({ confirmedUser: data.user }));
    });
  }

  /** Also sends the device's time zone, which the server needs before it applies any record. */
  async pushPendingUpdate(): Promise<void> {
    const timezone = getDeviceTimezone();
    const { confirmedUser, pendingUpdate } = this.profile;
    if (!this.hasPendingUpdate() && timezone === confirmedUser.timezone) return;

    await this.sendValidFields({ ...pendingUpdate, timezone });
    await this.writeProfile((profile) => ({
      pendingUpdate: omitFields(
        profile.pendingUpdate,
        (field, value) => Reflect.get(pendingUpdate, field) === value,
      ),
    }));
  }

  /** Drops the fields that the server refuses, so that they cannot block the outbox. */
  private async sendValidFields(update: ProfileUpdate): Promise<void> {
    try {
      await this.sendUpdate(update);
    } catch (error) {
      const invalidFields = getErrorBody(error).details?.map(({ field }) => field) ?? [];
      if (!invalidFields.some((field) => field in update)) throw error;
      await this.sendValidFields(omitFields(update, (field) => invalidFields.includes(field)));
    }
  }

  private writeProfile(
    getChangedFields: (profile: StoredProfile) => Partial<StoredProfile>,
  ): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const profile = { ...this.profile, ...getChangedFields(this.profile) };
      await this.storage.writeValue(STORAGE_KEY, profile);
      this.profile = profile;
      const user = { ...profile.confirmedUser, ...profile.pendingUpdate };
      if (!shallow(user, this.getUser())) this.state.setState(user, true);
    });
  }
}
