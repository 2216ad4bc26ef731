export function startNotificationListeners() {}
