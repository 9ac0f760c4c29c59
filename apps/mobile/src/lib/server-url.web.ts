/** The server that serves the web build is the one that it talks to. */
export function serverUrl(path: string): string {
  return location.origin + path;
}
