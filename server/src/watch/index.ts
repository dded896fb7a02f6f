import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import { uuidSchema } from '@core/common/fields';
import { pairedWatchSchema } from '@core/watch/pairing';
import { watchSnapshotSchema } from '@core/watch/snapshot';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { listPairedWatches, removePairedWatch } from './pairedWatches';
import { registerPairingRoutes } from './pairingRoutes';
import { readSnapshot } from './readSnapshot';

export function registerWatch(app: App, context: ServerContext): void {
  registerPairingRoutes(app, context);

  app.get(
    '/watch/today',
    {
      config: { access: ['member', 'watch'] },
      schema: {
        summary: 'Read the steps, habits and workouts that a watch shows',
        response: { 200: watchSnapshotSchema },
      },
    },
    ({ principal }) => readSnapshot(context.database, principal.userId),
  );

  app.get(
    '/watches',
    {
      config: { access: ['member'] },
      schema: {
        summary: 'List the paired watches, newest first',
        response: { 200: createListSchema(pairedWatchSchema) },
      },
    },
    async ({ principal }) => ({
      items: await listPairedWatches(context.database, principal.userId),
    }),
  );

  app.delete(
    '/watches/:watchId',
    {
      config: { access: ['member'] },
      schema: {
        summary: "End a watch's session",
        params: z.object({ watchId: uuidSchema }),
        response: { 200: z.object({}) },
      },
    },
    async ({ principal, params }) => {
      await removePairedWatch(context, principal.userId, params.watchId);
      return {};
    },
  );
}
