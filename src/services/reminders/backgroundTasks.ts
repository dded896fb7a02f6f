import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundTasks {
  /** Call while the entry point is evaluated: the system can launch the app without any screen. */
  registerPeriodicTask: (runTask: () => Promise<void>) => Promise<void>;
}

const TASK_NAME = 'background-sync';
/** A lower bound. iOS often runs the task only overnight. */
const MIN_INTERVAL_MINUTES = 15;

export const systemBackgroundTasks: BackgroundTasks = {
  registerPeriodicTask(runTask) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => Success,
        () => Failed,
      ),
    );
    return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};
