import type { AxiosResponse } from 'axios';

import { sortByDate } from '@core/common/dates';
import { createPlanWorkout } from '@dev/testing/planFixtures';
import { fetchRecords, type TestUser } from '@dev/testing/testUsers';

/** Returns the titles of the member's scheduled workouts, oldest first. */
export async function fetchWorkoutTitles(member: TestUser): Promise<string[]> {
  return sortByDate(await fetchRecords(member, 'scheduledWorkouts')).map(({ title }) => title);
}

/** Gives the workout the title "Custom". */
export function customizeWorkout(
  coach: TestUser,
  member: TestUser,
  workoutId: string,
): Promise<AxiosResponse> {
  const content = createPlanWorkout({ title: 'Custom' });
  return coach.api.put(`/members/${member.id}/workouts/${workoutId}`, content);
}

export function cancelAssignment(
  coach: TestUser,
  member: TestUser,
  assignmentId: string,
): Promise<AxiosResponse> {
  return coach.api.post(`/members/${member.id}/assignments/${assignmentId}/cancel`, {});
}
