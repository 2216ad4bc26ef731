import { buildNotification } from '../../../test/factories/notifications';
import { FakeWebSocket } from '../../../test/fakes/FakeWebSocket';
import { createFakeNotifier } from '../../../test/fakes/notifier';
import { createPushGateway } from './createPushGateway';

const EMPTY_BATCH = { results: [], cursor: 0, hasMore: false };

let gateway;
let fetchBatch;
let acknowledgeBatch;
let onMessage;
let onChange;

const getSocket = () => FakeWebSocket.instances.at(-1);
const getDeliveredIds = () => onMessage.mock.calls.map(([{ id }]) => id);
const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

function buildBatch(ids, overrides) {
  return {
    ...EMPTY_BATCH,
    results: ids.map(id => buildNotification({ id })),
    ...overrides,
  };
}

async function connectSocket() {
  gateway.register('token-1');
  await advanceSeconds(0);
  getSocket().onopen();
  getSocket().emitFrame({ type: 'ready' });
  await advanceSeconds(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  fetchBatch = jest.fn(async () => EMPTY_BATCH);
  acknowledgeBatch = jest.fn(async () => null);
  onMessage = jest.fn(async () => true);
  onChange = jest.fn();
  const handlers = {
    '/notifications/sync': fetchBatch,
    '/notifications/acknowledge': acknowledgeBatch,
  };

  gateway = createPushGateway({
    apiBaseUrl: 'https://api.fernwell.example',
    notifier: createFakeNotifier(),
    httpClient: {
      request: async ({ url, data }) => ({ data: await handlers[url](data) }),
      getAccessToken: async () => 'token-1',
      refreshAccessToken: async () => 'token-2',
    },
  });
  gateway.onMessage(onMessage);
  gateway.onChange(onChange);
});

afterEach(() => {
  gateway.unregister();
  jest.useRealTimers();
});

describe('socket', () => {
  test('sends the token in the first frame, not in the URL', async () => {
    await connectSocket();

    expect(getSocket().url).toBe('wss://api.fernwell.example/ws/events');
    expect(getSocket().sentFrames).toEqual([
      { type: 'authenticate', token: 'token-1' },
    ]);
  });

  test('reports the topics that changed', async () => {
    await connectSocket();

    getSocket().emitFrame({ type: 'changes', topics: ['Labs'] });

    expect(onChange).toHaveBeenLastCalledWith(['Labs']);
  });

  test('reconnects with a new token after the server refuses one', async () => {
    await connectSocket();

    getSocket().onclose({ code: 4401 });
    await advanceSeconds(1);
    getSocket().onopen();

    expect(getSocket().sentFrames).toEqual([
      { type: 'authenticate', token: 'token-2' },
    ]);
  });

  test('replaces a connection that does not answer a ping', async () => {
    await connectSocket();

    await advanceSeconds(25 + 10 + 1);

    expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([
      true,
      false,
    ]);
  });

  test('does not reconnect after unregister', async () => {
    await connectSocket();
    getSocket().onclose({ code: 1006 });

    gateway.unregister();
    await advanceSeconds(120);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});

describe('catch-up', () => {
  test('delivers every batch in order on connection', async () => {
    fetchBatch
      .mockResolvedValueOnce(buildBatch(['a', 'b'], { hasMore: true }))
      .mockResolvedValueOnce(buildBatch(['c']));

    await connectSocket();

    expect(getDeliveredIds()).toEqual(['a', 'b', 'c']);
  });

  test('delivers once when the acknowledgement is lost', async () => {
    fetchBatch
      .mockResolvedValueOnce(buildBatch(['a']))
      .mockResolvedValueOnce(buildBatch(['a', 'b']));
    acknowledgeBatch.mockRejectedValueOnce(new Error('Network Error'));

    await gateway.sync();
    await advanceSeconds(30);

    expect(getDeliveredIds()).toEqual(['a', 'b']);
  });

  test('tells the server when the phone could not display a notification', async () => {
    fetchBatch.mockResolvedValueOnce(buildBatch(['a'], { cursor: 7 }));
    onMessage.mockResolvedValue(false);

    await gateway.sync();

    expect(acknowledgeBatch).toHaveBeenCalledWith({
      cursor: 7,
      isDisplayed: false,
    });
  });

  test('polls while the socket is unreachable', async () => {
    fetchBatch.mockResolvedValueOnce(buildBatch(['a']));

    gateway.register('token-1');
    await advanceSeconds(30);

    expect(getDeliveredIds()).toEqual(['a']);
  });

  test('refreshes open screens when a poll finds a notification', async () => {
    fetchBatch.mockResolvedValueOnce(buildBatch(['a']));

    gateway.register('token-1');
    await advanceSeconds(30);

    expect(onChange).toHaveBeenCalledWith();
  });

  test('refreshes open screens once when a resume cannot reconnect', async () => {
    await connectSocket();
    onChange.mockClear();

    gateway.reconnect();
    await advanceSeconds(120);

    expect(onChange.mock.calls).toEqual([[]]);
  });

  test('drops a batch that arrives after unregister', async () => {
    fetchBatch.mockImplementationOnce(async () => {
      gateway.unregister();
      return buildBatch(['a']);
    });

    await gateway.sync();

    expect(onMessage).not.toHaveBeenCalled();
  });
});
