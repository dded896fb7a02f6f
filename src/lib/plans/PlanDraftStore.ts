import { createStore } from 'zustand/vanilla';

import type { PlanDraft } from '@core/plans/draft';

import type { JsonStorage } from '@/storage/JsonStorage';

const KEY_PREFIX = 'planDrafts:';

/** The coach's unsaved plans by id. Each has its own key, so an edit rewrites only one plan. */
export class PlanDraftStore {
  readonly state = createStore<Record<string, PlanDraft>>()(() => ({}));

  constructor(private readonly storage: JsonStorage) {}

  async loadDrafts(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    for (const draft of await this.storage.readValues<PlanDraft>(keys)) {
      if (draft) this.state.setState({ [draft.id]: draft });
    }
  }

  getDraft(planId: string): PlanDraft | undefined {
    return this.state.getState()[planId];
  }

  /** Updates the state at once. Rejects if the draft could not be stored. */
  saveDraft(draft: PlanDraft): Promise<void> {
    this.state.setState({ [draft.id]: draft });
    return this.storage.writeValue(KEY_PREFIX + draft.id, draft);
  }

  discardDraft(planId: string): Promise<void> {
    const { [planId]: discardedDraft, ...otherDrafts } = this.state.getState();
    this.state.setState(otherDrafts, true);
    return this.storage.removeValues([KEY_PREFIX + planId]);
  }
}
