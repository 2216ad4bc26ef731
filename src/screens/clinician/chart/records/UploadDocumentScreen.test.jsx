import { screen, waitFor } from '@testing-library/react-native';

import { buildChartPatient } from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { UploadDocumentScreen } from './UploadDocumentScreen';

const ROUTE = 'POST /patients/{patientId}/documents';

async function renderUploadForm() {
  const { services } = await renderScreen(UploadDocumentScreen, {
    user: buildClinicianUser(),
    params: { patient: buildChartPatient() },
  });
  return services.documentPicker;
}

test('the file name is suggested as the title', async () => {
  await renderUploadForm();

  await pressButton(/Choose a PDF/);

  expect(await screen.findByDisplayValue('ECG report')).toBeOnTheScreen();
});

test('choosing a file keeps a typed title', async () => {
  await renderUploadForm();
  await fillField('Title', 'Heart tracing');

  await pressButton(/Choose a PDF/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heart tracing');
});

test('an oversized file is refused before it is sent', async () => {
  const documentPicker = await renderUploadForm();
  documentPicker.pickPdf.mockResolvedValue({
    name: 'scan.pdf',
    size: 26 * 1024 * 1024,
  });

  await pressButton(/Choose a PDF/);
  await pressButton('Upload and share');

  expect(screen.getByText(/That PDF is over 25 MB/)).toBeOnTheScreen();
  expect(inMemoryServer.getRequests(ROUTE)).toEqual([]);
});

test.each([
  ['invalid_pdf', /isn’t a PDF we can read/],
  ['pdf_password_protected', /needs a password/],
])('the refusal %s is explained', async (code, message) => {
  inMemoryServer.failNextRequest(ROUTE, { status: 400, code });
  await renderUploadForm();

  await pressButton(/Choose a PDF/);
  await pressButton('Upload and share');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the picked copy is released after the upload', async () => {
  const documentPicker = await renderUploadForm();

  await pressButton(/Choose a PDF/);
  await pressButton('Upload and share');

  await waitFor(() =>
    expect(documentPicker.releaseFile).toHaveBeenCalledWith(
      'file:///picked/ECG_report.pdf',
    ),
  );
});
