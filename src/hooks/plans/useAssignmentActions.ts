import type { AssignPlanRequest, WorkoutContent } from '@core/plans/schemas';
import type { PlanAssignment, ScheduledWorkout } from '@core/training/schemas';

import { useAccount } from '../useAccount';

const AFFECTED_RESOURCES = ['members', 'clients', 'plans'];

/** Each action needs a connection. */
interface AssignmentActions {
  assignPlan: (planId: string, request: AssignPlanRequest) => Promise<void>;
  cancelAssignment: (assignment: PlanAssignment) => Promise<void>;
  customizeWorkout: (workout: ScheduledWorkout, content: WorkoutContent) => Promise<void>;
}

export function useAssignmentActions(): AssignmentActions {
  const { api, queryClient } = useAccount();

  function invalidateQueries(): void {
    for (const resource of AFFECTED_RESOURCES)
      void queryClient.invalidateQueries({ queryKey: [resource] });
  }

  return {
    assignPlan: (planId, request) =>
      api.post(`/plans/${planId}/assignments`, request).then(invalidateQueries),
    cancelAssignment: ({ memberId, id }) =>
      api.post(`/members/${memberId}/assignments/${id}/cancel`, {}).then(invalidateQueries),
    customizeWorkout: ({ memberId, id }, content) =>
      api.put(`/members/${memberId}/workouts/${id}`, content).then(invalidateQueries),
  };
}
