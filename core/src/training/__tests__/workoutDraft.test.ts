import { describe, expect, it } from 'vitest';

import { createTestDraft } from '@dev/testing/trainingFixtures';

import { HOUR_MS, MINUTE_MS } from '../../common/dates';
import { RecordSet } from '../../sync/RecordSet';
import { getDraftDetails, listLoggedSets } from '../draft/convertDraft';
import { createReplacementExercise } from '../draft/createDraftExercise';
import { completeAllSets, findNextSetIndex } from '../draft/draftExercise';
import { removeActiveExercise, swapActiveExercise } from '../draft/editExercises';
import { completeWorkout, toggleActiveSet } from '../draft/workoutDraft';

const SUPERSET = [{ isSupersetWithNext: true }, { exerciseId: 'push-up', restSec: 60 }];

function completeSets(draft, setCount, nowMs = 0) {
  if (setCount === 0) return draft;
  const setIndex = findNextSetIndex(draft.exercises[draft.activeIndex]);
  return completeSets(
    toggleActiveSet(draft, setIndex, { units: 'metric', nowMs, today: '2025-01-07' }),
    setCount - 1,
    nowMs,
  );
}

function swapExercise(draft, id, trackingType = 'reps') {
  const active = draft.exercises[draft.activeIndex];
  const exercise = { id, trackingType, isPerSide: false };
  return swapActiveExercise(draft, createReplacementExercise(new RecordSet(), active, exercise));
}

function listAllSets({ exercises }) {
  return listLoggedSets(exercises.map(completeAllSets), 'metric');
}

describe('completing a set', () => {
  it('starts the prescribed rest', () => {
    expect(completeSets(createTestDraft(), 1, 1000).timer).toEqual({
      kind: 'rest',
      endsAtMs: 91_000,
    });
  });

  it('moves to the next exercise after the last set', () => {
    expect(completeSets(createTestDraft([{}, { exerciseId: 'deadlift' }]), 3).activeIndex).toBe(1);
  });

  it('returns to an exercise that was passed over', () => {
    const draft = { ...createTestDraft([{}, { exerciseId: 'deadlift' }]), activeIndex: 1 };

    expect(completeSets(draft, 3).activeIndex).toBe(0);
  });

  it('starts no rest after the last set of the workout', () => {
    expect(completeSets(createTestDraft(), 3).timer).toBeNull();
  });

  it('continues a superset round without rest', () => {
    expect(completeSets(createTestDraft(SUPERSET), 1)).toMatchObject({
      activeIndex: 1,
      timer: null,
    });
  });

  it('rests at the end of a superset round, and returns to its first exercise', () => {
    expect(completeSets(createTestDraft(SUPERSET), 2)).toMatchObject({
      activeIndex: 0,
      timer: { endsAtMs: 60_000 },
    });
  });
});

describe('swapping an exercise', () => {
  it('keeps completed sets with the original exercise', () => {
    const draft = swapExercise(completeSets(createTestDraft([{ sets: 2 }]), 1), 'goblet-squat');

    expect(listAllSets(draft)).toEqual([
      { exerciseId: 'back-squat', reps: 8, loadKg: 40 },
      { exerciseId: 'goblet-squat', reps: 8, loadKg: 0, replacedExerciseId: 'back-squat' },
    ]);
  });

  it.each([
    ['goblet-squat', 'reps'],
    ['wall-sit', 'duration'],
  ])('restores the prescription after a swap to %s and back', (exerciseId, trackingType) => {
    const draft = swapExercise(createTestDraft([{ sets: 1 }]), exerciseId, trackingType);

    expect(listAllSets(swapExercise(draft, 'back-squat'))).toEqual([
      { exerciseId: 'back-squat', reps: 8, loadKg: 40 },
    ]);
  });
});

it('ends a superset when its last exercise is removed', () => {
  const draft = { ...createTestDraft([...SUPERSET, { exerciseId: 'deadlift' }]), activeIndex: 1 };

  expect(removeActiveExercise(draft).exercises).toMatchObject([
    { exerciseId: 'back-squat', isSupersetWithNext: false },
    { exerciseId: 'deadlift' },
  ]);
});

it('ends the duration at the last set when the workout is finished the next day', () => {
  const draft = completeSets(createTestDraft(), 3, 40 * MINUTE_MS);

  expect(getDraftDetails(draft, 20 * HOUR_MS).durationMin).toBe(40);
});

it('starts a workout that was only opened the day before with its first set', () => {
  const draft = completeSets(createTestDraft(), 1, 24 * HOUR_MS);

  expect(getDraftDetails(draft, 24.5 * HOUR_MS)).toMatchObject({
    date: '2025-01-07',
    durationMin: 30,
  });
});

it('dates a workout that was only opened the day before by its follow-along', () => {
  const playback = { date: '2025-01-07', startedAtMs: 24 * HOUR_MS, endedAtMs: 24.5 * HOUR_MS };

  const draft = completeWorkout(createTestDraft(), playback);

  expect(getDraftDetails(draft, playback.endedAtMs)).toMatchObject({
    date: '2025-01-07',
    durationMin: 30,
  });
});
