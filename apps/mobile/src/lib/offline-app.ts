/** A phone has the app installed already. Only a browser has to keep it. */
export function keepAppOffline(): void {}
