import { createTestStore } from '../../test/createTestStore';
import { buildMedicationDoses } from '../../test/factories/checkIns';
import { inMemoryServer } from '../../test/inMemoryServer';
import { syncInBackground } from './notificationThunks';

test('the reminders of a stopped medication are cancelled at the next sync', async () => {
  const { store, services } = await createTestStore();
  inMemoryServer.setResponse('GET /dose-schedule', [buildMedicationDoses()]);
  await store.dispatch(syncInBackground());
  expect(services.notifier.scheduled).not.toEqual([]);

  inMemoryServer.setResponse('GET /dose-schedule', []);
  await store.dispatch(syncInBackground());

  expect(services.notifier.scheduled).toEqual([]);
});
