import { buildCheckInStatus } from './checkIns';

export function buildHome(overrides) {
  return {
    name: 'Maya Reyes',
    nextVisit: null,
    nextVisitType: 'evaluation',
    isHealthHistoryDue: false,
    insuranceRejectionReason: null,
    coverageMismatch: null,
    checkIns: buildCheckInStatus({ due: [] }),
    latestRefill: null,
    labResults: { unreadCount: 0, lastPostedAt: null },
    plan: { summary: '', goals: [], clinician: null, updatedAt: null },
    education: [],
    hasPortal: true,
    ...overrides,
  };
}
