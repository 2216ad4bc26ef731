import { AppState } from 'react-native';

import { createFakeSignalling } from '../../../test/fakes/signalling';
import { startTestCall } from '../../../test/startTestCall';

const RELEASED_STREAM = { isReleased: true, track: { readyState: 'ended' } };

beforeEach(() => jest.useFakeTimers());

const flushEvents = () => jest.advanceTimersByTimeAsync(0);
const getSentTrack = (phone, kind) =>
  phone.webrtc.connections.at(-1).senders.find(sender => sender.kind === kind)
    .track;

async function connectBoth(patientOptions, clinicianOptions) {
  const signalling = createFakeSignalling();
  const clinician = startTestCall(signalling, {
    isOfferer: true,
    ...clinicianOptions,
  });
  await flushEvents();
  const patient = startTestCall(signalling, {
    isOfferer: false,
    ...patientOptions,
  });
  await flushEvents();
  return { patient, clinician };
}

async function setPatientAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  await flushEvents();
}

test('muting disables the sent track', async () => {
  const { patient } = await connectBoth();

  await patient.call.setMicrophoneOn(false);

  expect(getSentTrack(patient, 'audio').enabled).toBe(false);
});

test('turning the camera off releases it', async () => {
  const { patient } = await connectBoth();
  const { videoStream } = patient.call.getState();

  await patient.call.setCameraOn(false);

  expect(videoStream).toMatchObject(RELEASED_STREAM);
});

test.each([
  ['setMicrophoneOn', 'isMicrophoneOn'],
  ['setCameraOn', 'isCameraOn'],
])('%s(false) reaches the peer', async (control, field) => {
  const { patient, clinician } = await connectBoth();

  await patient.call[control](false);

  expect(clinician.call.getState().peerMedia[field]).toBe(false);
});

test('flipping sends the rear camera', async () => {
  const { patient } = await connectBoth();

  await patient.call.flipCamera();

  const { constraints, track } = patient.webrtc.streams.at(-1);
  expect(constraints.facingMode).toBe('environment');
  expect(getSentTrack(patient, 'video')).toBe(track);
});

test('a denied camera joins with audio and a camera-off state', async () => {
  const { clinician } = await connectBoth({ deniedKinds: ['video'] });

  expect(clinician.call.getState()).toMatchObject({
    status: 'connected',
    peerMedia: { isMicrophoneOn: true, isCameraOn: false },
  });
});

test('an offerer without devices still asks to receive both kinds', async () => {
  const { clinician } = await connectBoth(
    {},
    { deniedKinds: ['audio', 'video'] },
  );

  expect(clinician.webrtc.connections[0].receiveOnlyKinds).toEqual([
    'audio',
    'video',
  ]);
});

test('video turned on after an audio-only join reaches the peer on the same connection', async () => {
  const { patient, clinician } = await connectBoth({ isCameraOn: false });

  await patient.call.setCameraOn(true);
  await flushEvents();

  expect(clinician.call.getState().remoteVideoStream).not.toBeNull();
  expect(clinician.webrtc.connections).toHaveLength(1);
});

test('leaving releases a camera that was turned on after an audio-only join', async () => {
  const { patient } = await connectBoth({ isCameraOn: false });
  await patient.call.setCameraOn(true);

  patient.call.leave();
  await flushEvents();

  expect(patient.webrtc.streams).toMatchObject([
    RELEASED_STREAM,
    RELEASED_STREAM,
  ]);
});

test('leaving releases streams that were still being acquired', async () => {
  const { call, webrtc } = startTestCall(createFakeSignalling(), {
    isOfferer: true,
  });

  call.leave();
  await flushEvents();

  expect(webrtc.streams).toMatchObject([RELEASED_STREAM, RELEASED_STREAM]);
});

test('leaving stops the audio session', async () => {
  const { patient } = await connectBoth();

  patient.call.leave();

  expect(patient.callAudio.stop).toHaveBeenCalledTimes(1);
});

test('only a microphone that opened is kept alive in the background', async () => {
  const { patient, clinician } = await connectBoth({ deniedKinds: ['audio'] });

  expect(clinician.callAudio.keepMicrophoneAlive).toHaveBeenCalled();
  expect(patient.callAudio.keepMicrophoneAlive).not.toHaveBeenCalled();
});

test('joining muted sends a disabled track', async () => {
  const { patient } = await connectBoth({ isMicrophoneOn: false });

  expect(getSentTrack(patient, 'audio').enabled).toBe(false);
});

test('joining without the microphone permission does not request it again', async () => {
  const { patient } = await connectBoth({
    hasMicrophone: false,
    isMicrophoneOn: false,
  });

  expect(patient.webrtc.streams).toMatchObject([{ track: { kind: 'video' } }]);
});

test('audio-only stops video in both directions', async () => {
  const { patient, clinician } = await connectBoth();

  await patient.call.enterAudioOnly();

  expect([
    getSentTrack(patient, 'video'),
    getSentTrack(clinician, 'video'),
  ]).toEqual([null, null]);
});

test('leaving audio-only resumes the peer’s video', async () => {
  const { patient, clinician } = await connectBoth();
  await patient.call.enterAudioOnly();

  patient.call.leaveAudioOnly();
  await flushEvents();

  expect(getSentTrack(clinician, 'video')).not.toBeNull();
});

test('the peer sees a camera-off state while the app is in the background', async () => {
  const { clinician } = await connectBoth();

  await setPatientAppState('background');

  expect(clinician.call.getState().peerMedia.isCameraOn).toBe(false);
});

test.each([true, false])(
  'resuming the app restores isCameraOn=%s',
  async isCameraOn => {
    const { patient } = await connectBoth({ isCameraOn });

    await setPatientAppState('background');
    await setPatientAppState('active');

    expect(patient.call.getState().isCameraOn).toBe(isCameraOn);
  },
);

test('a refused camera prompt is not repeated when it returns the app to the foreground', async () => {
  const { patient } = await connectBoth({ isCameraOn: false });
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  jest
    .spyOn(patient.webrtc, 'getUserMedia')
    .mockImplementationOnce(async () => {
      setAppState('background');
      setAppState('active');
      throw new Error('Permission denied.');
    });

  await patient.call.setCameraOn(true);
  await flushEvents();

  expect(patient.webrtc.getUserMedia).toHaveBeenCalledTimes(1);
});
