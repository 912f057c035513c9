import { expect, test } from 'vitest';
import { DAY_MS, daysFromToday } from '../contract/calendar';
import { OPERATOR_TOKEN } from '../testing/storage';
import { keepHouse } from './housekeeping';
import { recount } from './recount';
import { advanceClock, startBackend } from './testing/backend';

const backend = await startBackend();
const operator = backend.actingAs({ accessToken: OPERATOR_TOKEN });

/** Each company's figures, added up from its people and their entries. */
const addedUp = () =>
  backend.query(`
    select companies.id, json_build_object(
        'balance', coalesce(sum(greatest(net, 0)), 0) / 10.0,
        'pending', coalesce(sum(pending), 0) / 10.0,
        'owed', coalesce(sum(greatest(-net, 0)), 0) / 10.0) as outstanding,
      json_build_object(
        'people', count(*) filter (where status = 'active'),
        'joined', count(joined_on) filter (where status = 'active'),
        'active', count(*) filter (where status = 'active' and last_active_on > '${daysFromToday(-30)}')) as adoption
    from companies left join users on company_id = companies.id, lateral (
      select sum(points) filter (where status = 'confirmed') as net, sum(points) filter (where status = 'pending') as pending
      from ledger_entries where wallet_id = users.wallet_id) wallet
    group by 1 order by min(name_key)`);

async function expectTrueTotals(after) {
  const all = await addedUp();
  const shown = [];
  for (const { id, outstanding } of await operator.all('/admin/companies')) {
    const { people, joined, active } = await operator.get(`/admin/adoption?companyId=${id}`);
    shown.push({ id, outstanding, adoption: { people, joined, active } });
  }
  expect(shown, after).toEqual(all);
  for (const [total, rupees] of Object.entries(await operator.get('/admin/outstanding')))
    expect(rupees).toBeCloseTo(all.reduce((sum, { outstanding }) => sum + outstanding[total], 0));
}

test('the totals are true after each kind of change, whenever they are counted again', async () => {
  const [first, second] = [await backend.company(), await backend.company()];
  const [{ brand }] = await backend.cards(10, { denomination: 100 });
  const shop = await backend.merchant({ cashback_rate_pct: 10 });

  for (const [name, countEvery] of Object.entries({ asha: 20, ravi: 1, mira: 2 })) {
    const [domain, other] = [`${name}.example`, `${name}-too.example`];
    const email = `${name}@${domain}`;
    const giveDomain = (to, from) =>
      backend.load('companies', [
        { name: from, email_domains: from },
        { name: to, email_domains: `${to};${domain};${other}` },
      ]);
    const adjust = points =>
      operator.do('POST', '/admin/adjustments', { email, points, reason: 'Put right' });
    let person, order;
    const signIn = async () => (person = await backend.signIn(email));
    const steps = {
      enrolled: () => giveDomain(first, second),
      listed: () =>
        backend.load(
          'people',
          [email, `${name}@${other}`].map(email => ({ email, name })),
        ),
      joined: signIn,
      async ordered() {
        const click_ref = await person.click(shop);
        order = { order_id: name, click_ref, amount: 1200 + countEvery };
        await backend.load('orders', [{ ...order, status: 'pending' }]);
      },
      confirmed: () => backend.load('orders', [{ ...order, status: 'confirmed' }]),
      redeemed: async () =>
        expect((await person.redeem((await person.product(brand)).id, 100)).body.code).toBeTruthy(),
      owing: () => adjust(-1000),
      paidOff: () => person.earn(1500),
      moved: async () => (await giveDomain(second, first), advanceClock(DAY_MS), signIn()),
      left: () => backend.load('people', [{ email: `${name}@${other}`, name, status: 'left' }]),
      away: () => advanceClock(31 * DAY_MS),
      back: async () => (await signIn()).get('/me'),
      async erased() {
        if (name === 'asha') return;
        await person.do('POST', '/me/deletion-request');
        advanceClock(15 * DAY_MS);
        await keepHouse(backend.database);
      },
    };
    for (const [at, [step, run]] of Object.entries(steps).entries()) {
      await run();
      await expectTrueTotals(`${name} ${step}`);
      if (at % countEvery > 0) continue;
      await Promise.all([recount(backend.database), recount(backend.database)]);
      await expectTrueTotals(`${name} ${step}, counted again`);
    }
  }
});

test('counting again leaves nothing to add up, however much has changed', async () => {
  const domain = await backend.company();
  const rows = Array.from({ length: 2100 }, (_, n) => ({ email: `p${n}@${domain}`, name: 'P' }));
  await backend.load('people', rows);
  await backend.query(`insert into ledger_entries (wallet_id, type, status, points, reason)
    select wallet_id, 'award', 'confirmed', 5, 'Diwali' from users where email like '%@${domain}'`);
  await recount(backend.database);
  await expectTrueTotals();
  expect(await backend.query('select from changed_wallets')).toEqual([]);
  expect(
    await backend.query(`select people from headcounts join company_domains using (company_id)
      where domain = '${domain}'`),
  ).toEqual([{ people: 2100 }]);
});
