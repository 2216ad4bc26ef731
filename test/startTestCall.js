import { createCall } from '../src/services/call/createCall';
import { createFakeServices } from './fakes/createFakeServices';

const calls = [];

afterEach(() => calls.splice(0).forEach(call => call.leave()));

/**
 * Starts a call in the room of `signalling`, on a phone with its own fake services.
 * Returns those services with the `call`. Other options go to createCall.
 */
export function startTestCall(
  signalling,
  { deniedKinds = [], serviceOverrides, ...callOptions },
) {
  const services = { ...createFakeServices(), signalling, ...serviceOverrides };
  deniedKinds.forEach(kind => services.webrtc.deniedKinds.add(kind));
  const call = createCall({
    services,
    httpClient: {
      getAccessToken: async () => 'current',
      refreshAccessToken: async () => 'refreshed',
    },
    access: { callId: 'call-1', iceServers: [] },
    hasMicrophone: true,
    isMicrophoneOn: true,
    isCameraOn: true,
    ...callOptions,
  });
  calls.push(call);
  call.start();
  return { ...services, call };
}
