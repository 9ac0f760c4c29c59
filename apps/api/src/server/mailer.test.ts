import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { getSignInOptions, requestSignInCode } from '@study/shared';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { readConfig } from '#lib/config';
import { createMailer } from '#server/mailer';
import { testServer } from '#test/server';
import { TEST_CODE } from '#test/stand-in';

const received: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('full') ? new Error('Mailbox full') : null),
  onData: async (message, _session, done) => {
    received.push(await text(message));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
const { signedOut } = await testServer({
  env: { SMTP_URL, MAIL_FROM: 'school@example.com', LOG_LEVEL: 'silent' },
});
const ask = (email: string) => signedOut.call(requestSignInCode, { body: { email } });

test('a code goes by SMTP when that is set', async () => {
  await ask('asha@example.com');

  for (const part of ['From: school@example.com', 'To: asha@example.com', TEST_CODE]) {
    expect(received.at(-1)).toContain(part);
  }
  expect(await signedOut.call(getSignInOptions)).toEqual({ codeDelivery: 'mail', google: null });
});

test('a failed send is an error', async () => {
  await expect(ask('full@example.com')).rejects.toMatchObject({ code: 'UNAVAILABLE' });
});

test('with no SMTP, a code goes to the terminal', async () => {
  const log = vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  await createMailer(readConfig({})).send({ to: 'asha@example.com', subject: 'Code 1', text: '' });
  expect(log).toHaveBeenCalledWith('For asha@example.com: Code 1');
});
