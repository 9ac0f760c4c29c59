import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import QRCode from 'qrcode';
import { WEB_PREFIX } from '#server/web-build';

export const EVERY_INTERFACE = '0.0.0.0';

/** Containers' and virtual machines' bridges, which a phone cannot reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet)/;

function appUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}${WEB_PREFIX}`;
}

/** Tells the operator where to open the app: here, and on a phone if the server is open to one. */
export async function whereToOpen(
  host: string,
  port: number,
  interfaces = networkInterfaces(),
): Promise<string> {
  if (host !== EVERY_INTERFACE) return `Open ${appUrl(host, port)}`;

  const here = `Open ${appUrl('127.0.0.1', port)}`;
  const urls = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => appUrl(address, port));
  if (!urls[0]) return `${here}\nThis computer is on no network, so a phone cannot reach it.`;

  const code = await QRCode.toString(urls[0], { type: 'terminal', small: true });
  return `${here}\nOn a phone on the same network, scan this or open ${urls.join(' or ')}\n${code}`;
}
