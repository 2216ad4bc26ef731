import { createFakeSignalling } from '../../../test/fakes/signalling';
import { startTestCall } from '../../../test/startTestCall';

let signalling;

beforeEach(() => {
  jest.useFakeTimers();
  signalling = createFakeSignalling();
});

const getStatuses = (...phones) =>
  phones.map(phone => phone.call.getState().status);

async function joinCall(options) {
  const phone = startTestCall(signalling, options);
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

async function connectBoth(patientOptions) {
  const patient = await joinCall({ isOfferer: false, ...patientOptions });
  const clinician = await joinCall({ isOfferer: true });
  return { patient, clinician };
}

describe('joining', () => {
  test('waits while the peer is absent', async () => {
    expect(getStatuses(await joinCall({ isOfferer: true }))).toEqual([
      'waiting',
    ]);
  });

  test.each([true, false])(
    'connects when the first to join has isOfferer=%s',
    async isOfferer => {
      const first = await joinCall({ isOfferer });
      const second = await joinCall({ isOfferer: !isOfferer });

      expect(getStatuses(first, second)).toEqual(['connected', 'connected']);
    },
  );

  test('connects when both join at once', async () => {
    const phones = await Promise.all([
      joinCall({ isOfferer: true }),
      joinCall({ isOfferer: false }),
    ]);

    expect(getStatuses(...phones)).toEqual(['connected', 'connected']);
  });

  test('adds a candidate only after the description that precedes it', async () => {
    const { patient } = await connectBoth();

    expect(patient.webrtc.connections[0].remoteCandidates).toEqual([
      { candidate: 'candidate:1', sdpMid: '0' },
    ]);
  });

  test('reports a join that is not acknowledged within 10 seconds as unreachable', async () => {
    const phone = startTestCall(signalling, { isOfferer: true });
    jest.spyOn(signalling.sockets[0], 'emit').mockImplementation();

    await jest.advanceTimersByTimeAsync(10000);

    expect(getStatuses(phone)).toEqual(['unreachable']);
  });

  test('refreshes an access token that the server refuses', async () => {
    signalling.refusedTokens.add('current');
    await joinCall({ isOfferer: true });

    await jest.advanceTimersByTimeAsync(250);

    expect(signalling.sockets.at(-1)).toMatchObject({
      token: 'refreshed',
      connected: true,
    });
  });
});

describe('an unreachable server', () => {
  let phone;

  beforeEach(async () => {
    signalling.isReachable = false;
    phone = await joinCall({ isOfferer: true });
    await jest.advanceTimersByTimeAsync(1250);
    signalling.isReachable = true;
  });

  test('is reported after three failures', () => {
    expect(getStatuses(phone)).toEqual(['unreachable']);
  });

  test('is retried automatically', async () => {
    await jest.advanceTimersByTimeAsync(2000);

    expect(getStatuses(phone)).toEqual(['waiting']);
  });

  test('is retried at once by retry', async () => {
    phone.call.retry();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatuses(phone)).toEqual(['waiting']);
  });
});

describe('recovery', () => {
  test.each(['patient', 'clinician'])(
    'replaces a connection that fails for the %s',
    async role => {
      const phones = await connectBoth();

      phones[role].webrtc.connections[0].setConnectionState('failed');
      await jest.advanceTimersByTimeAsync(2000);

      for (const { webrtc } of Object.values(phones)) {
        expect(
          webrtc.connections.map(connection => connection.connectionState),
        ).toEqual(['closed', 'connected']);
      }
    },
  );

  test('reports an interrupted connection as reconnecting', async () => {
    const { patient } = await connectBoth();

    patient.webrtc.connections[0].setConnectionState('disconnected');

    expect(getStatuses(patient)).toEqual(['reconnecting']);
  });

  test('keeps a connection that recovers by itself', async () => {
    const { patient } = await connectBoth();

    patient.webrtc.connections[0].setConnectionState('disconnected');
    patient.webrtc.connections[0].setConnectionState('connected');
    await jest.advanceTimersByTimeAsync(20000);

    expect(patient.webrtc.connections).toHaveLength(1);
  });

  test('keeps media through a server restart', async () => {
    const { patient } = await connectBoth();

    signalling.sockets.forEach(socket => socket.disconnect());
    await jest.advanceTimersByTimeAsync(20000);

    expect(patient.webrtc.connections).toMatchObject([
      { connectionState: 'connected' },
    ]);
  });

  test('delivers video that was turned on during a signalling outage', async () => {
    const { patient, clinician } = await connectBoth({ isCameraOn: false });
    signalling.sockets[0].disconnect();

    await patient.call.setCameraOn(true);
    await jest.advanceTimersByTimeAsync(250);

    expect(clinician.call.getState().remoteVideoStream).not.toBeNull();
  });

  test('negotiates again when an offer is lost', async () => {
    const patient = await joinCall({ isOfferer: false });
    const droppedEvents = jest
      .spyOn(signalling.sockets[0], 'receive')
      .mockImplementation();
    const clinician = await joinCall({ isOfferer: true });
    droppedEvents.mockRestore();

    await jest.advanceTimersByTimeAsync(15000);

    expect(getStatuses(patient, clinician)).toEqual(['connected', 'connected']);
  });

  test('reports a lost network as offline', async () => {
    const { patient } = await connectBoth();

    patient.network.setConnected(false);

    expect(getStatuses(patient)).toEqual(['offline']);
  });

  test('reconnects at once when the network type changes', async () => {
    const network = { subscribe: jest.fn() };
    const { clinician } = await connectBoth({ serviceOverrides: { network } });
    const [notifyNetworkChange] = network.subscribe.mock.lastCall;

    notifyNetworkChange(true, 'wifi');
    notifyNetworkChange(true, 'cellular');
    await jest.advanceTimersByTimeAsync(0);

    expect(clinician.webrtc.connections).toMatchObject([
      { connectionState: 'closed' },
      { connectionState: 'connected' },
    ]);
  });
});

describe('ending', () => {
  test('returns to waiting when the peer leaves', async () => {
    const { patient, clinician } = await connectBoth();

    patient.call.leave();
    await jest.advanceTimersByTimeAsync(0);

    expect(clinician.call.getState()).toMatchObject({
      status: 'waiting',
      peerExitReason: 'left',
    });
  });

  test('ends with the reason that the server gives', async () => {
    const { patient } = await connectBoth();

    await signalling.sockets[0].receive('end', { reason: 'visit_completed' });

    expect(patient.call.getState()).toMatchObject({
      status: 'ended',
      endReason: 'visit_completed',
    });
  });

  test('leaves no timer running', async () => {
    const { patient, clinician } = await connectBoth();

    patient.call.leave();
    clinician.call.leave();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
