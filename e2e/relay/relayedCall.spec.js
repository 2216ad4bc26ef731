const { spawn } = require('node:child_process');
const { once } = require('node:events');

const {
  expectAudioAndVideo,
  getStats,
  joinCall,
  openVisitRoom,
} = require('../support/calls');
const { test, expect } = require('../support/fixtures');

const LOOPBACK_ADDRESS = '127.0.0.1';

let turnServer;

test.beforeEach(async ({}, testInfo) => {
  const { TURN_URLS, TURN_SECRET } = process.env;
  if (!TURN_URLS || !TURN_SECRET) {
    throw new Error(
      'TURN_URLS and TURN_SECRET are unset. Use `npm run test:relay`.',
    );
  }
  turnServer = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${LOOPBACK_ADDRESS}`,
      `--listening-port=${TURN_URLS.split(':').at(-1)}`,
      `--relay-ip=${LOOPBACK_ADDRESS}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${TURN_SECRET}`,
      '--realm=fernwell.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${testInfo.outputPath('turnserver.pid')}`,
      `--userdb=${testInfo.outputPath('turnserver.db')}`,
    ],
    { stdio: 'ignore' },
  );
  await once(turnServer, 'spawn');
});

test.afterEach(() => turnServer?.kill());

async function getSelectedCandidateType(page) {
  const stats = await getStats(page);
  const findEntry = id => stats.find(entry => entry.id === id);
  const { selectedCandidatePairId } = stats.find(
    entry => entry.type === 'transport',
  );
  return findEntry(findEntry(selectedCandidatePairId).localCandidateId)
    .candidateType;
}

test('a call connects through coturn alone, with the credentials that the server issues', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit');
  const pages = [];
  for (const user of [visit.patient, visit.clinician]) {
    pages.push(
      await openVisitRoom(await openApp(user), visit, {
        configuration: { iceTransportPolicy: 'relay' },
      }),
    );
  }

  await Promise.all(pages.map(joinCall));

  await expectAudioAndVideo(pages);
  expect(await Promise.all(pages.map(getSelectedCandidateType))).toEqual([
    'relay',
    'relay',
  ]);
});
