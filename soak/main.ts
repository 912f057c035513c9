/** `npm run soak [kills]`: writes of every kind, to two servers that are killed again and again. */
import { setTimeout as sleep } from 'node:timers/promises';
import { audit, settle } from './audit';
import { pick } from './random';
import { startSite } from './site';
import { prepare, writesTo } from './writes';

const WRITERS = 8;
const kills = Number(process.argv[2] ?? 1000);
const startedAt = Date.now();

const site = await startSite();
try {
  const world = await prepare(site, 500 + 30 * kills);
  const writes = writesTo(site, world);
  const mix = [
    ...Object.values(writes),
    writes.redemption,
    writes.purchase,
    writes.purchase,
    writes.message,
  ];
  let isOver = false;
  async function write() {
    while (!isOver) {
      await pick(mix)(pick(world.people));
      await sleep(30);
    }
  }
  /** The limits are for people, and these twelve write for thousands. */
  async function liftLimits() {
    for (; !isOver; await sleep(2000)) await site.query('delete from rate_counters');
  }
  const killing = site.kill(kills).then(() => {
    isOver = true;
    site.breakOutside(false);
  });
  await Promise.all([killing, liftLimits(), ...Array.from({ length: WRITERS }, write)]).finally(
    () => {
      // So that a failure stops the killing too.
      if (!isOver) [isOver, site.counts.kills] = [true, kills];
    },
  );
  await settle(site, kills >= 100);
  console.table({
    ...site.counts,
    ...(await audit(site, world)),
    seconds: Math.round((Date.now() - startedAt) / 1000),
  });
  console.log('Everything that was acknowledged is there exactly once.');
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  await sleep(process.exitCode ? 5000 : 0);
  await site.close();
  process.exit();
}
