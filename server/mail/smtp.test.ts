import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../testing/mailbox';
import { startBackend } from '../testing/backend';
import { smtpMailer } from './smtp';

const backend = await startBackend();

test('with a relay that takes 12 s, the reply does not wait for it and the code works on arrival', async () => {
  const { mailbox } = backend;
  const email = await backend.newEmail();
  mailbox.relay.delayMs = 12_000;
  // The app's own timeout.
  const timedOut = AbortSignal.timeout(10_000);
  expect([(await backend.start(email)).status, timedOut.aborted]).toEqual([200, false]);
  expect((await backend.verify(email, mailbox.codeFor(email))).status).toBe(200);
});

test.each([10, 2])(
  '50 mails at once get through a relay that allows %i connections',
  async maxClients => {
    const mailbox = await startMailbox({ maxClients });
    const mailer = smtpMailer(mailbox.url, 'perks@mail.example');
    onTestFinished(() => (mailer.close(), mailbox.stop()));
    mailbox.relay.delayMs = 20;
    await Promise.all(
      Array.from({ length: 50 }, () =>
        mailer.send({ to: 'a@acme.example', subject: 'Hello', text: '' }),
      ),
    );
    expect(mailbox.to('a@acme.example')).toHaveLength(50);
    expect(mailbox.relay.connections).toBeLessThanOrEqual(10);
  },
);
