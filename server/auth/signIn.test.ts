import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import { withSafeDefaults } from '../mail/smtp';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();
const { start, verify, mailbox, newEmail } = backend;
const from = address => ({ 'x-forwarded-for': address });
const wrongCodeFor = email => (mailbox.codeFor(email) === '000000' ? '000001' : '000000');

async function resend(email, address = '127.0.0.1') {
  advanceClock(MINUTE_MS + 1);
  expect((await start(email, from(address))).status).toBe(200);
}

async function guess(email, address, times) {
  for (let i = 0; i < times; i++) {
    expect((await verify(email, wrongCodeFor(email), from(address))).status).toBe(401);
  }
}

test('only the exact enrolled domain gets a code', async () => {
  const domain = await backend.company();
  for (const email of ['a@other.example', `a@mail.${domain}`, `a@${domain}.other.example`]) {
    expect(await start(email)).toMatchObject(refusal(403, 'not_enrolled'));
    expect(mailbox.to(email)).toEqual([]);
  }
});

test('what is not one plain address is a 422 on its field', async () => {
  const email = await newEmail();
  const bad = ['', 'asha', `x@other.example,${email}`, `x@other.example\r\nBcc: ${email}`];
  for (const typed of [...bad, `x%other.example${email.slice(4)}`, 'a'.repeat(300) + email]) {
    const { status, body } = await start(typed);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['email']]);
  }
});

test('a mailbox that does not exist is a 422 on its field', async () => {
  const answer = await start(`nobody@${await backend.company()}`);
  expect(answer).toMatchObject({ status: 422, body: { fields: { email: expect.any(String) } } });
});

test('case and spaces in an email make no second user', async () => {
  const email = await newEmail();
  await start(` ${email.toUpperCase()} `);
  const first = await verify(email, mailbox.codeFor(email));
  await resend(email);
  const second = await verify(email.replace('a', 'A'), mailbox.codeFor(email));
  expect(first.body.user).toMatchObject({ email, role: 'employee', locale: 'en' });
  expect(second.body.user).toEqual(first.body.user);
});

test('a code is in the subject and the body, works once, and is not stored', async () => {
  const email = await newEmail();
  await start(email);
  const code = mailbox.codeFor(email);
  expect(mailbox.to(email)[0].text).toContain(code);
  expect(await backend.dump()).not.toMatch(new RegExp(`[(,]${code}[,)]|${email}`));
  const answers = await Promise.all([verify(email, code), verify(email, code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await newEmail(), await newEmail()];
  advanceClock(0);
  await Promise.all([start(early), start(late)]);
  advanceClock(10 * MINUTE_MS - 1);
  expect((await verify(early, mailbox.codeFor(early))).status).toBe(200);
  advanceClock(1);
  expect(await verify(late, mailbox.codeFor(late))).toMatchObject(refusal(401, 'code_expired'));
});

test('an email gets one mail a minute', async () => {
  const email = await newEmail();
  advanceClock(0);
  await start(email);
  advanceClock(20_000);
  const again = await start(email);
  expect(again).toMatchObject(refusal(429, 'resend_too_soon'));
  expect(again.headers.get('retry-after')).toBe('40');
  expect(mailbox.to(email)).toHaveLength(1);
});

test('ten wrong codes stop short ones from everywhere, and the owner gets in with a long one', async () => {
  const email = await newEmail();
  await start(email);
  const short = mailbox.codeFor(email);
  for (let i = 0; i < 10; i++) await guess(email, `192.0.2.${i}`, 1);
  expect(await verify(email, short)).toMatchObject({
    status: 429,
    body: { error: 'too_many_attempts', codeLength: 16 },
  });

  expect((await start(email)).body).toEqual({ ok: true, email, codeLength: 16 });
  const long = mailbox.codeFor(email);
  expect(long).toMatch(/^\d{16}$/);
  for (let i = 0; i < 30; i++) {
    expect(await verify(email, String(i).padStart(16, '0'))).toMatchObject(
      refusal(401, 'wrong_code'),
    );
    await resend(email);
  }
  expect((await verify(email, long)).status).toBe(200);

  advanceClock(DAY_MS);
  expect((await start(email)).body.codeLength).toBe(6);
});

test('nine wrong codes, and asking again, leave the mailed code working', async () => {
  const email = await newEmail();
  await start(email);
  const code = mailbox.codeFor(email);
  await guess(email, '127.0.0.1', 9);
  await resend(email);
  expect((await verify(email, code)).status).toBe(200);
});

test('a code that is typed when none is live counts for nothing', async () => {
  const email = await newEmail();
  const typeOften = async code => {
    for (let i = 0; i < 12; i++)
      expect(await verify(email, code)).toMatchObject(refusal(401, 'code_expired'));
  };
  await typeOften('000000');
  await start(email);
  advanceClock(11 * MINUTE_MS);
  await typeOften(mailbox.codeFor(email));
  expect((await start(email)).body.codeLength).toBe(6);
  expect((await verify(email, mailbox.codeFor(email))).status).toBe(200);
});

test('an office behind one address signs in together, and a flood there stops only new accounts', async () => {
  const domain = await backend.company();
  const office = from('2001:db8::1');
  const signIn = async email => {
    const { status } = await start(email, office);
    return status === 200 ? (await verify(email, mailbox.codeFor(email), office)).status : status;
  };
  const statuses = await Promise.all(
    Array.from({ length: 100 }, (_, i) => signIn(`p${i}@${domain}`)),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));

  // Each person counted once. This is where 5,000 would be after three mails each.
  expect(
    await backend.query('update rate_counters set uses = 15000 where uses = 100 returning 1'),
  ).toHaveLength(1);
  expect(await signIn(`late@${domain}`)).toBe(200);
  await backend.query('update rate_counters set uses = 20000 where uses > 15000');
  advanceClock(2 * MINUTE_MS);
  expect((await start(`later@${domain}`, from('2001:db8::2'))).status).toBe(429);
  expect((await start(`later@${domain}`, from('192.0.2.51'))).status).toBe(200);
  expect(await signIn(`p1@${domain}`)).toBe(200);
});

test('a forwarded address is believed only from a trusted proxy', async () => {
  const domain = await backend.company();
  await start(`a@${domain}`, from('192.0.2.77'));
  await backend.query('update rate_counters set uses = 20000');
  const via = remoteAddress =>
    backend.app.inject({
      method: 'POST',
      url: '/auth/start',
      remoteAddress,
      headers: from('192.0.2.77'),
      body: { email: `b@${domain}` },
    });
  expect([(await via('127.0.0.1')).statusCode, (await via('127.0.0.9')).statusCode]).toEqual([
    429, 200,
  ]);
  await backend.query('delete from rate_counters');
});

test('a tagged address is mailed at, and opens, the plain one', async () => {
  const asha = await backend.newEmployee();
  const { email } = asha.user;
  const tagged = email.replace('@', '+2@');
  advanceClock(2 * MINUTE_MS);
  expect((await start(tagged)).body.email).toBe(email);
  expect(mailbox.to(tagged)).toEqual([]);
  expect((await verify(tagged, mailbox.codeFor(email))).body.user).toEqual(asha.user);
});

test('what keyboards and pasting do to an email or a code is read as meant', async () => {
  await backend.load('companies', [{ name: 'Udaharan', email_domains: 'उदाहरण.example' }]);
  const email = "d'souza@उदाहरण.example";
  const stored = "d'souza@xn--p1b6ci4b4b3a.example";
  expect((await start('\u200bD’Souza＠उदाहरण.example\u200e ')).body.email).toBe(stored);
  const code = mailbox.codeFor(email).replace(/\d/g, digit => '०१२३४५६७८९'[digit]);
  expect((await verify(email, `\u200b${code.slice(0, 3)} ${code.slice(3)}`)).body.user.email).toBe(
    stored,
  );
});

test('a failed mail is a 503 that spends neither the resend nor the earlier code', async () => {
  const [earlier, fresh] = [await newEmail(), await newEmail()];
  await start(earlier);
  advanceClock(2 * MINUTE_MS);
  await mailbox.stop();
  const answers = [await start(earlier), await start(fresh)];
  await mailbox.start();
  expect(answers).toMatchObject(Array(2).fill(refusal(503, 'mail_unavailable')));
  expect((await start(fresh)).status).toBe(200);
  expect((await verify(earlier, mailbox.codeFor(earlier))).status).toBe(200);
});

test("the mail is in the account's language, or else the app's", async () => {
  const email = await newEmail();
  await backend.call('POST', '/auth/start', { body: { email, locale: 'fr' } });
  expect(mailbox.to(email)[0].text).toContain('cet e-mail');
  const employee = backend.actingAs((await verify(email, mailbox.codeFor(email))).body);
  await employee.call('PATCH', '/me', { locale: 'fr-CA' });
  advanceClock(2 * MINUTE_MS);
  await backend.call('POST', '/auth/start', { body: { email, locale: 'en' } });
  expect(mailbox.to(email)[1]).toMatchObject({
    subject: expect.stringContaining('est votre code'),
    text: expect.stringContaining('ce courriel'),
  });
});

test('mail to another machine needs TLS unless the URL says otherwise', () => {
  const requiresTls = url => new URL(withSafeDefaults(url)).searchParams.get('requireTLS');
  expect(requiresTls('smtp://mail.example:587')).toBe('true');
  expect(requiresTls('smtp://mail.example?requireTLS=false')).toBe('false');
});
