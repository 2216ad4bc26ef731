export function isRefillOpen(refill) {
  return refill?.status === 'submitted' || refill?.status === 'approved';
}

/** False while the medication's latest request is in the clinician's queue or being sent. */
export function canRequestRefill({ stoppedAt, latestRefill }) {
  const isInQueue = latestRefill?.decidedAt === null;
  return !stoppedAt && !isInQueue && !isRefillOpen(latestRefill);
}

/** Returns the latest request, unless the prescription has changed since it was decided. */
export function getCurrentRefill({ latestRefill, changes: [latestChange] }) {
  const isSuperseded =
    latestRefill?.decidedAt &&
    latestChange &&
    Date.parse(latestChange.createdAt) > Date.parse(latestRefill.decidedAt);
  return isSuperseded && !isRefillOpen(latestRefill) ? null : latestRefill;
}
