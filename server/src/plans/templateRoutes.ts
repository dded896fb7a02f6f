import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import {
  duplicatePlanRequestSchema,
  planSchema,
  planSummarySchema,
  savePlanRequestSchema,
} from '@core/plans/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { getPlanKey, planParamsSchema } from './planParams';
import { getPlan, listPlans } from './planQueries';
import { deletePlan, duplicatePlan, savePlan } from './templates';

const planResponseSchema = z.object({ plan: planSchema });

export function registerTemplateRoutes(app: App, context: ServerContext): void {
  app.get(
    '/plans',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "List the caller's plans",
        response: { 200: createListSchema(planSummarySchema) },
      },
    },
    async ({ principal }) => ({ items: await listPlans(context.database, principal.userId) }),
  );

  app.get(
    '/plans/:planId',
    {
      config: { access: ['coach'] },
      schema: {
        summary: 'Read a plan with its workouts',
        params: planParamsSchema,
        response: { 200: planResponseSchema },
      },
    },
    async (request) => ({ plan: await getPlan(context.database, getPlanKey(request)) }),
  );

  app.put(
    '/plans/:planId',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Create or replace a plan, and update its clients' upcoming workouts",
        params: planParamsSchema,
        body: savePlanRequestSchema,
        response: { 200: planResponseSchema },
      },
    },
    async (request) => ({ plan: await savePlan(context, getPlanKey(request), request.body) }),
  );

  app.post(
    '/plans/:planId/copies',
    {
      config: { access: ['coach'] },
      schema: {
        summary: 'Duplicate a plan',
        params: planParamsSchema,
        body: duplicatePlanRequestSchema,
        response: { 200: planResponseSchema },
      },
    },
    async (request) => ({ plan: await duplicatePlan(context, getPlanKey(request), request.body) }),
  );

  app.delete(
    '/plans/:planId',
    {
      config: { access: ['coach'] },
      schema: {
        summary: 'Delete a plan. Its clients keep their workouts',
        params: planParamsSchema,
        response: { 200: z.object({}) },
      },
    },
    async (request) => {
      await deletePlan(context, getPlanKey(request));
      return {};
    },
  );
}
