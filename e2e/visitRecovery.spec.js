const {
  expectAudioAndVideo,
  joinCall,
  openVisitRoom,
} = require('./support/calls');
const { test, expect } = require('./support/fixtures');

const CONNECT_PACKET_PREFIX = '40';

/**
 * Proxies the page's signalling sockets. After `changeNetwork`, the server hears nothing more
 * from the old socket, not even its close, and receives `expiredToken` in place of the old token.
 */
async function proxySignalling(page, expiredToken) {
  const sockets = [];
  let oldSocket = null;

  await page.routeWebSocket(/socket\.io/, client => {
    const socket = { server: client.connectToServer() };
    sockets.push(socket);
    client.onClose(() => {});
    client.onMessage(packet => {
      if (packet === oldSocket?.connectPacket) {
        socket.server.send(
          CONNECT_PACKET_PREFIX + JSON.stringify({ token: expiredToken }),
        );
      } else if (socket !== oldSocket) {
        socket.connectPacket ??= packet;
        socket.server.send(packet);
      }
    });
  });
  await page.reload();

  return {
    changeNetwork() {
      oldSocket = sockets.at(-1);
      return page.evaluate(() => {
        for (const isAirplaneMode of [true, false]) {
          sessionStorage.setItem('isAirplaneMode', isAirplaneMode);
          dispatchEvent(new Event('online'));
        }
      });
    },
    closeOldSocket: () => oldSocket.server.close(),
  };
}

test('media resumes at minute 37 on a new network, despite an expired token and an open old socket', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit', {
    minutesAhead: -37,
    type: 'evaluation',
    status: 'in_progress',
  });
  const patient = await openApp(visit.patient);
  const proxy = await proxySignalling(
    patient,
    await arrange('visits.create_expired_token', { userId: visit.patient.id }),
  );
  const clinician = await openVisitRoom(await openApp(visit.clinician), visit);
  await joinCall(await openVisitRoom(patient, visit));
  await joinCall(clinician);
  await expectAudioAndVideo([patient, clinician]);
  const countConnections = () =>
    clinician.evaluate(() => window.peerConnections.length);

  await Promise.all([
    patient.waitForResponse('**/auth/refresh'),
    proxy.changeNetwork(),
  ]);
  await expect.poll(countConnections).toBe(2);
  await expectAudioAndVideo([patient, clinician]);
  await proxy.closeOldSocket();

  await expectAudioAndVideo([patient, clinician]);
  await expect(clinician.getByLabel('Video of Maya Reyes')).toBeVisible();
  expect(await countConnections()).toBe(2);
});
