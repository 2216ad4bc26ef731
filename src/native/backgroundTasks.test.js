import BackgroundFetch from 'react-native-background-fetch';

import {
  registerHeadlessTasks,
  scheduleBackgroundFetch,
} from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('./microphoneService', () => ({
  registerMicrophoneService: jest.fn(),
}));

const store = { dispatch: jest.fn() };

const runHeadlessTask = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

beforeEach(() => {
  jest.clearAllMocks();
  registerHeadlessTasks(store);
});

test('a headless start does not reschedule the job that started it', () => {
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('a headless task syncs and finishes', async () => {
  await runHeadlessTask({ taskId: 'fetch', timeout: false });

  expect(store.dispatch).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a headless timeout finishes without another sync', async () => {
  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(store.dispatch).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a task finishes even if its sync fails', async () => {
  store.dispatch.mockRejectedValueOnce(new Error('Scheduling failed.'));
  scheduleBackgroundFetch(store);
  const [, onEvent] = BackgroundFetch.configure.mock.lastCall;

  await expect(onEvent('fetch')).rejects.toThrow('Scheduling failed.');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
