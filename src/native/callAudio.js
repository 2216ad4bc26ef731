import InCallManager from 'react-native-incall-manager';

import {
  startMicrophoneService,
  stopMicrophoneService,
} from './microphoneService';

export const callAudio = {
  /** Also keeps the screen on. "video" selects a headset or the loudspeaker; "audio" the earpiece. */
  start: () => InCallManager.start({ media: 'video' }),

  /** Call only once the microphone is open. Lasts until `stop`. */
  keepMicrophoneAlive: startMicrophoneService,

  stop() {
    InCallManager.stop();
    return stopMicrophoneService();
  },

  // null restores automatic routing. true would play a visit aloud despite a connected headset.
  setSpeakerOn: isSpeakerOn =>
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? null : false),

  startTestSound: () => InCallManager.startRingback('_DTMF_'),
  stopTestSound: () => InCallManager.stopRingback(),
};
