import { describe, expect, it } from 'vitest';

import { createChange } from '@dev/testing/fixtures';

import { RecordSet } from '../../sync/RecordSet';
import { deriveFromWorkoutLog } from '../deriveFromWorkoutLog';

function createSquatLog(id, reps, loadKg, fields = {}) {
  return createChange('workoutLogs', {
    id,
    sets: [{ exerciseId: 'squat', reps, loadKg }],
    ...fields,
  });
}

function applyLogs(...changes) {
  const records = new RecordSet();
  for (const change of changes) {
    records.put(change);
    deriveFromWorkoutLog(records, change.record).forEach((derived) => records.put(derived));
  }
  return {
    bestKg: records.get('personalBests', 'squat')?.best1RmKg,
    badgeIds: records.list('badges').map(({ id }) => id),
  };
}

const DELETED = { deletedAt: '2025-02-01T00:00:00.000Z' };

describe('deriveFromWorkoutLog', () => {
  it('sets a baseline without a pb badge for the first log', () => {
    expect(applyLogs(createSquatLog('a', 10, 60))).toEqual({
      bestKg: 80,
      badgeIds: ['firstWorkout'],
    });
  });

  it('raises a best of 80 kg to 87.5 kg for 5 × 75 kg, with a badge', () => {
    expect(applyLogs(createSquatLog('a', 10, 60), createSquatLog('b', 5, 75))).toEqual({
      bestKg: 87.5,
      badgeIds: ['firstWorkout', 'pb:b:squat'],
    });
  });

  it('changes nothing when the note of a tied record holder is edited', () => {
    const editedLog = createSquatLog('a', 10, 60, { note: 'Felt strong' });
    const records = new RecordSet([editedLog, createSquatLog('b', 10, 60)]);
    deriveFromWorkoutLog(records, editedLog.record).forEach((derived) => records.put(derived));

    expect(deriveFromWorkoutLog(records, editedLog.record)).toEqual([]);
  });

  it('awards nothing for an equal estimate', () => {
    expect(applyLogs(createSquatLog('a', 10, 35), createSquatLog('b', 5, 40)).badgeIds).toEqual([
      'firstWorkout',
    ]);
  });

  it.each([
    [0, 100],
    [10, 0],
  ])('ignores a set of %d × %d kg', (reps, loadKg) => {
    expect(applyLogs(createSquatLog('a', reps, loadKg)).bestKg).toBeUndefined();
  });

  it('restores the previous best and keeps the badge when the log is deleted', () => {
    const result = applyLogs(
      createSquatLog('a', 10, 60),
      createSquatLog('b', 5, 75),
      createSquatLog('b', 5, 75, DELETED),
    );

    expect(result).toEqual({ bestKg: 80, badgeIds: ['firstWorkout', 'pb:b:squat'] });
  });

  it('removes the best when its only log is deleted', () => {
    expect(
      applyLogs(createSquatLog('a', 10, 60), createSquatLog('a', 10, 60, DELETED)).bestKg,
    ).toBeUndefined();
  });

  it('awards no badge for correcting the baseline upward', () => {
    expect(applyLogs(createSquatLog('a', 10, 6), createSquatLog('a', 10, 60))).toEqual({
      bestKg: 80,
      badgeIds: ['firstWorkout'],
    });
  });

  it('awards no badge for correcting the baseline after a later log', () => {
    const laterLog = createSquatLog('b', 10, 5, { date: '2025-01-08' });

    const { badgeIds } = applyLogs(
      createSquatLog('a', 10, 6),
      laterLog,
      createSquatLog('a', 10, 10),
    );

    expect(badgeIds).toEqual(['firstWorkout']);
  });

  it('awards no badge for an imported workout', () => {
    const importFields = { source: 'import', provider: 'watchA', externalId: '1' };

    expect(applyLogs(createSquatLog('watchA:1', 10, 60, importFields)).badgeIds).toEqual([]);
  });
});
