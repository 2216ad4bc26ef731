import { screen, waitFor } from '@testing-library/react-native';

import { buildLabResult } from '../../../test/factories/records';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { LabResultScreen } from './LabResultScreen';

function renderLabResult(overrides) {
  inMemoryServer.setResponse(
    'GET /labs/{labResultId}',
    buildLabResult(overrides),
  );
  return renderScreen(LabResultScreen, { params: { id: 'lab-1' } });
}

const queryRangeBar = () =>
  screen.queryByTestId('range-bar', { includeHiddenElements: true });

test('a numeric result has a range bar', async () => {
  await renderLabResult();
  await screen.findByText('30–100 ng/mL');

  expect(queryRangeBar()).not.toBeNull();
});

test.each(['<0.1', 'Negative'])(
  'the value %s is shown unchanged, without a bar',
  async value => {
    await renderLabResult({ value, unit: '' });

    expect(await screen.findByText(value)).toBeOnTheScreen();
    expect(queryRangeBar()).toBeNull();
  },
);

test('opening an unread result marks it read', async () => {
  await renderLabResult({ isUnread: true });

  await waitFor(() =>
    expect(
      inMemoryServer.getRequests('POST /labs/{labResultId}/read'),
    ).toHaveLength(1),
  );
});

test('an earlier result opens its own screen', async () => {
  const { onNavigate } = await renderLabResult({
    earlierResults: [buildLabResult({ id: 'lab-0', value: '19' })],
  });

  await pressButton(/19 ng\/mL/);

  expect(onNavigate).toHaveBeenCalledWith('LabResult', { id: 'lab-0' });
});

test('asking opens a message that names the result', async () => {
  const { onNavigate } = await renderLabResult();

  await pressButton('Ask about this result');

  expect(onNavigate).toHaveBeenCalledWith('Messages', {
    draft:
      'I have a question about my Vitamin D result from Feb\u00a04,\u00a02026: ',
  });
});

test('a retracted result shows the reason', async () => {
  await renderLabResult({
    test: null,
    value: null,
    retractedAt: '2026-02-09T15:00:00Z',
    retractionReason: 'Wrong chart.',
  });

  expect(await screen.findByText('Wrong chart.')).toBeOnTheScreen();
});
