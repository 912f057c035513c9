import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ROUTES } from '../contract/routes';
import { OPERATOR_TOKEN } from '../testing/storage';
import { advanceClock, refusal, startBackend } from './testing/backend';

const backend = await startBackend();

const SHOPPERS = ['employee', 'manager'];
const READERS = [...SHOPPERS, 'adminInApp'];
const APP = [...READERS, 'leaver'];
const OPERATORS = ['operator', 'token'];
const CURATORS = ['curator', ...OPERATORS];
const ADMINS = ['admin', 'otherAdmin', ...OPERATORS];
const CONSOLE = [...ADMINS, 'curator'];

/** Who gets past each route's guard. It is written out, so that it does not echo the contract. */
// prettier-ignore
const ALLOWED = [
  [['nobody', ...APP, ...CONSOLE], 'GET /health', 'GET /logos/:id', 'POST /auth/start', 'POST /auth/verify', 'POST /auth/refresh', 'POST /auth/revoke',
    'POST /webhooks/razorpay', 'GET /photos/:id', 'GET /menus/:id'],
  [SHOPPERS, 'POST /cashback-clicks', 'POST /photos', 'POST /posts', 'DELETE /posts/:id', 'PUT /posts/:id/like', 'DELETE /posts/:id/like',
    'POST /posts/:id/comments', 'DELETE /comments/:id', 'POST /reports', 'PUT /blocks/:userId'],
  [READERS, 'GET /colleagues', 'GET /posts', 'GET /posts/:id', 'GET /posts/:id/comments', 'GET /comments/:id', 'GET /blocks',
    'DELETE /blocks/:userId', 'GET /announcements', 'GET /announcements/latest', 'GET /announcements/:id'],
  [SHOPPERS, 'POST /ads', 'PATCH /ads/:id', 'DELETE /ads/:id', 'POST /ads/:id/threads', 'POST /threads/:id/messages',
    'POST /messages/:id/accept', 'POST /messages/:id/decline'],
  [READERS, 'GET /ads', 'GET /ads/:id', 'GET /threads', 'GET /threads/unread', 'GET /threads/:id', 'POST /threads/:id/read',
    'GET /threads/:id/messages'],
  [ADMINS, 'GET /admin/ads', 'DELETE /admin/ads/:id', 'DELETE /admin/messages/:id'],
  [READERS, 'GET /offers/nearby', 'GET /restaurants', 'GET /restaurants/:id', 'GET /cuisines', 'GET /restaurants/:id/reviews',
    'GET /restaurants/:id/review', 'GET /bookings', 'GET /bookings/:id'],
  [SHOPPERS, 'PUT /restaurants/:id/review', 'DELETE /reviews/:id', 'POST /bookings', 'POST /bookings/:id/cancel'],
  [ADMINS, 'GET /admin/reviews', 'DELETE /admin/reviews/:id'],
  [CURATORS, 'GET /admin/restaurants', 'POST /admin/restaurants', 'PATCH /admin/restaurants/:id', 'POST /admin/menus',
    'GET /admin/bookings', 'POST /admin/bookings/:id/answer', 'POST /admin/bookings/:id/told', 'POST /operator/imports/restaurants'],
  [READERS, 'GET /prices', 'GET /prices/:id', 'GET /barcodes/:code'],
  [CURATORS, 'GET /admin/feeds', 'POST /admin/feeds/:id/fetch', 'POST /operator/imports/prices'],
  [READERS, 'GET /cashback-clicks', 'GET /cashback-clicks/:id'],
  [SHOPPERS, 'POST /cashback-claims'],
  [APP, 'GET /points/ledger/:entryId', 'GET /savings'],
  [CURATORS, 'GET /admin/cashback-orders', 'POST /admin/cashback-orders/decide', 'GET /admin/claims', 'POST /admin/claims/:id/approve',
    'POST /admin/claims/:id/reject', 'GET /admin/corrections', 'POST /admin/corrections/:id/accept', 'POST /admin/corrections/:id/dismiss',
    'GET /admin/unmatched-orders', 'POST /admin/unmatched-orders/:id/match', 'POST /admin/unmatched-orders/:id/dismiss',
    'GET /admin/sources', 'POST /admin/sources', 'DELETE /admin/sources/:id', 'POST /admin/samples'],
  [OPERATORS, 'POST /admin/adjustments'],
  [['manager'], 'GET /insights'],
  [ADMINS, 'GET /admin/reports', 'DELETE /admin/reports/:id', 'GET /admin/posts', 'DELETE /admin/posts/:id', 'GET /admin/comments',
    'DELETE /admin/comments/:id', 'GET /admin/announcements', 'POST /admin/announcements', 'PATCH /admin/announcements/:id',
    'DELETE /admin/announcements/:id', 'POST /admin/award-lists', 'GET /admin/awards', 'GET /admin/funding'],
  [OPERATORS, 'POST /admin/companies/:id/funding'],
  [READERS, 'GET /offers', 'GET /offers/:id', 'GET /merchants', 'GET /merchants/:id', 'GET /categories'],
  [APP, 'GET /me', 'PATCH /me', 'GET /points', 'GET /points/ledger', 'GET /giftcard-products', 'GET /giftcard-products/:id',
    'GET /giftcard-orders', 'POST /giftcard-orders', 'GET /help', 'GET /notifications', 'GET /notifications/unread',
    'POST /notifications/read', 'POST /devices', 'GET /giftcard-categories', 'GET /giftcard-orders/:id', 'PATCH /giftcard-orders/:id',
    'POST /giftcard-orders/:id/confirm', 'POST /giftcard-orders/:id/cancel'],
  [['token'], 'GET /metrics'],
  [ADMINS, 'GET /admin/people', 'POST /admin/people', 'PATCH /admin/people/:id', 'GET /admin/adoption'],
  [CURATORS, 'GET /admin/offers', 'POST /admin/offers', 'PATCH /admin/offers/:id', 'POST /admin/offers/:id/verify',
    'GET /admin/merchants', 'POST /admin/merchants', 'PATCH /admin/merchants/:id', 'POST /admin/logos'],
  [OPERATORS, 'GET /admin/companies', 'GET /admin/companies/:id', 'POST /admin/companies', 'PATCH /admin/companies/:id',
    'GET /admin/outstanding', 'GET /admin/staff', 'POST /admin/staff', 'PATCH /admin/staff/:id', 'GET /admin/accounts',
    'GET /admin/accounts/:id/ledger', 'GET /admin/accounts/:id/clicks', 'GET /admin/accounts/:id/orders',
    'GET /admin/accounts/:id/sessions', 'DELETE /admin/accounts/:id/sessions', 'PUT /admin/accounts/:id/personal-email',
    'GET /admin/stock', 'GET /admin/audit', 'GET /admin/jobs', 'POST /admin/jobs/:id/retry', 'POST /operator/stock/release',
    'GET /admin/giftcard-brands', 'PATCH /admin/giftcard-brands/:id', 'GET /admin/giftcard-orders', 'POST /admin/giftcard-orders/:id/void',
    'GET /admin/payments', 'POST /admin/payments/:id/refund', 'POST /operator/imports/giftcard-brands'],
  [CONSOLE, 'GET /admin/me', 'GET /admin/imports', 'GET /admin/file-kinds'],
  [ADMINS, 'POST /operator/imports/people'],
  [CURATORS, 'POST /operator/imports/merchants', 'POST /operator/imports/offers', 'POST /operator/imports/orders'],
  [OPERATORS, 'POST /operator/imports/companies', 'POST /operator/imports/staff', 'POST /operator/imports/giftcards'],
  [CONSOLE, 'POST /admin/sign-out'],
  [APP, 'POST /auth/sign-out', 'POST /me/deletion-request'],
].flatMap(([callers, ...routes]) => routes.map(route => [route, callers]));

async function everyCaller() {
  const domain = await backend.company();
  const inApp = async (name, fields) => {
    const email = `${name}@${domain}`;
    const { accessToken } = await backend.signIn(email);
    await backend.load('people', [{ email, name, ...fields }]);
    return accessToken;
  };
  return {
    nobody: undefined,
    employee: await inApp('asha'),
    manager: await inApp('vikram', { role: 'manager' }),
    adminInApp: await inApp('meera', { role: 'admin' }),
    leaver: await inApp('ravi', { status: 'left' }),
    admin: (await backend.admin(domain)).accessToken,
    otherAdmin: (await backend.admin(await backend.company())).accessToken,
    curator: (await backend.staff('curator')).accessToken,
    operator: (await backend.staff('operator')).accessToken,
    token: OPERATOR_TOKEN,
  };
}

function refusalFor(caller, allowed) {
  if (caller === 'nobody' || APP.includes(caller) !== APP.includes(allowed[0]))
    return 'unauthorized';
  if (caller === 'adminInApp' && allowed !== SHOPPERS) return 'forbidden';
  return { leaver: 'left_company', adminInApp: 'read_only' }[caller] ?? 'forbidden';
}

test('every route lets in its own callers, and tells each other one why not', async () => {
  const kinds = ROUTES['POST /operator/imports/:kind'].params.shape.kind.options;
  const routes = Object.keys(ROUTES).flatMap(route =>
    route.endsWith(':kind') ? kinds.map(kind => route.replace(':kind', kind)) : route,
  );
  expect(ALLOWED.map(([route]) => route).sort()).toEqual(routes.sort());

  let tokens = await everyCaller();
  const [seen, expected] = [{}, {}];
  for (const [route, allowed] of ALLOWED) {
    const [method, path] = route.replace(/:\w+/, randomUUID()).split(' ');
    for (const [caller, token] of Object.entries(tokens)) {
      const { status, body } = await backend.call(method, path, { token });
      const key = `${route} by ${caller}`;
      seen[key] = status === 401 || status === 403 || status >= 500 ? body.error : 'let in';
      expected[key] = allowed.includes(caller) ? 'let in' : refusalFor(caller, allowed);
    }
    if (route.endsWith('sign-out')) tokens = await everyCaller();
  }
  expect(seen).toEqual(expected);
});

test('no admin makes anyone staff, or reaches another company', async () => {
  const theirs = await backend.newEmployee();
  const { id, email, company } = theirs.user;
  await backend.load('people', [{ email, name: 'Asha Rao', employee_id: 'E1' }]);
  const domain = await backend.company();
  const admin = await backend.admin(domain);
  const ours = { email: `new@${domain}`, name: 'New' };
  const before = await backend.dump();

  for (const [status, answer] of [
    [404, await admin.call('GET', `/admin/people?companyId=${company.id}`)],
    [404, await admin.call('GET', `/admin/adoption?companyId=${company.id}`)],
    [404, await admin.call('PATCH', `/admin/people/${id}`, { status: 'left' })],
    [422, await admin.call('POST', '/admin/people', { email, name: 'Taken' })],
    [422, await admin.call('POST', '/admin/people', { ...ours, managerEmail: email })],
    [422, await admin.call('POST', '/admin/people', { ...ours, role: 'operator' })],
    [422, await admin.send('people', [{ email, name: 'Taken' }])],
    [422, await admin.send('people', [{ ...ours, role: 'curator' }])],
    [403, await admin.send('staff', [{ ...ours, role: 'operator' }])],
  ]) {
    expect(answer.status, answer.body.message).toBe(status);
  }
  expect(await backend.dump()).toBe(before);

  // The same employee id at another company is another person.
  expect((await admin.send('people', [{ ...ours, employee_id: 'E1' }])).body.added).toBe(1);
  expect(await admin.all('/admin/people?q=asha')).toEqual([]);
  expect((await admin.all('/admin/imports')).map(entry => entry.actor)).toEqual([admin.user.email]);
});

test('only admins and staff open the console, for 12 hours or until they lose the role', async () => {
  const { user } = await backend.newEmployee();
  const start = await backend.call('POST', '/auth/start', {
    body: { email: user.email, console: true },
  });
  expect(start).toMatchObject(refusal(403, 'not_enrolled'));

  const [admin, curator, operator] = [
    await backend.admin(user.company.name),
    await backend.staff('curator'),
    await backend.staff('operator'),
  ];
  await backend.load('people', [{ email: admin.user.email, name: 'Meera', role: 'employee' }]);
  await backend.load('staff', [
    { email: curator.user.email, name: 'Sam', role: 'curator', status: 'left' },
  ]);
  const statuses = () =>
    Promise.all(
      [admin, curator, operator].map(async each => (await each.call('GET', '/admin/me')).status),
    );
  advanceClock(11.9 * 3_600_000);
  expect(await statuses()).toEqual([401, 401, 200]);
  advanceClock(0.2 * 3_600_000);
  expect(await statuses()).toEqual([401, 401, 401]);
});
