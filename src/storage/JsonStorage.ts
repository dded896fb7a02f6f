import type { KeyValueStore } from '@/services/keyValueStore';

const FORMAT_VERSION = 1;

export class StorageWriteError extends Error {}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON values under one namespace: a user id, or `device`. A corrupt value reads as undefined. */
export class JsonStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    namespace: string,
  ) {
    this.prefix = `sorrel:v${FORMAT_VERSION}:${namespace}:`;
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const storedPrefix = this.prefix + keyPrefix;
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(storedPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Returns one value per key, in the order of `keys`. */
  async readValues<Value>(keys: readonly string[]): Promise<(Value | undefined)[]> {
    if (keys.length === 0) return [];
    const pairs = await this.store.multiGet(keys.map((key) => this.prefix + key));
    return pairs.map(([, text]) => parseJson(text) as Value | undefined);
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readValues<Value>([key]);
    return value;
  }

  async writeValues(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void> {
    if (entries.length === 0) return;
    if (this.isClosed) throw new StorageWriteError('The storage is closed');
    try {
      await this.store.multiSet(
        entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      );
    } catch (cause) {
      throw new StorageWriteError(`Writing ${entries.length} values failed`, { cause });
    }
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.store.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Refuses further writes, so that a response in flight cannot store data after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async clear(): Promise<void> {
    await this.removeValues(await this.listKeys(''));
  }
}
