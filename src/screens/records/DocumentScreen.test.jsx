import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '../../../test/factories/records';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { DocumentScreen } from './DocumentScreen';

const FILE_URI = 'file:///downloads/Sleep-guide.pdf';
const READ_ROUTE = 'POST /documents/{documentId}/read';

/** `prepareFiles(files)` runs before the document's details arrive and its download starts. */
async function renderDocument(prepareFiles) {
  let sendDocument;
  const response = new Promise(resolve => {
    sendDocument = resolve;
  });
  inMemoryServer.setResponse('GET /documents/{documentId}', () => response);
  const { services } = await renderScreen(DocumentScreen, {
    params: { id: 'document-1' },
  });
  prepareFiles?.(services.files);
  sendDocument(buildDocument({ isUnread: true }));
  return services;
}

test('shows the progress of the download', async () => {
  await renderDocument(files =>
    files.download.mockImplementation(
      ({ onProgress }) => new Promise(() => onProgress(40, 100)),
    ),
  );

  expect(
    await screen.findByRole('progressbar', { value: { now: 40 } }),
  ).toBeOnTheScreen();
});

test('marks the document read once its pages are shown', async () => {
  await renderDocument();

  fireEvent(await screen.findByText(FILE_URI), 'pageChange', {
    page: 1,
    pageCount: 2,
  });

  await waitFor(() =>
    expect(inMemoryServer.getRequests(READ_ROUTE)).toHaveLength(1),
  );
});

test('a document that failed to download stays unread', async () => {
  await renderDocument(files =>
    files.download.mockResolvedValue({ status: 500 }),
  );
  await screen.findByText('We couldn’t open this PDF');

  expect(inMemoryServer.getRequests(READ_ROUTE)).toEqual([]);
});

test('Retry opens the document after a 500', async () => {
  await renderDocument(files =>
    files.download.mockResolvedValueOnce({ status: 500 }),
  );

  await pressButton('Retry');

  expect(await screen.findByText(FILE_URI)).toBeOnTheScreen();
});

test('Retry downloads an unreadable file again', async () => {
  const { files } = await renderDocument();
  fireEvent(await screen.findByText(FILE_URI), 'error');

  await pressButton('Retry');

  await screen.findByText(FILE_URI);
  expect(files.download).toHaveBeenCalledTimes(2);
});

test('a PDF that needs a connection opens when it returns', async () => {
  const { network } = await renderDocument(files =>
    files.download.mockRejectedValueOnce(new Error('No network.')),
  );
  act(() => network.setConnected(false));
  await screen.findByText('This PDF needs a connection');

  act(() => network.setConnected(true));

  expect(await screen.findByText(FILE_URI)).toBeOnTheScreen();
});

test('shares the downloaded file', async () => {
  const { files } = await renderDocument();

  await pressButton('Save or share');

  expect(files.share).toHaveBeenCalledWith(FILE_URI);
});

test('deletes the file when the viewer closes', async () => {
  const { files } = await renderDocument();
  await screen.findByText(FILE_URI);

  await pressButton('Back');

  await waitFor(() =>
    expect(files.deleteDownload).toHaveBeenCalledWith(FILE_URI),
  );
});
