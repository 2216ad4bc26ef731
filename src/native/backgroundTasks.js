import BackgroundFetch from 'react-native-background-fetch';

import { syncInBackground } from '../store/notificationThunks';
import { registerMicrophoneService } from './microphoneService';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function registerBackgroundTasks(store) {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    try {
      await store.dispatch(syncInBackground());
    } finally {
      finishTask(taskId);
    }
  }

  registerMicrophoneService();
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // iOS rejects this while Background App Refresh is off. The email fallback covers that phone.
  BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask).catch(() => {});
}
