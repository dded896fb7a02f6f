import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { registerAssignmentRoutes } from './assignmentRoutes';
import { registerTemplateRoutes } from './templateRoutes';

export async function registerPlans(app: App, context: ServerContext): Promise<void> {
  registerTemplateRoutes(app, context);
  registerAssignmentRoutes(app, context);
}
