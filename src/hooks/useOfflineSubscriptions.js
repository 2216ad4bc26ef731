export function useOfflineSubscriptions() {}
