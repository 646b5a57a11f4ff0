import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportError } from '@/utils/report-error';

const TASK_NAME = 'refresh-notices-and-directories';
const INTERVAL_MINUTES = 60;

/** Must be called at module scope, because a background launch mounts no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError('run background task', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export function scheduleBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
