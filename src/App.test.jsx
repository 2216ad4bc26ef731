import { act } from '@testing-library/react-native';

import { buildTokens } from '../test/factories/session';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { FakeWebSocket } from '../test/fakes/FakeWebSocket';
import { inMemoryServer } from '../test/inMemoryServer';
import { renderApp } from '../test/renderApp';
import { createPushGateway } from './services/push/createPushGateway';

jest.useFakeTimers();

const countRequests = route => inMemoryServer.getRequests(route).length;
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchApp(options) {
  const services = { ...createFakeServices(), createPushGateway };
  await renderApp({ services, ...options });
  await advanceTime(0);
  return services;
}

async function confirmSubscription() {
  await advanceTime(0);
  act(() => FakeWebSocket.instances.at(-1).emitFrame({ type: 'ready' }));
  await advanceTime(0);
}

beforeEach(() => {
  global.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
});

describe('at launch', () => {
  test('a query waits for the subscription', async () => {
    await launchApp();

    expect(countRequests('GET /account')).toBe(0);
  });

  test('a query is fetched once', async () => {
    await launchApp();

    await confirmSubscription();

    expect(countRequests('GET /account')).toBe(1);
  });

  test('a slow socket delays a query by only one second', async () => {
    await launchApp();

    await advanceTime(1000);

    expect(countRequests('GET /account')).toBe(1);
  });

  test('a query that preceded the subscription is fetched again', async () => {
    await launchApp();
    await advanceTime(1000);

    await confirmSubscription();

    expect(countRequests('GET /account')).toBe(2);
  });

  test('the socket does not try an expired token', async () => {
    const newTokens = buildTokens();
    inMemoryServer.setResponse('POST /auth/refresh', newTokens);
    await launchApp({ tokens: buildTokens({ lifetimeSeconds: -1 }) });
    const [socket] = FakeWebSocket.instances;

    socket.onopen();

    expect(socket.sentFrames).toMatchObject([{ token: newTokens.access }]);
  });
});

test.each(['GET /home', 'GET /practice'])(
  'a returning network repeats %s once',
  async route => {
    const { network } = await launchApp();
    await confirmSubscription();
    await advanceTime(0);
    const initialCount = countRequests(route);

    act(() => network.setConnected(false));
    act(() => network.setConnected(true));
    await confirmSubscription();

    expect(countRequests(route)).toBe(initialCount + 1);
  },
);
