import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import {
  buildDocument,
  buildLabResult,
  buildSignedNote,
} from '../../../test/factories/records';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RecordsScreen } from './RecordsScreen';

test.each([
  ['Visits', 'No visit summaries yet'],
  ['Labs', 'No lab results yet'],
  ['Documents', 'No documents yet'],
])('the empty %s tab says so', async (name, message) => {
  await renderScreen(RecordsScreen);

  await pressButton(name);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a tab states its unread count', async () => {
  inMemoryServer.setResponse('GET /records/unread-counts', {
    visits: 0,
    labs: 2,
    documents: 0,
  });

  await renderScreen(RecordsScreen);

  expect(
    await screen.findByRole('button', { name: 'Labs, 2 new' }),
  ).toBeOnTheScreen();
});

test.each([
  ['visits', 'GET /visit-summaries', buildSignedNote, 'VisitSummary'],
  ['labs', 'GET /labs', buildLabResult, 'LabResult'],
  ['documents', 'GET /documents', buildDocument, 'Document'],
])(
  'a new row in %s opens its record',
  async (tab, route, buildRecord, screenName) => {
    const record = buildRecord({ isUnread: true });
    inMemoryServer.setResponse(route, buildPage([record]));
    const { onNavigate } = await renderScreen(RecordsScreen, {
      params: { tab },
    });

    await pressButton(/New/);

    expect(onNavigate).toHaveBeenCalledWith(screenName, { id: record.id });
  },
);

test('Retry loads a list that failed', async () => {
  inMemoryServer.setResponse('GET /labs', buildPage([buildLabResult()]));
  inMemoryServer.failNextRequest('GET /labs', { status: 500 });
  await renderScreen(RecordsScreen, { params: { tab: 'labs' } });

  await pressButton('Retry');

  expect(await screen.findByText('Vitamin D')).toBeOnTheScreen();
});
