import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Runtime } from '@/runtime';

import { followWeatherUse } from './weatherSchedule';

const TASK_NAME = 'refresh-weather';
/** The shortest interval that the owner can choose. The runtime knows whether a refresh is due. */
const INTERVAL_MINUTES = 30;

function setScheduled(scheduled: boolean): Promise<void> {
  if (!scheduled) return unregisterTaskAsync(TASK_NAME);
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

/** Call it as the bundle loads: Android may have started JavaScript for this task alone. */
export function registerWeatherTask(starting: Promise<Runtime>): void {
  defineTask(TASK_NAME, async () => {
    await (await starting).weather.refreshIfDue();
    return BackgroundTaskResult.Success;
  });
  void starting.then((runtime) => followWeatherUse(runtime, setScheduled));
}
