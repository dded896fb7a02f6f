import * as z from 'zod';

import { recordIdSchema } from '@core/common/fields';
import { assignPlanRequestSchema, workoutContentSchema } from '@core/plans/schemas';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { assignPlan, cancelAssignment } from './assignments';
import { customizeWorkout } from './customizeWorkout';
import { getPlanKey, planParamsSchema } from './planParams';

export function registerAssignmentRoutes(app: App, context: ServerContext): void {
  app.post(
    '/plans/:planId/assignments',
    {
      config: { access: ['coach'] },
      schema: {
        summary: 'Assign a plan to clients, replacing their workouts from its start date',
        params: planParamsSchema,
        body: assignPlanRequestSchema,
        response: { 200: z.object({}) },
      },
    },
    async (request) => {
      await assignPlan(context, getPlanKey(request), request.body);
      return {};
    },
  );

  app.post(
    '/members/:memberId/assignments/:assignmentId/cancel',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Cancel a client's assignment and remove its upcoming workouts",
        params: memberParamsSchema.extend({ assignmentId: recordIdSchema }),
        response: { 200: z.object({}) },
      },
    },
    async ({ principal, params }) => {
      await cancelAssignment(context, principal.userId, params);
      return {};
    },
  );

  app.put(
    '/members/:memberId/workouts/:workoutId',
    {
      config: { access: ['coach'] },
      schema: {
        summary: 'Adjust one upcoming workout of a client',
        params: memberParamsSchema.extend({ workoutId: recordIdSchema }),
        body: workoutContentSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ principal, params, body }) => {
      await customizeWorkout(context, principal.userId, params, body);
      return {};
    },
  );
}
