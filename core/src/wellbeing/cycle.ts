import type { CycleEntry } from './schemas';

/** An entry stays stored, empty, after the member clears its period day and symptoms. */
export function hasCycleData({ isPeriodDay, symptoms }: CycleEntry): boolean {
  return isPeriodDay || symptoms.length > 0;
}
