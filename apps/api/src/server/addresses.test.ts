import type { NetworkInterfaceInfo } from 'node:os';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { EVERY_INTERFACE, whereToOpen } from '#server/addresses';

const at = (address: string, internal = false) => [
  { address, family: 'IPv4', internal } as NetworkInterfaceInfo,
];
const INTERFACES = {
  lo: at('127.0.0.1', true),
  docker0: at('172.17.0.1'),
  wlan0: at('192.168.1.20'),
};

test('on loopback, only this computer is offered', async () => {
  expect(await whereToOpen('127.0.0.1', 3000, INTERFACES)).toBe('Open http://127.0.0.1:3000/app/');
});

test("on the network, the QR code holds the Wi-Fi's address", async () => {
  const message = await whereToOpen(EVERY_INTERFACE, 3000, INTERFACES);
  const url = 'http://192.168.1.20:3000/app/';

  expect(message).toContain(`open ${url}\n`);
  expect(message).toContain(await QRCode.toString(url, { type: 'terminal', small: true }));
});

test('with no network, it says so', async () => {
  expect(await whereToOpen(EVERY_INTERFACE, 3000, { lo: INTERFACES.lo })).toContain('no network');
});
