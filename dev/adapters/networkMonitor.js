export const networkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
