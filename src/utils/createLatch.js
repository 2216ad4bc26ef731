/** Returns a latch whose `released` promise resolves at `release()` or after `timeoutMs`. */
export function createLatch(timeoutMs) {
  const latch = { isReleased: false };
  latch.released = new Promise(resolve => {
    const timer = setTimeout(() => latch.release(), timeoutMs);
    latch.release = () => {
      clearTimeout(timer);
      latch.isReleased = true;
      resolve();
    };
  });
  return latch;
}
