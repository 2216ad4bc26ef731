// Android mutes the microphone of a background app unless a foreground service is running.

import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { createSerialQueue } from '../utils/createSerialQueue';

// A stop waits for the pending start, which would otherwise leave the service running.
const enqueue = createSerialQueue();
let resumeSubscription = null;

export function registerMicrophoneService() {
  // The task has no work of its own. stopForegroundService ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

export async function startMicrophoneService() {
  if (Platform.OS === 'android') {
    await enqueue(displayServiceNotification);
  }
}

export function stopMicrophoneService() {
  return enqueue(() => {
    resumeSubscription?.remove();
    return notifee.stopForegroundService();
  });
}

async function displayServiceNotification() {
  resumeSubscription?.remove();
  const channelId = await notifee.createChannel({
    id: 'ongoing-call',
    name: i18n.t('visit:ongoing.title'),
    importance: AndroidImportance.LOW,
  });
  // Starting a microphone service from the background crashes the app.
  if (AppState.currentState !== 'active') {
    resumeSubscription = AppState.addEventListener(
      'change',
      startMicrophoneService,
    );
    return;
  }
  await notifee.displayNotification({
    id: 'ongoing-call',
    title: i18n.t('visit:ongoing.title'),
    body: i18n.t('visit:ongoing.body'),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      pressAction: { id: 'default' },
    },
  });
}
