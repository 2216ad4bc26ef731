import { watchConnectionQuality } from './connectionQuality';

const GOOD_REPORT = {
  type: 'remote-inbound-rtp',
  kind: 'audio',
  fractionLost: 0,
  roundTripTime: 0.05,
};
const LOSSY_REPORT = { ...GOOD_REPORT, fractionLost: 0.2 };
const SLOW_REPORT = { ...GOOD_REPORT, roundTripTime: 0.9 };

const repeatSample = (sample, count) => Array(count).fill(sample);
const buildInboundSamples = lostTotals =>
  lostTotals.map((packetsLost, index) => ({
    type: 'inbound-rtp',
    packetsLost,
    packetsReceived: 100 * (index + 1),
  }));

async function collectChanges(samples) {
  jest.useFakeTimers();
  const changes = [];
  const remainingSamples = [...samples];
  const connection = { getStats: async () => [remainingSamples.shift()] };
  const stopWatching = watchConnectionQuality(connection, isPoor =>
    changes.push(isPoor),
  );
  await jest.advanceTimersByTimeAsync(2000 * samples.length);
  stopWatching();
  return changes;
}

test.each([
  ['received packet loss', buildInboundSamples([20, 40, 60])],
  ['sent packet loss', repeatSample(LOSSY_REPORT, 3)],
  ['latency', repeatSample(SLOW_REPORT, 3)],
])('reports sustained %s as poor', async (_, samples) => {
  expect(await collectChanges(samples)).toEqual([true]);
});

test('ignores one burst of loss', async () => {
  expect(await collectChanges(buildInboundSamples([90, 90, 90, 90]))).toEqual(
    [],
  );
});

test('reports recovery after three good samples', async () => {
  const samples = [
    ...repeatSample(LOSSY_REPORT, 3),
    ...repeatSample(GOOD_REPORT, 3),
  ];

  expect(await collectChanges(samples)).toEqual([true, false]);
});
