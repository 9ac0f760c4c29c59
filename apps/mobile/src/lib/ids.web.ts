/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from plain http, as on a home network. */
export function newId(): string {
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (slot) => {
    const [random = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (slot === 'x' ? random % 16 : 8 + (random % 4)).toString(16);
  });
}
