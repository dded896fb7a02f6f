import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Exercise } from '@core/exercises/schemas';

import { createExercisesQuery } from '@/lib/exercises/exercisesQuery';

import { useAccount } from '../useAccount';

/** The whole library by name, including archived exercises. Available offline. */
export function useExercisesQuery(): UseQueryResult<Exercise[]> {
  return useQuery(createExercisesQuery(useAccount().api));
}

export function useExercise(exerciseId: string): Exercise | undefined {
  return useExercisesQuery().data?.find(({ id }) => id === exerciseId);
}

export function useExercisesById(): ReadonlyMap<string, Exercise> {
  const { data: exercises } = useExercisesQuery();
  return useMemo(() => new Map(exercises?.map((exercise) => [exercise.id, exercise])), [exercises]);
}

/** True when `exerciseIds` is not empty and each of its clips is stored on the phone. */
export function useAreClipsSaved(exerciseIds: readonly string[]): boolean {
  const { clipCache } = useAccount().exercises;
  const exercisesById = useExercisesById();

  function isClipSaved(exerciseId: string): boolean {
    const exercise = exercisesById.get(exerciseId);
    return Boolean(exercise && clipCache.getLocalUri(exercise.videoUrl));
  }

  return useStore(clipCache.files, () => exerciseIds.length > 0 && exerciseIds.every(isClipSaved));
}
