// Emulated offline mode resets navigator.onLine on reload, so Playwright also sets this item.
function isConnected() {
  return (
    navigator.onLine && sessionStorage.getItem('isAirplaneMode') !== 'true'
  );
}

export const network = {
  subscribe(listener) {
    const notifyListener = () => listener(isConnected());
    const controller = new AbortController();
    addEventListener('online', notifyListener, { signal: controller.signal });
    addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};
