const { expect } = require('@playwright/test');

const { navigateTo, pressButton } = require('./phone');

// Encoding and compositing full video in software would starve the rest of the suite.
const LIGHTWEIGHT_VIDEO = { width: 320, height: 180, frameRate: 4 };

/**
 * Records the page's peer connections and captured tracks. The options override the app's own
 * RTCConfiguration and video constraints; `videoConstraints: null` keeps the app's.
 */
function instrumentWebrtc(
  page,
  { configuration, videoConstraints = LIGHTWEIGHT_VIDEO } = {},
) {
  return page.evaluate(
    overrides => {
      window.peerConnections = [];
      window.capturedTracks = [];
      window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(appConfiguration) {
          super({ ...appConfiguration, ...overrides.configuration });
          window.peerConnections.push(this);
        }
      };
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
        navigator.mediaDevices,
      );
      navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
        const stream = await getUserMedia({
          audio,
          video: video && (overrides.videoConstraints ?? video),
        });
        window.capturedTracks.push(...stream.getTracks());
        return stream;
      };
    },
    { configuration, videoConstraints },
  );
}

/** Opens the Get ready screen of `visit`, and resolves to `page`. `options` go to instrumentWebrtc. */
async function openVisitRoom(page, visit, options) {
  await instrumentWebrtc(page, options);
  await page.getByRole('tab').first().waitFor();
  await navigateTo(page, 'VisitRoom', { id: visit.id });
  await page.getByText('This visit is not recorded').waitFor();
  return page;
}

async function joinCall(page) {
  await page.getByRole('button', { name: /^(Join|Rejoin) / }).click();
  await page.getByRole('button', { name: 'Leave' }).waitFor();
}

async function leaveCall(page) {
  await pressButton(page, 'Leave');
  await pressButton(page, /^Leave (visit|without ending)$/);
}

/** Resolves to the statistics entries of the page's latest connection. */
function getStats(page) {
  return page.evaluate(async () => {
    const report = await window.peerConnections.at(-1)?.getStats();
    return Array.from(report?.values() ?? []);
  });
}

/** Expects `page` to decode new video frames, or to receive new audio packets. */
async function expectIncoming(page, kind) {
  let lowestCount = Infinity;

  async function countNewItems() {
    const entry = (await getStats(page)).find(
      stat => stat.type === 'inbound-rtp' && stat.kind === kind,
    );
    const count =
      (kind === 'video' ? entry?.framesDecoded : entry?.packetsReceived) ?? 0;
    lowestCount = Math.min(lowestCount, count);
    return count - lowestCount;
  }

  await expect
    .poll(countNewItems, { intervals: [500], timeout: 40000 })
    .toBeGreaterThan(2);
}

function expectAudioAndVideo(pages) {
  return Promise.all(
    pages.flatMap(page => [
      expectIncoming(page, 'audio'),
      expectIncoming(page, 'video'),
    ]),
  );
}

module.exports = {
  expectIncoming,
  expectAudioAndVideo,
  getStats,
  instrumentWebrtc,
  joinCall,
  leaveCall,
  openVisitRoom,
};
