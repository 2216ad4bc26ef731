export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    displayId: overrides?.id ?? 'notification-1',
    kind: 'lab_result_posted',
    title: 'You have a new result',
    body: 'It’s ready in your records.',
    target: { type: 'lab', id: 'lab-1' },
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function buildNotificationPreferences(overrides) {
  return {
    reminders: true,
    refills: true,
    results: true,
    messages: true,
    ...overrides,
  };
}
