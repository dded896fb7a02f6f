import { CONTENT_TYPES } from '@core/community/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { registerContentRoutes } from './contentRoutes';
import { registerGroupMemberRoutes, registerGroupRoutes } from './groupRoutes';
import { registerBlockRoutes, registerModerationRoutes } from './moderationRoutes';
import { registerCommentRoutes, registerPostRoutes } from './postRoutes';

export async function registerCommunity(app: App, context: ServerContext): Promise<void> {
  registerGroupRoutes(app, context);
  registerGroupMemberRoutes(app, context);
  registerPostRoutes(app, context);
  registerCommentRoutes(app, context);
  for (const type of CONTENT_TYPES) registerContentRoutes(app, context, type);
  registerModerationRoutes(app, context);
  registerBlockRoutes(app, context);
}
