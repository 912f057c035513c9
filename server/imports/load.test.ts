import { expect, test } from 'vitest';
import { startBackend } from '../testing/backend';
import { deployment } from '../testing/processes';

const backend = await startBackend();
const HEADER = 'order_id,click_ref,amount,status';

test('20 MB of stray quotes or of carriage returns is refused within a 384 MB heap', async () => {
  const server = await (await deployment()).launch({ NODE_OPTIONS: '--max-old-space-size=384' });
  for (const [filler, cause] of [
    ['"', /quoted value is not closed/],
    ['"a', /quoted value is not closed/],
    ['\r', /200,000 rows/],
  ]) {
    for (const header of ['', `${HEADER}\n`]) {
      const file = Buffer.concat([Buffer.from(header), Buffer.alloc(20_000_000, filler)]);
      const { status, body } = await server.send('orders', file);
      expect([status, body.message]).toEqual([422, expect.stringMatching(cause)]);
    }
  }
});

test('lines are counted right across the slices that a file is read in', async () => {
  const rows = Array.from({ length: 30_000 }, (_, i) => `"o\r\n${i}",,1,pending\r\n`).join('');
  const { skipped } = await backend.load('orders', `${HEADER}\r\n${rows}`);
  expect(skipped.map(({ line }) => line)).toEqual(
    Array.from({ length: 30_000 }, (_, i) => 2 + 2 * i),
  );
});

test('the dry run of a 200,000-line report writes nothing, and redemptions go on during it', async () => {
  const asha = await backend.newEmployee();
  await asha.earn(100);
  const [{ brand }] = await backend.cards(10, { denomination: 1 });
  const { id } = await asha.product(brand);
  const ref = await asha.click(await backend.merchant());
  const report = `${HEADER}\n${Array.from({ length: 200_000 }, (_, i) => `${i},${ref},20,confirmed`).join('\n')}`;
  const written = () =>
    backend.query(
      "select pg_total_relation_size('ledger_entries')::int as bytes, last_value::int from ledger_entries_id_seq",
    );
  const [before] = await written();

  let outcome;
  const dryRun = backend.load('orders', report, '?dryRun=true').then(answer => (outcome = answer));
  let reads = 0;
  for (; !outcome; reads++) {
    await asha.get('/points');
    if (reads % 5 === 0 && reads < 50) expect((await asha.redeem(id, 1)).status).toBe(201);
  }
  await dryRun;
  // The file is read in about a hundred slices, and weighed in a hundred batches.
  expect([outcome.added, reads > 50]).toEqual([200_000, true]);
  expect(await written()).toEqual([{ bytes: before.bytes, last_value: before.last_value + 10 }]);
});
