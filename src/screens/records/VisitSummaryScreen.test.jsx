import { screen } from '@testing-library/react-native';

import { buildSignedNote } from '../../../test/factories/records';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { VisitSummaryScreen } from './VisitSummaryScreen';

const ROUTE = 'GET /visit-summaries/{appointmentId}';

const renderSummary = () =>
  renderScreen(VisitSummaryScreen, { params: { id: 'appointment-1' } });

test('shows an addendum', async () => {
  const { clinician, signedAt } = buildSignedNote();
  const addendum = {
    id: 'addendum-1',
    clinician,
    createdAt: signedAt,
    body: 'The dose is 50 mg.',
  };
  inMemoryServer.setResponse(ROUTE, buildSignedNote({ addenda: [addendum] }));

  await renderSummary();

  expect(await screen.findByText('The dose is 50 mg.')).toBeOnTheScreen();
});

test('opens the summary as a PDF', async () => {
  const { onNavigate } = await renderSummary();

  await pressButton('Open PDF');

  expect(onNavigate).toHaveBeenCalledWith('Pdf', {
    title: 'Visit summary',
    path: '/visit-summaries/appointment-1/file',
    fileName: 'Visit-summary-Feb-8-2026.pdf',
  });
});

test('explains that an unsigned note has no summary', async () => {
  inMemoryServer.failNextRequest(ROUTE, { status: 404, code: 'not_found' });

  await renderSummary();

  expect(
    await screen.findByText(/once your clinician signs the note/),
  ).toBeOnTheScreen();
});
