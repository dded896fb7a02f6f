import { randomUUID } from 'node:crypto';

import { sortByDate } from '@core/common/dates';
import type { Edit } from '@core/sync/collections';
import { estimateDurationMin } from '@core/training/estimateDuration';
import { roundTargetLoad } from '@core/training/roundLoads';
import type { LoggedSet, ScheduledWorkout, WorkoutItem } from '@core/training/schemas';
import { listRecords } from '@server/sync/recordQueries';

import type { SeedMember } from './accounts';
import { getPastTimestamp, getSeededFraction, pushHistory, type Seed } from './Seed';

const NOTE_PROBABILITY = 0.3;
const NOTES = [
  'Felt strong today. The last set moved well.',
  'Slept badly, so I took longer rests.',
  'The gym was busy, but I got everything in.',
  'Slower tempo made a real difference.',
];
const PAIN_NOTE = 'Sharp twinge in my left knee near the end, so I eased off.';

/** Loads rise with the plan. In a load's second week, a rep range gains one rep. */
function createSets(member: SeedMember, workout: ScheduledWorkout, item: WorkoutItem): LoggedSet[] {
  const { exerciseId, targetDurationSec } = item;
  const loadKg = roundTargetLoad(item, member.units ?? 'metric').targetLoadKg ?? 0;
  const extraReps = item.targetRepsMax !== null && workout.week % 2 === 0 ? 1 : 0;
  const isLastRepMissed = getSeededFraction(member.name, workout.date, exerciseId) < 0.3;
  return Array.from({ length: item.sets }, (_, index) => {
    if (targetDurationSec) return { exerciseId, loadKg, reps: 0, durationSec: targetDurationSec };
    const missedReps = isLastRepMissed && index === item.sets - 1 ? 1 : 0;
    return { exerciseId, loadKg, reps: item.targetReps + extraReps - missedReps };
  });
}

function createLog(member: SeedMember, workout: ScheduledWorkout, isLatest: boolean): Edit {
  const { id: workoutId, title, date, items } = workout;
  const getFraction = (key: string): number => getSeededFraction(member.name, date, key);
  const hasReportedPain = isLatest && member.hasReportedPain === true;
  const note = NOTES[Math.floor((getFraction('note') / NOTE_PROBABILITY) * NOTES.length)] ?? null;
  return {
    collection: 'workoutLogs',
    record: {
      id: randomUUID(),
      workoutId,
      title,
      date,
      startedAt: getPastTimestamp(date, '18:00'),
      sets: items.flatMap((item) => createSets(member, workout, item)),
      durationMin: estimateDurationMin(items) - 4 + Math.floor(getFraction('duration') * 9),
      rpe: 6 + Math.floor(getFraction('rpe') * 3),
      note: hasReportedPain ? PAIN_NOTE : note,
      hasReportedPain,
    },
  };
}

/** Logs the past workouts at each client's completion rate, and always her latest one. */
export async function seedTraining(seed: Seed): Promise<void> {
  for (const member of seed.clients) {
    const schedule = await listRecords(seed.context.database, member.id, 'scheduledWorkouts');
    const workouts = sortByDate(schedule).filter(
      ({ date }) => date < seed.today && member.activeDates.includes(date),
    );
    const logs = workouts.flatMap((workout, index) => {
      const isLatest = index === workouts.length - 1;
      const isCompleted = getSeededFraction(member.name, 'workout', index) < member.completionRate;
      return isLatest || isCompleted ? createLog(member, workout, isLatest) : [];
    });
    if (logs.length > 0) await pushHistory(seed, member.id, logs);
  }
}
