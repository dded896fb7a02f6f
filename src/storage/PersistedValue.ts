import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from './JsonStorage';

/** A zustand store whose state is one stored JSON value, such as a draft or a preference. */
export class PersistedValue<Value> {
  readonly store: StoreApi<Value>;

  constructor(
    private readonly storage: JsonStorage,
    private readonly key: string,
    initialValue: Value,
  ) {
    this.store = createStore<Value>()(() => initialValue);
  }

  async load(): Promise<void> {
    const storedValue = await this.storage.readValue<Value>(this.key);
    if (storedValue !== undefined) this.store.setState(storedValue, true);
  }

  get(): Value {
    return this.store.getState();
  }

  /** Updates the store at once. Rejects if the value could not be stored. */
  set(value: Value): Promise<void> {
    this.store.setState(value, true);
    return this.storage.writeValue(this.key, value);
  }
}
