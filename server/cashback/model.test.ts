import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addEntries, reverseEntry } from '../ledger/entries';
import { startBackend } from '../testing/backend';

const backend = await startBackend();
const STOCK = 2;
const RATES = [230, 1000];

const index = fc.nat(1);
const line = fc.record({
  click: fc.nat(5),
  order: fc.nat(2),
  paise: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 400_000 }) },
    fc.constantFrom(0, -50_000),
  ),
  status: fc.constantFrom('pending', 'pending', 'confirmed', 'confirmed', 'rejected'),
});
const operation = fc.oneof(
  fc.record({ do: fc.constant('click'), who: index, shop: index }),
  fc.record({ do: fc.constant('report'), lines: fc.array(line, { minLength: 1, maxLength: 4 }) }),
  fc.record({ do: fc.constant('resend'), report: fc.nat(5) }),
  fc.record({ do: fc.constant('redeem'), who: index, key: fc.nat(4) }),
  fc.record({ do: fc.constant('award'), who: index, points: fc.integer({ min: 1, max: 900 }) }),
  fc.record({
    do: fc.constant('adjustment'),
    who: index,
    points: fc.integer({ min: -1500, max: 600 }).filter(Boolean),
  }),
  fc.record({
    do: fc.constant('reverse'),
    who: index,
    entry: fc.nat(9),
    points: fc.option(fc.integer({ min: 1, max: 1200 }), { nil: undefined }),
  }),
);

/** The rulings, written out as plainly as possible. */
function createModel() {
  const orders = new Map();
  const applied = new Set();
  const keys = [new Set(), new Set()];
  const total = lines => lines.reduce((sum, each) => sum + each.paise, 0);
  const sum = (who, status) =>
    [...orders.values()]
      .filter(order => order.who === who && order.status === status)
      .reduce((all, { paise, rate }) => all + Number((BigInt(paise) * BigInt(rate)) / 100_000n), 0);
  const others = [0, 0];
  const reversed = new Map();
  function points(who) {
    const net = sum(who, 'confirmed') - 1000 * keys[who].size + others[who];
    return { balance: Math.max(net, 0), pending: sum(who, 'pending'), owed: Math.max(-net, 0) };
  }

  /** Whether the report was accepted for this order. */
  function applyOrder(id, lines) {
    const kept = lines.filter(each => each.status !== 'rejected');
    const before = orders.get(id);
    let paise = total(kept.length ? kept : lines);
    let status = kept.some(each => each.status === 'pending') ? 'pending' : 'confirmed';
    if (kept.length === 0) [status, paise] = ['rejected', paise || (before?.paise ?? 0)];
    if (paise < 0 || lines.some(each => each.status === 'rejected' && each.paise < 0)) return false;
    if (before && before.status !== 'pending')
      return before.status === status && before.paise === paise;
    if (status === 'rejected' && paise < before?.paise) return false;
    orders.set(id, { ...lines[0], status, paise });
    return true;
  }

  return {
    points,
    report(lines) {
      const content = lines
        .map(each => [each.ref, each.id, each.paise, each.status])
        .sort()
        .join();
      if (applied.has(content)) return;
      for (const id of new Set(lines.map(each => each.id))) {
        if (
          applyOrder(
            id,
            lines.filter(each => each.id === id),
          )
        )
          applied.add(content);
      }
    },
    redeem(who, key) {
      if (keys[who].has(key)) return 'issued';
      if (points(who).balance < 1000) return 'not_enough_points';
      if (keys[0].size + keys[1].size === STOCK) return 'out_of_stock';
      keys[who].add(key);
      return 'issued';
    },
    add: (who, amount) => (others[who] += amount),
    reverse(who, entry, most = Infinity) {
      if (entry.status !== 'confirmed' || entry.type === 'reversal') return 0;
      const before = reversed.get(entry.id) ?? 0;
      const undone = Math.min(most, Math.abs(entry.points) - before);
      reversed.set(entry.id, before + undone);
      others[who] -= Math.sign(entry.points) * undone;
      return undone;
    },
    cards: who => keys[who].size,
  };
}

test('random clicks, reports, redemptions and corrections agree with a simple model', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 60, maxLength: 80 }),
    async steps => {
      const people = await Promise.all([backend.newEmployee(), backend.newEmployee()]);
      const shops = await Promise.all(
        RATES.map(rate => backend.merchant({ cashback_rate_pct: rate / 100 })),
      );
      const [{ brand }] = await backend.cards(STOCK, { denomination: 100 });
      const product = await people[0].product(brand);
      const model = createModel();
      const clicks = [];
      const reports = [];

      async function send(lines) {
        model.report(lines);
        const toRow = ({ id, ref, paise, status }) => ({
          order_id: id,
          click_ref: ref,
          amount: paise / 100,
          status,
        });
        await backend.load('orders', lines.map(toRow));
      }

      for (const step of steps) {
        const { who, shop } = step;
        if (step.do === 'click') {
          clicks.push({ who, shop, rate: RATES[shop], ref: await people[who].click(shops[shop]) });
        } else if (step.do === 'report' && clicks.length) {
          const lines = step.lines.map(each => {
            const click = clicks[each.click % clicks.length];
            return { ...each, ...click, id: `${click.who}-${click.shop}-${each.order}` };
          });
          reports.push(lines);
          await send(lines);
        } else if (step.do === 'resend' && reports.length) {
          await send(reports[step.report % reports.length]);
        } else if (step.do === 'redeem') {
          const { body } = await people[who].redeem(product.id, 100, `key-${step.key}`);
          expect(body.status ?? body.error).toBe(model.redeem(who, step.key));
          seen.add(body.status ?? body.error);
        } else if (step.do === 'award' || step.do === 'adjustment') {
          const [{ wallet_id: walletId }] = await backend.query(
            `select wallet_id from users where id = '${people[who].user.id}'`,
          );
          await addEntries(backend.database.db, [
            {
              walletId,
              type: step.do,
              points: step.points,
              reason: 'Why',
            },
          ]);
          model.add(who, step.points);
        } else if (step.do === 'reverse') {
          const entries = await people[who].all('/points/ledger');
          const entry = entries[step.entry % entries.length];
          if (!entry) continue;
          const undone = await backend.database.transaction(tx =>
            reverseEntry(tx, Number(entry.id), step),
          );
          expect(undone).toBe(model.reverse(who, entry, step.points));
          if (undone > 0) seen.add(`reversed ${entry.type}`);
        }

        for (const [i, person] of people.entries()) {
          const [points, confirmed] = await Promise.all([
            person.get('/points'),
            person.all('/points/ledger?status=confirmed'),
          ]);
          expect(points).toEqual(model.points(i));
          expect(points.balance - points.owed).toBe(
            confirmed.reduce((sum, entry) => sum + entry.points, 0),
          );
          expect(Math.min(points.balance, points.owed)).toBe(0);
          if (points.owed > 0) seen.add('owed');
        }
      }

      const cards = await Promise.all(people.map(person => person.all('/giftcard-orders')));
      expect(cards.map(own => own.length)).toEqual([model.cards(0), model.cards(1)]);
      expect(new Set(cards.flat().map(card => card.code)).size).toBe(cards.flat().length);
    },
  );

  await fc.assert(property, { seed: 20270105, numRuns: 12, endOnFailure: true });
  expect([...seen].sort()).toEqual([
    'issued',
    'not_enough_points',
    'out_of_stock',
    'owed',
    ...['adjustment', 'award', 'earn', 'redeem'].map(type => `reversed ${type}`),
  ]);
});
