import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({ maxClients } = {}) {
  const relay = { delayMs: 0, connections: 0 };
  const mails = [];
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 10,
      maxClients,
      onConnect: (_session, done) => (relay.connections++, done()),
      onRcptTo({ address }, _session, done) {
        const refusal = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
        done(address.startsWith('nobody@') ? refusal : undefined);
      },
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject, text }) => {
          mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
          setTimeout(done, relay.delayMs);
        }, done);
      },
    });
    server.on('error', () => undefined); // A killed server under test resets its connection.
    await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
    port = server.server.address().port;
  }
  await start();

  const to = email => mails.filter(mail => mail.to === email);
  return {
    url: `smtp://127.0.0.1:${port}`,
    /** How long it takes to accept a mail, and how often it was connected to. */
    relay,
    to,
    codeFor: email =>
      to(email)
        .map(({ subject }) => /^\d{6,}/.exec(subject)?.[0])
        .findLast(Boolean),
    start,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
