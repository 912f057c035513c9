import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysFromToday } from '../../contract/calendar';
import { addEntries, reverseEntry } from '../ledger/entries';
import { startBackend } from '../testing/backend';
import { operation } from '../testing/ledgerOperations';

const backend = await startBackend();
const STOCK = 2;
const RATES = [230, 1000];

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

  /** A final order's last word is `now`, and its waiting correction `wanted`. Returns whether the report counts as applied. */
  function contradict(order, status, paise, reported, isUnclear) {
    const now = order.now ?? order;
    const [shown, earned] = [
      status === 'rejected' && reported === 0 ? now.paise : paise,
      now.status === 'rejected' ? 0 : now.paise,
    ];
    if (!isUnclear && now.status === status && now.paise === shown) return delete order.wanted;
    const isReturn =
      reported < 0 || (status === 'rejected' && reported > 0 && reported < now.paise);
    const left = Math.max(
      0,
      isReturn ? order.firstPaise - Math.abs(reported) : status === 'rejected' ? 0 : reported,
    );
    if (
      left === earned ||
      (left > earned && (isReturn || status === 'pending')) ||
      order.wanted === left
    )
      return false;
    order.wanted = left;
    return true;
  }

  /** Whether the report was accepted for this order. */
  function applyOrder(id, lines) {
    const kept = lines.filter(each => each.status !== 'rejected');
    const before = orders.get(id);
    let paise = total(kept.length ? kept : lines);
    let status = kept.some(each => each.status === 'pending') ? 'pending' : 'confirmed';
    if (kept.length === 0) [status, paise] = ['rejected', paise || (before?.paise ?? 0)];
    const isUnclear = lines.some(each => each.status === 'rejected' && each.paise < 0);
    if (before && before.status !== 'pending')
      return contradict(before, status, paise, total(kept.length ? kept : lines), isUnclear);
    if (paise < 0 || isUnclear) return false;
    if (status === 'rejected' && paise < before?.paise) return false;
    orders.set(id, { ...lines[0], status, paise, firstPaise: paise, paid: 0 });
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
    claim(click, id, paise, isApproved) {
      if (orders.has(id)) return 'already_tracked';
      if (isApproved)
        orders.set(id, { ...click, status: 'confirmed', paise, firstPaise: paise, paid: 0 });
      return 'open';
    },
    waiting: () =>
      [...orders].flatMap(([id, { wanted }]) => (wanted === undefined ? [] : id)).sort(),
    correct(id, entryId) {
      const order = orders.get(id);
      const pointsOf = paise => Math.floor((paise * order.rate) / 100_000);
      const own = order.status === 'confirmed' ? pointsOf(order.paise) : 0;
      const change = pointsOf(order.wanted) - own - order.paid;
      others[order.who] += change;
      reversed.set(entryId, Math.min(own, (reversed.get(entryId) ?? 0) + Math.max(0, -change)));
      order.paid += change;
      order.now =
        order.wanted > 0
          ? { status: 'confirmed', paise: order.wanted }
          : { status: 'rejected', paise: (order.now ?? order).paise };
      delete order.wanted;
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

test('random clicks, reports, claims, redemptions and corrections agree with a simple model', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 60, maxLength: 80 }),
    async steps => {
      const people = await Promise.all([backend.newEmployee(), backend.newEmployee()]);
      const shops = await Promise.all(
        RATES.map(rate =>
          backend.merchant({ cashback_rate_pct: rate / 100, return_window_days: 0 }),
        ),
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
        } else if (step.do === 'claim' && clicks.length) {
          const click = clicks[step.click % clicks.length];
          const orderId = `${click.who}-${click.shop}-${step.order}`;
          await backend.query(
            `update clicks set created_at = now() - interval '4 days' where ref = '${click.ref}'`,
          );
          const claim = {
            clickRef: click.ref,
            orderId,
            amount: step.paise / 100,
            orderedOn: daysFromToday(-1),
          };
          const { body } = await people[click.who].call('POST', '/cashback-claims', claim);
          expect(body.error ?? body.status).toBe(
            model.claim(click, orderId, step.paise, step.isApproved),
          );
          if (body.id)
            await backend.asOperator(
              'POST',
              `/admin/claims/${body.id}/${step.isApproved ? 'approve' : 'reject'}`,
              { reason: 'Why' },
            );
          seen.add(`claim ${body.error ?? step.isApproved}`);
        } else if (step.do === 'correct') {
          const { items } = (await backend.asOperator('GET', '/admin/corrections?limit=200')).body;
          const waiting = items.filter(({ merchant }) => shops.includes(merchant));
          expect(waiting.map(({ orderId }) => orderId).sort()).toEqual(model.waiting());
          const correction = waiting[step.which % waiting.length];
          if (!correction) continue;
          const entries = await people[correction.orderId[0]].all('/points/ledger');
          model.correct(
            correction.orderId,
            entries.find(({ type, orderId }) => type === 'earn' && orderId === correction.orderId)
              .id,
          );
          await backend.asOperator('POST', `/admin/corrections/${correction.id}/accept`);
          seen.add(`corrected ${Math.sign(correction.points) < 0 ? 'down' : 'up'}`);
        } else if (step.do === 'resend' && reports.length) {
          await send(reports[step.report % reports.length]);
        } else if (step.do === 'redeem') {
          const { body } = await people[who].redeem(product.id, 100, `key-${step.key}`);
          expect(body.status ?? body.error).toBe(model.redeem(who, step.key));
          seen.add(body.status ?? body.error);
        } else if (step.do === 'adjustment') {
          await backend.asOperator('POST', '/admin/adjustments', {
            email: people[who].user.email,
            points: step.points,
            reason: 'Why',
          });
          model.add(who, step.points);
        } else if (step.do === 'award') {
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
    ...['already_tracked', false, true].map(outcome => `claim ${outcome}`),
    'corrected down',
    'corrected up',
    'issued',
    'not_enough_points',
    'out_of_stock',
    'owed',
    ...['adjustment', 'award', 'earn', 'redeem'].map(type => `reversed ${type}`),
  ]);
});
