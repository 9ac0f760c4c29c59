async function register(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.register('/app/sw.js');
  // A new version downloads quietly and takes over only at a start, never in the middle of a test.
  if (!waiting || !navigator.serviceWorker.controller) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Browsers allow a service worker only on https and localhost. */
export function keepAppOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) register().catch(() => undefined);
}
