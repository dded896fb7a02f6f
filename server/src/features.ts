import { registerAccountDeletion } from './accountDeletion';
import { enforceRouteAccess } from './accounts/routeAccess';
import { registerAccountRoutes } from './accounts/routes';
import { registerAdmin } from './admin';
import { registerChat } from './chat';
import { registerCoaching } from './coaching';
import { registerCommunity } from './community';
import type { ServerContext } from './context';
import { registerDataExport } from './dataExport';
import { registerDevices } from './devices';
import { registerExercises } from './exercises';
import { registerFood } from './food';
import type { App } from './http/createApp';
import { registerSystemRoutes } from './http/systemRoutes';
import { registerMedia } from './media';
import { registerPlans } from './plans';
import { registerSyncRoutes } from './sync/routes';
import { registerWatch } from './watch';
import { registerWellbeing } from './wellbeing';

/** Each function registers the routes, socket events and jobs of one feature. */
const FEATURES = [
  registerSystemRoutes,
  registerAccountRoutes,
  registerSyncRoutes,
  registerAccountDeletion,
  registerAdmin,
  registerChat,
  registerCoaching,
  registerCommunity,
  registerDataExport,
  registerDevices,
  registerExercises,
  registerFood,
  registerMedia,
  registerPlans,
  registerWatch,
  registerWellbeing,
];

/** Gives each feature its own Fastify scope, so that its plugins do not affect other routes. */
export async function registerFeatures(app: App, context: ServerContext): Promise<void> {
  enforceRouteAccess(app, context);
  for (const registerFeature of FEATURES) {
    await app.register(async (scope: App) => registerFeature(scope, context));
  }
}
