import type { StoreApi } from 'zustand/vanilla';

import { createLogPatch } from '@core/training/draft/convertDraft';
import { hasMemberInput } from '@core/training/draft/draftExercise';
import type { WorkoutDetails } from '@core/training/draft/workoutDetails';
import {
  createWorkoutDraft,
  type DraftUpdate,
  type WorkoutDraft,
} from '@core/training/draft/workoutDraft';
import { roundWorkoutLoads } from '@core/training/roundLoads';
import type { LoggedSet, ScheduledWorkout } from '@core/training/schemas';
import { summarizeAwards, type WorkoutAwards } from '@core/training/workoutAwards';

import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { getLocalDate } from '../clock';
import { createTimerNotifier } from './timerNotification';

/** Holds the one workout in progress, and stores it on every change. */
export class TrainingModule implements AccountModule {
  readonly draftStore: StoreApi<WorkoutDraft | null>;
  /** What the most recently finished workout earned, for its celebration. */
  latestAwards: WorkoutAwards | null = null;
  private readonly draft: PersistedValue<WorkoutDraft | null>;
  private readonly notifyTimer: ReturnType<typeof createTimerNotifier>;

  constructor(private readonly context: AccountContext) {
    this.draft = new PersistedValue<WorkoutDraft | null>(context.storage, 'workoutDraft', null);
    this.draftStore = this.draft.store;
    this.notifyTimer = createTimerNotifier(context.services.pushGateway);
  }

  async load(): Promise<void> {
    await this.draft.load();
    // The process can end between saving the log and removing its draft.
    const logId = this.draft.get()?.logId;
    if (logId && this.context.records.visible.getIncludingDeleted('workoutLogs', logId)) {
      await this.storeDraft(null).catch(this.context.reportError);
    }
  }

  countUnsentItems(): number {
    return this.draft.get() ? 1 : 0;
  }

  clear(): Promise<void> {
    return this.notifyTimer(null);
  }

  /** Replaces any current draft. `workout` is null for an unplanned workout. */
  async startWorkout(
    logId: string,
    workout: ScheduledWorkout | null,
    startedAtMs: number,
  ): Promise<void> {
    await this.discardWorkout();
    const { profile, records } = this.context;
    const roundedWorkout = workout && roundWorkoutLoads(workout, profile.getUser().units);
    const identity = { logId, startedAtMs, date: getLocalDate(startedAtMs) };
    await this.storeDraft(createWorkoutDraft(records.visible, roundedWorkout, identity));
    if (workout) await this.saveStartTime(workout.id, new Date(startedAtMs).toISOString());
  }

  async updateDraft(update: DraftUpdate): Promise<void> {
    const draft = this.draft.get();
    if (draft) await this.storeDraft(update(draft));
  }

  async discardWorkout(): Promise<void> {
    const draft = this.draft.get();
    if (!draft) return;
    await this.storeDraft(null);
    if (draft.workoutId) await this.saveStartTime(draft.workoutId, null);
  }

  /** Discards the draft of `workoutId`, unless the member has entered or completed a set. */
  async discardUneditedWorkout(workoutId: string): Promise<void> {
    const draft = this.draft.get();
    if (draft?.workoutId === workoutId && !draft.exercises.some(hasMemberInput)) {
      await this.discardWorkout();
    }
  }

  /** Saves the log, then removes the draft. Resolves to false when no workout is in progress. */
  async finishWorkout(details: WorkoutDetails, sets: LoggedSet[]): Promise<boolean> {
    const draft = this.draft.get();
    if (!draft) return false;
    const { records, sync, reportError } = this.context;
    const previousBests = records.visible.list('personalBests');
    const derivedChanges = await sync.saveEdits([
      { collection: 'workoutLogs', record: createLogPatch(draft, details, sets) },
    ]);
    this.latestAwards = summarizeAwards(draft.logId, previousBests, derivedChanges);
    await this.storeDraft(null).catch(reportError);
    return true;
  }

  private storeDraft(draft: WorkoutDraft | null): Promise<void> {
    const timer = draft?.timer ?? null;
    const previousTimer = this.draft.get()?.timer ?? null;
    if (timer !== previousTimer) this.notifyTimer(timer).catch(this.context.reportError);
    return this.draft.set(draft);
  }

  /** The coach's plan edits skip a workout whose override has `startedAt`. */
  private async saveStartTime(workoutId: string, startedAt: string | null): Promise<void> {
    const { records, sync } = this.context;
    if (!records.visible.get('scheduledWorkouts', workoutId)) return;
    await sync.saveEdits([
      { collection: 'workoutOverrides', record: { id: workoutId, startedAt } },
    ]);
  }
}
