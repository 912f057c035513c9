import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../contract/calendar';
import { rss, startShop } from '../../testing/shop';
import { newStorage } from '../../testing/storage';
import { advanceClock, startBackend } from '../testing/backend';
import { fetchDueFeeds } from './feeds';

const storage = await newStorage();
const options = { allowLoopbackLinks: true };
const servers = [
  await startBackend(storage, options),
  await startBackend({ ...storage, remove: () => undefined }, options),
];

test('100 people search a stale feed on two servers: none waits, and it is fetched once', async () => {
  const feed = price => rss([{ id: 1, title: 'Kettle', link: 'https://shop.example/', price }]);
  const shop = await startShop(feed(900));
  await servers[0].merchant({ price_feed_url: shop.url });
  await fetchDueFeeds(servers[0].context);
  await vi.waitUntil(
    async () =>
      (await servers[0].query('select from feeds where fetched_at is not null')).length > 0,
  );

  const held = new Promise(resolve => (shop.answer = resolve));
  advanceClock(7 * HOUR_MS);
  const { accessToken } = await servers[0].newEmployee();
  const priceAt = async n =>
    (await servers[n % 2].actingAs({ accessToken }).get('/prices?q=kettle')).items[0].quotes[0]
      .price;
  const fetching = Promise.all(
    [...servers, ...servers].map(({ context }) => fetchDueFeeds(context)),
  );
  expect(new Set(await Promise.all(Array.from({ length: 100 }, (_, n) => priceAt(n))))).toEqual(
    new Set([900]),
  );
  (await held).end(feed(800));
  await fetching;
  await vi.waitUntil(async () => (await priceAt(1)) === 800);
  expect(shop.fetches).toBe(2);
  shop.close();
});
