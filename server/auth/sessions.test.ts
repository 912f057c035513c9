import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../contract/calendar';
import { advanceClock, startBackend } from '../testing/backend';

const { newEmployee, refresh, call } = await startBackend();
const me = async token => (await call('GET', '/me', { token })).status;

test('an access token lasts 15 minutes, and a session 30 days', async () => {
  const asha = await newEmployee();
  advanceClock(14 * MINUTE_MS);
  expect(await me(asha.accessToken)).toBe(200);
  advanceClock(2 * MINUTE_MS);
  expect(await me(asha.accessToken)).toBe(401);
  advanceClock(29 * DAY_MS);
  const { body } = await refresh(asha.refreshToken);
  expect(await me(body.accessToken)).toBe(200);
  advanceClock(DAY_MS);
  expect((await refresh(body.refreshToken)).status).toBe(401);
});

test('a refresh token works until its successor is used, and then ends the session', async () => {
  const asha = await newEmployee();
  await refresh(asha.refreshToken); // This reply is lost.
  const second = (await refresh(asha.refreshToken)).body;
  expect(second.refreshToken).not.toBe(asha.refreshToken);
  const third = (await refresh(second.refreshToken)).body;
  expect(await me(third.accessToken)).toBe(200);

  expect((await refresh(asha.refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await me(third.accessToken)).toBe(401);
});

test('altered tokens are refused and harm no session', async () => {
  const asha = await newEmployee();
  const [, claims] = asha.accessToken.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const token of [unsigned, asha.refreshToken, 'x']) expect(await me(token)).toBe(401);
  for (const token of ['', asha.accessToken, asha.refreshToken.replace('.0.', '.7.')]) {
    expect((await refresh(token)).status).toBe(401);
  }
  expect((await refresh(asha.refreshToken)).status).toBe(200);
});

test('signing out ends both tokens at once, cached pages included', async () => {
  const asha = await newEmployee();
  await asha.get('/offers');
  const asJson = { 'content-type': 'application/json' };
  expect((await asha.call('POST', '/auth/sign-out', undefined, asJson)).status).toBe(200);
  expect((await asha.call('GET', '/offers')).status).toBe(401);
  expect((await refresh(asha.refreshToken)).status).toBe(401);
});

test.each(['revokeToken', 'refreshToken'])(
  'a %s ends its own session, any number of times',
  async name => {
    const [asha, luc] = [await newEmployee(), await newEmployee()];
    const revoke = async token => (await call('POST', '/auth/revoke', { body: { token } })).status;
    expect(
      await revoke(`${luc.revokeToken.split('.')[0]}.revoke.${asha.revokeToken.split('.')[2]}`),
    ).toBe(204);
    expect([await revoke(asha[name]), await revoke(asha[name])]).toEqual([204, 204]);
    expect([await me(asha.accessToken), await me(luc.accessToken)]).toEqual([401, 200]);
  },
);

test('a revoke token opens nothing', async () => {
  const { revokeToken } = await newEmployee();
  expect([await me(revokeToken), (await refresh(revokeToken)).status]).toEqual([401, 401]);
});
