import { QueryObserver } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import type { Exercise } from '@core/exercises/schemas';
import { listUpcomingExerciseIds } from '@core/exercises/upcomingExercises';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { getToday } from '../clock';
import { AppError } from '../errors';
import { RetryingTask } from '../sync/RetryingTask';
import { ClipCache } from './ClipCache';
import { createExercisesQuery } from './exercisesQuery';

const SCHEDULE_COLLECTIONS = ['scheduledWorkouts', 'workoutOverrides'] as const;

export interface ExercisesModule extends AccountModule {
  clipCache: ClipCache;
}

/** Keeps the library, and the files of the coming week's workouts, available offline. */
export function createExercisesModule(context: AccountContext): ExercisesModule {
  const { api, connection, queryClient, records, reportError, services } = context;
  const query = createExercisesQuery(api);
  const clipCache = new ClipCache(services);
  const downloadTask = new RetryingTask(downloadRequiredFiles, reportError);
  let requiredUrls: string[] = [];
  let unsubscribeCallbacks: (() => void)[] = [];

  function listRequiredUrls(): string[] {
    const exercises = queryClient.getQueryData<Exercise[]>(query.queryKey) ?? [];
    return listUpcomingExerciseIds(records.visible, getToday())
      .flatMap((exerciseId) => exercises.find(({ id }) => id === exerciseId) ?? [])
      .flatMap(({ thumbUrl, videoUrl }) => [thumbUrl, videoUrl]);
  }

  async function downloadRequiredFiles(): Promise<void> {
    requiredUrls = listRequiredUrls();
    if (!connection.getState().isOnline) return;
    const failureCount = await clipCache.storeFiles(requiredUrls);
    if (failureCount > 0)
      throw new AppError({ code: 'download_failed', message: `${failureCount} downloads failed` });
  }

  function downloadIfChanged(): void {
    if (!shallow(requiredUrls, listRequiredUrls())) void downloadTask.run();
  }

  return {
    clipCache,
    async load() {
      await clipCache.load().catch(reportError);
      unsubscribeCallbacks = [
        // The observer keeps the query active, so each invalidation refetches it without a screen.
        new QueryObserver(queryClient, query).subscribe(downloadIfChanged),
        records.state.subscribe(({ revisions }, previous) => {
          if (SCHEDULE_COLLECTIONS.some((name) => revisions[name] !== previous.revisions[name]))
            downloadIfChanged();
        }),
        connection.subscribe(({ isOnline }, previous) => {
          if (isOnline && !previous.isOnline) void downloadTask.run();
        }),
      ];
    },
    // Not awaited, so that pull-to-refresh does not wait for video.
    refresh: async () => void downloadTask.run(),
    stop() {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      downloadTask.stop();
      clipCache.stop();
    },
    clear: () => clipCache.clear(),
  };
}
