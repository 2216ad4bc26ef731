export function buildDevice(overrides) {
  return {
    id: 'device-1',
    deviceName: 'iPhone',
    createdAt: '2026-11-02T15:00:00Z',
    lastUsedAt: new Date().toISOString(),
    isCurrent: true,
    ...overrides,
  };
}
