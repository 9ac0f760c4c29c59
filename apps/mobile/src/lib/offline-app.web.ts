/** Browsers allow a service worker only on https and localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/app/sw.js').catch(() => undefined);
}
