const SAMPLE_INTERVAL_MS = 2000;
const SAMPLE_COUNT_TO_CHANGE = 3;
const MAX_LOSS_FRACTION = 0.08;
const MAX_ROUND_TRIP_SECONDS = 0.6;

/**
 * Calls `onChange(isPoor)` once consecutive samples agree, so that one burst of loss
 * shows no notice. Returns the function that stops sampling.
 */
export function watchConnectionQuality(connection, onChange) {
  let previousStats = [];
  let isPoor = false;
  let disagreeingSampleCount = 0;

  async function takeSample() {
    const stats = await connection.getStats();
    const isAgreeing = isSamplePoor(stats, previousStats) === isPoor;
    previousStats = stats;
    disagreeingSampleCount = isAgreeing ? 0 : disagreeingSampleCount + 1;
    if (disagreeingSampleCount === SAMPLE_COUNT_TO_CHANGE) {
      disagreeingSampleCount = 0;
      isPoor = !isPoor;
      onChange(isPoor);
    }
  }

  const timer = setInterval(takeSample, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

function isSamplePoor(stats, previousStats) {
  const countNewPackets = field =>
    sumInbound(stats, field) - sumInbound(previousStats, field);
  const lostCount = countNewPackets('packetsLost');
  const isDownlinkPoor =
    lostCount >
    MAX_LOSS_FRACTION * (lostCount + countNewPackets('packetsReceived'));
  // A remote-inbound-rtp entry is the peer's report on what this device sends. The one for
  // video keeps its last values while the camera is off, so only audio is read.
  const isUplinkPoor = stats.some(
    entry =>
      entry.type === 'remote-inbound-rtp' &&
      entry.kind === 'audio' &&
      (entry.fractionLost > MAX_LOSS_FRACTION ||
        entry.roundTripTime > MAX_ROUND_TRIP_SECONDS),
  );
  return isDownlinkPoor || isUplinkPoor;
}

function sumInbound(stats, field) {
  return stats
    .filter(entry => entry.type === 'inbound-rtp')
    .reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
}
