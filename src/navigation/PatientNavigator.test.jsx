import { act, screen } from '@testing-library/react-native';

import { buildOnboarding } from '../../test/factories/onboarding';
import { inMemoryServer } from '../../test/inMemoryServer';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

// The tab navigator updates its state on a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['assessment', 'About you'],
  ['details', 'Next, a few details'],
  ['insurance', 'Add your insurance'],
  ['matches', '1 clinician fits you'],
])('a patient at the %s step resumes there', async (step, expectedHeading) => {
  inMemoryServer.setResponse('GET /onboarding', buildOnboarding({ step }));

  await renderApp();

  expect(await screen.findAllByText(expectedHeading)).toHaveLength(1);
});

test('Back from a resumed step reaches the tabs', async () => {
  inMemoryServer.setResponse(
    'GET /onboarding',
    buildOnboarding({ step: 'insurance' }),
  );
  await renderApp();
  await screen.findByText('Add your insurance');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Home, tab/ }),
  ).toBeOnTheScreen();
});

test('the cached step opens when the server does not answer', async () => {
  inMemoryServer.setResponse(
    'GET /onboarding',
    buildOnboarding({ step: 'insurance' }),
  );
  const { services } = await renderApp();
  await screen.findByText('Add your insurance');
  screen.unmount();
  inMemoryServer.setResponse('GET /onboarding', () => new Promise(() => {}));
  await renderApp({ services });

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText('Add your insurance')).toBeOnTheScreen();
});

test('the tabs open when the step cannot be loaded', async () => {
  inMemoryServer.failNextRequest('GET /onboarding');

  await renderApp();

  expect(
    await screen.findByRole('button', { name: /^Home, tab/ }),
  ).toBeOnTheScreen();
});
