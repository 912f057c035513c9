import { expect, test } from 'vitest';
import { startBackend } from '../testing/backend';
import { notify } from './notify';

const backend = await startBackend(undefined, { publicUrl: 'https://perks.example.com' });

async function alert({ user }, brand = 'Basket') {
  const notice = { userId: user.id, facts: { brand, denomination: 500 }, targetRoute: 'rewards' };
  await notify(backend.database.db, 'cardIssued', [notice], { byMail: true });
  await backend.catchUp();
  return alertsTo(user);
}
const alertsTo = ({ email }) => backend.mailbox.to(email).slice(1);
const offPath = ({ text }) => /\/email-alerts\/\S+/.exec(text)[0];

test("an alert is text and HTML in its reader's language, and a brand stays text", async () => {
  const asha = await backend.newEmployee();
  await asha.do('PATCH', '/me', { locale: 'fr-CA' });
  const [mail] = await alert(asha, '<b>&\r\nBcc: x@evil.example');
  expect(mail.subject).toMatch(
    /^Votre carte-cadeau <b>& Bcc: x@evil.example de 500\s₹ est prête.$/,
  );
  expect(mail.text).toContain('https://perks.example.com/app/rewards\n');
  expect(mail.text).toContain('Désactiver les alertes par courriel');
  expect(mail.html).toContain('&lt;b&gt;&amp;');
  expect(mail.html).toContain('href="https://perks.example.com/app/rewards"');
  expect(mail.headers).toContain(`List-Unsubscribe: <https://perks.example.com${offPath(mail)}>`);
});

test("opening the link changes nothing, and its button turns only that person's alerts off", async () => {
  const [asha, luc] = [await backend.newEmployee(), await backend.newEmployee()];
  const path = offPath((await alert(asha))[0]);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const post = to => backend.call('POST', to, { headers, body: 'List-Unsubscribe=One-Click' });

  expect((await backend.call('GET', path)).body).toContain('<button');
  for (const wrong of [
    path.replace(asha.user.id, luc.user.id),
    path.slice(0, -1),
    '/email-alerts/x',
  ])
    expect((await post(wrong)).status).toBe(404);
  expect(await alert(asha)).toHaveLength(2);

  expect((await post(path)).body).toContain('Email alerts are off');
  expect((await asha.get('/me')).emailAlerts).toBe(false);
  expect([await alert(asha), await alert(luc)].map(mails => mails.length)).toEqual([2, 1]);
  expect((await asha.get('/notifications')).unread).toBe(3);
});

test("a type's toggle silences its mail, and a leaver's work address gets none", async () => {
  const [asha, luc] = [await backend.newEmployee(), await backend.newEmployee()];
  await asha.do('PATCH', '/me', { notifications: { transaction: false } });
  await backend.load('people', [{ email: luc.user.email, name: 'Luc', status: 'left' }]);
  expect([await alert(asha), await alert(luc)]).toEqual([[], []]);
});

test('an alert that meets a dead relay goes once it is back', async () => {
  const asha = await backend.newEmployee();
  await backend.mailbox.stop();
  expect(await alert(asha)).toEqual([]);
  await backend.mailbox.start();
  await backend.hurry();
  expect(alertsTo(asha.user)).toHaveLength(1);
});
