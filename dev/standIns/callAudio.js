let audioContext = null;

// A browser has no audio routes and keeps the microphone open in a background tab.
export const callAudio = {
  start() {},
  keepMicrophoneAlive() {},
  stop() {},
  setSpeakerOn() {},

  startTestSound() {
    audioContext = new AudioContext();
    const oscillator = new OscillatorNode(audioContext);
    oscillator
      .connect(new GainNode(audioContext, { gain: 0.1 }))
      .connect(audioContext.destination);
    oscillator.start();
  },
  stopTestSound: () => audioContext.close(),
};
