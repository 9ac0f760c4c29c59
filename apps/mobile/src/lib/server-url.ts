import Constants from 'expo-constants';

const DEFAULT_PORT = '3000';

function origin(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.serverUrl === 'string') return extra.serverUrl.replace(/\/$/, '');
  // In Expo Go, the server runs on the computer that serves the bundle.
  const host = hostUri?.replace(/:\d+.*$/, '') ?? 'localhost';
  return `http://${host}:${typeof extra?.serverPort === 'string' ? extra.serverPort : DEFAULT_PORT}`;
}

/** The full address of a path on our server, such as a poster's. */
export function serverUrl(path: string): string {
  return origin() + path;
}
