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

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = await newEmail();
  await start(email);
  await guess(email, '127.0.0.1', tries);
  expect((await verify(email, mailbox.codeFor(email))).status).toBe(status);
});

test('ten failures stop the prankster, resend or not, and not the owner', async () => {
  const email = await newEmail();
  for (const address of ['2001:db8::1', '2001:db8::2']) {
    await resend(email, address);
    await guess(email, address, 5);
  }
  await resend(email, '192.0.2.1');
  for (let i = 0; i < 60; i++) {
    const answer = await verify(email, mailbox.codeFor(email), from('2001:db8::3'));
    expect(answer).toMatchObject(refusal(429, 'too_many_attempts'));
  }
  expect((await verify(email, mailbox.codeFor(email), from('192.0.2.1'))).status).toBe(200);
});

test('fifty failures in all stop every address for a day', async () => {
  const email = await newEmail();
  await resend(email);
  for (let i = 1; i <= 5; i++) await guess(email, `192.0.2.${i}`, 10);
  advanceClock(2 * MINUTE_MS);
  expect(await start(email, from('192.0.2.9'))).toMatchObject(refusal(429, 'too_many_attempts'));
  advanceClock(DAY_MS);
  await resend(email);
  expect((await verify(email, mailbox.codeFor(email))).status).toBe(200);
});

test('an office behind one address signs in together, up to the limit', async () => {
  const domain = await backend.company();
  const emails = Array.from({ length: 100 }, (_, i) => `p${i}@${domain}`);
  const answers = await Promise.all(emails.map(email => start(email, from('192.0.2.50'))));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));

  await backend.query('update rate_counters set uses = 6000 where uses = 100');
  expect((await start(`late@${domain}`, from('192.0.2.50'))).status).toBe(429);
  expect((await start(`late@${domain}`, from('192.0.2.51'))).status).toBe(200);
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
