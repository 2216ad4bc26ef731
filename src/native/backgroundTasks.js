import BackgroundFetch from 'react-native-background-fetch';

import { syncInBackground } from '../store/notificationThunks';
import { registerMicrophoneService } from './microphoneService';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const finishTask = taskId => BackgroundFetch.finish(taskId);

async function runTask(store, taskId) {
  try {
    await store.dispatch(syncInBackground());
  } finally {
    finishTask(taskId);
  }
}

/** Call it outside React: Android starts these tasks without a user interface. */
export function registerHeadlessTasks(store) {
  registerMicrophoneService();
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(store, taskId),
  );
}

/** Call it only from the user interface: on Android it cancels a running headless task. */
export function scheduleBackgroundFetch(store) {
  // iOS rejects this while Background App Refresh is off. The email fallback covers that phone.
  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => runTask(store, taskId),
    finishTask,
  ).catch(() => {});
}
