const PALETTES = {
  patient: {
    wall: '#E3E5FD',
    hair: '#5A3420',
    skin: '#E8B48F',
    top: '#5558C8',
  },
  clinician: {
    wall: '#3F6351',
    hair: '#2B1A14',
    skin: '#B97A56',
    top: '#00843D',
  },
};

/** Replaces the test pattern of Chromium's camera with the Welcome screen's portrait, in the colors of `role`. */
function installPortraitCamera(page, role) {
  return page.evaluate(({ wall, hair, skin, top }) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(`
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="97 -6 195 260">
        <path fill="${wall}" d="M97 -6h195v260H97Z"/>
        <path fill="${hair}" d="M156 120C155 92 174 78 194.5 78S234 92 233 120C237 145 236 166 207 169H182C153 166 152 145 156 120Z"/>
        <path fill="${top}" d="M119 254C122 200 146 176 194.5 176S267 200 270 254Z"/>
        <rect fill="${skin}" x="182" y="145" width="25" height="42" rx="12.5"/>
        <path opacity="0.1" d="M182 154H207V164Q194.5 171 182 164Z"/>
        <path fill="${skin}" d="M164.5 120C174 110 194 110 205 99.5C213 105 220 110 224.5 118C225 142 212 159 194.5 159S165 143 164.5 120Z"/>
        <path fill="none" stroke="${hair}" stroke-width="2" stroke-linecap="round" d="M177.5 127Q183 121.5 188.5 127M200.5 127Q206 121.5 211.5 127M185.5 140.5Q194.5 149.5 203.5 140.5"/>
      </svg>`)}`;
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 540,
      height: 720,
    });
    // A canvas stream emits a frame only when the canvas is drawn to.
    setInterval(
      () =>
        canvas
          .getContext('2d')
          .drawImage(image, 0, 0, canvas.width, canvas.height),
      250,
    );

    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      // The real request still runs, so that a denied permission rejects.
      const stream = await getUserMedia(constraints);
      stream.getVideoTracks().forEach(track => track.stop());
      return constraints.video ? canvas.captureStream() : stream;
    };
  }, PALETTES[role]);
}

module.exports = { installPortraitCamera };
