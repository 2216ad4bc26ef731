import { createCaptureDevice } from './captureDevice';

const VIDEO_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };

/**
 * Controls this phone's microphone, camera and audio route, and calls `onChange` whenever the
 * peer has to know. `setMicrophoneOn` and `setCameraOn` resolve to the state that was reached.
 */
export function createLocalMedia({ services, store, hasMicrophone, onChange }) {
  const { webrtc, callAudio } = services;
  let isCameraPaused = false;
  let isStopped = false;

  function updateMedia(changes) {
    store.update(changes);
    const { audioStream, isMicrophoneOn } = store.getState();
    // Muting keeps the track, because iOS suspends a background app with no audio flowing.
    audioStream?.getTracks().forEach(track => {
      track.enabled = isMicrophoneOn;
    });
    onChange();
  }

  const microphone = createCaptureDevice({
    webrtc,
    kind: 'audio',
    onStreamChange: handleAudioStream,
  });
  const camera = createCaptureDevice({
    webrtc,
    kind: 'video',
    onStreamChange: videoStream => updateMedia({ videoStream }),
  });

  function handleAudioStream(audioStream) {
    updateMedia({ audioStream });
    if (audioStream && !isStopped) {
      callAudio.keepMicrophoneAlive();
    }
  }

  async function openMicrophone() {
    const isOpen = await microphone.start(true);
    if (!isOpen) {
      updateMedia({ isMicrophoneOn: false });
    }
    return isOpen;
  }

  async function setMicrophoneOn(isMicrophoneOn) {
    updateMedia({ isMicrophoneOn });
    const isStreamNeeded =
      isMicrophoneOn && !isStopped && !store.getState().audioStream;
    return isStreamNeeded ? openMicrophone() : isMicrophoneOn;
  }

  async function setCameraOn(isCameraOn) {
    if (!isCameraOn || isStopped) {
      updateMedia({ isCameraOn: false });
      await camera.stop();
      return false;
    }
    updateMedia({ isCameraOn, isAudioOnly: false });
    const { facingMode } = store.getState();
    return (
      (await camera.start({ ...VIDEO_CONSTRAINTS, facingMode })) ||
      setCameraOn(false)
    );
  }

  return {
    controls: {
      setMicrophoneOn,
      setCameraOn,
      flipCamera() {
        store.update({
          facingMode:
            store.getState().facingMode === 'user' ? 'environment' : 'user',
        });
        return setCameraOn(true);
      },
      /** Stops video in both directions, until `leaveAudioOnly` or the camera is turned on. */
      enterAudioOnly() {
        store.update({ isAudioOnly: true });
        return setCameraOn(false);
      },
      /** Receives video again. The own camera stays off until the user turns it on. */
      leaveAudioOnly: () => updateMedia({ isAudioOnly: false }),
      setSpeakerOn(isSpeakerOn) {
        store.update({ isSpeakerOn });
        callAudio.setSpeakerOn(isSpeakerOn);
      },
    },
    async start() {
      callAudio.start();
      await Promise.all([
        // Opened even when muted, since only an open microphone keeps a background call alive.
        hasMicrophone && openMicrophone(),
        setCameraOn(store.getState().isCameraOn),
      ]);
    },
    /** Both platforms stop capture in the background, which the peer would see as a frozen frame. */
    pauseCamera() {
      // Android's permission prompt also backgrounds the app. Pausing a camera that is still
      // waiting for it would repeat the prompt on every resume.
      if (store.getState().videoStream) {
        isCameraPaused = true;
        setCameraOn(false);
      }
    },
    resumeCamera() {
      if (isCameraPaused) {
        isCameraPaused = false;
        setCameraOn(true);
      }
    },
    stop() {
      isStopped = true;
      microphone.stop();
      camera.stop();
      callAudio.stop();
    },
  };
}
