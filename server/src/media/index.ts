import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { registerJob } from '../jobs/jobQueue';
import { registerPhotoSharingRoute } from './photoSharing';
import { purgeUnreferencedMedia } from './purgeUnreferencedMedia';
import { registerMediaRoutes } from './routes';

export async function registerMedia(app: App, context: ServerContext): Promise<void> {
  await registerMediaRoutes(app, context);
  registerPhotoSharingRoute(app, context);
  await registerJob(context, {
    name: 'purge-unreferenced-media',
    cron: '20 */6 * * *',
    runJob: () => purgeUnreferencedMedia(context, Date.now()),
  });
}
