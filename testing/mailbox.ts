import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({ maxClients } = {}) {
  const relay = { delayMs: 0, connections: 0, refusal: undefined };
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
        const refusal = address.startsWith('nobody@') ? '5.1.1 No such user' : relay.refusal;
        done(refusal && Object.assign(new Error(refusal), { responseCode: 550 }));
      },
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject, text, html, headerLines }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join();
          mails.push({ to, subject, text, html, headers: headerLines.map(({ line }) => line) });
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
    /** How long it takes to accept a mail, how often it was connected to, and what it refuses all mail with. */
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
