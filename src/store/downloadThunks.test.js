import { createTestStore } from '../../test/createTestStore';
import { buildTokens } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { downloadFile } from './downloadThunks';

const FILE = { path: '/documents/1/file', fileName: 'guide.pdf' };

test('a refused access token is refreshed for a second request', async () => {
  const tokens = buildTokens();
  inMemoryServer.setResponse('POST /auth/refresh', tokens);
  const { store, services } = await createTestStore();
  services.files.download.mockResolvedValueOnce({ status: 401 });

  await store.dispatch(downloadFile(FILE));

  expect(services.files.download.mock.lastCall[0]).toMatchObject({
    url: 'https://api.fernwell.example/documents/1/file',
    headers: { Authorization: `Bearer ${tokens.access}` },
  });
});

test('an HTTP error rejects with its status', async () => {
  const { store, services } = await createTestStore();
  services.files.download.mockResolvedValue({ status: 404 });

  await expect(store.dispatch(downloadFile(FILE))).rejects.toMatchObject({
    status: 404,
  });
});

test('a download without progress for 30 seconds is a network error', async () => {
  jest.useFakeTimers();
  const { store, services } = await createTestStore();
  services.files.download.mockImplementation(
    ({ signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const failure = store.dispatch(downloadFile(FILE)).catch(error => error);
  await jest.advanceTimersByTimeAsync(30000);

  expect(await failure).toMatchObject({ code: 'network_error' });
});
