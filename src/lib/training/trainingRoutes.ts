import { router } from 'expo-router';

import { returnToScreen } from '../navigation';

export function openLogger(): void {
  router.navigate('/log-workout');
}

export function openWorkout(workoutId: string): void {
  router.navigate({ pathname: '/workout/[workoutId]', params: { workoutId } });
}

export function openFollowAlong(workoutId: string): void {
  router.navigate({ pathname: '/follow-along/[workoutId]', params: { workoutId } });
}

export function openWorkoutLog(logId: string): void {
  router.navigate({ pathname: '/workout-log/[logId]', params: { logId } });
}

export function openExercise(exerciseId: string): void {
  router.navigate({ pathname: '/exercise/[exerciseId]', params: { exerciseId } });
}

export function openExerciseHistory(exerciseId: string): void {
  router.navigate({ pathname: '/exercise-history/[exerciseId]', params: { exerciseId } });
}

/** Returns to the tabs, and attaches the log to the chat's composer. */
export function openChatWithLog(workoutLogId: string): void {
  returnToScreen({ pathname: '/chat', params: { workoutLogId } });
}
