import { expect, test, vi } from 'vitest';
import { refusal, startBackend } from '../testing/backend';

const backend = await startBackend();
const asha = await backend.newEmployee();

test('bad requests get the one error shape', async () => {
  const json = { 'content-type': 'application/json' };
  const invalid = refusal(422, 'invalid_input');
  expect(await asha.call('PATCH', '/me', '{"locale":', json)).toMatchObject(invalid);
  expect(
    await asha.call('PATCH', '/me', '['.repeat(30_000) + ']'.repeat(30_000), json),
  ).toMatchObject(invalid);
  expect(await asha.call('GET', '/offers/%zz')).toMatchObject(invalid);
  expect(await asha.call('GET', '/nowhere')).toMatchObject(refusal(404, 'not_found'));
  expect((await asha.call('PATCH', '/me', { locale: 'de' })).body.fields).toHaveProperty('locale');
});

test('a failed query is a 500 that hides its cause, and its parameters stay out of the log', async () => {
  const logged = vi.spyOn(backend.app.log, 'error').mockReturnValue();
  await backend.query("alter table users add constraint sabotage check (locale <> 'fr-CA')");
  const answer = await asha.call('PATCH', '/me', { locale: 'fr-CA' });
  expect(answer).toMatchObject({
    status: 500,
    body: { error: 'internal', message: 'Something went wrong on our side.' },
  });
  const log = JSON.stringify(logged.mock.calls);
  expect(log).toContain('sabotage');
  expect(log).not.toMatch(new RegExp(`fr-CA|${asha.user.id}|${asha.user.email}`));
});
