import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../contract/calendar';
import { merchantRow, unique } from '../../testing/client';
import { delimited, rss, startShop } from '../../testing/shop';
import { keepHouse } from '../housekeeping';
import { advanceClock, startBackend } from '../testing/backend';
import { FEED_LIMITS } from './download';
import { fetchDueFeeds } from './feeds';

const backend = await startBackend(undefined, { allowLoopbackLinks: true });
// So that only these tests fetch, with their own limits.
await backend.context.jobs.stop();
const LIMITS = { ...FEED_LIMITS, bytes: 3e6, items: 2000, silenceMs: 1500, totalMs: 4000 };
const fetchDue = () => fetchDueFeeds(backend.context, LIMITS);

const item = (id, price = '1499.00 INR', title = `Café ${id}`) => ({
  id,
  title,
  link: `https://shop.example/${id}`,
  price,
});
const TWO = [item('a'), item('b')];
const many = count => Array.from({ length: count }, (_, n) => item(`n${n}`));

async function merchantWith(answer) {
  const shop = await startShop(answer);
  const name = await backend.merchant({ price_feed_url: shop.url });
  const feed = async () =>
    (await backend.asOperator('GET', `/admin/feeds?q=${name}`)).body.items[0];
  const { id } = await feed();
  onTestFinished(async () => {
    shop.close();
    await backend.query(`update merchants set retired = true where id = '${id}'`);
  });
  await fetchDue();
  return {
    shop,
    feed,
    async shown() {
      const products = await (await backend.newEmployee()).all('/prices?limit=200');
      return products
        .flatMap(({ title, quotes }) =>
          quotes.map(({ price, fetchedAt }) => ({ title, price, fetchedAt })),
        )
        .sort((a, b) => a.title.localeCompare(b.title));
    },
    async later(next, ms = 6 * HOUR_MS) {
      shop.answer = next;
      advanceClock(ms);
      await fetchDue();
    },
  };
}

const ATOM = `\n<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="http://base.google.com/ns/1.0">${TWO.map(
  ({
    id,
    title,
    link,
  }) => `<entry><g:id>${id}</g:id><id>urn:same</id><title><![CDATA[${title}]]></title><link rel="edit" href="https://x.example"/><link href="${link}"/>
    <g:shipping><g:price>40 INR</g:price></g:shipping><g:price>\n  ₹1,499\n</g:price></entry>`,
).join('')}</feed>`;

test.each([
  ['tabs', delimited(TWO)],
  [
    'commas, with a mark and spaced headers',
    `\ufeffID,Title,Link,Price,Sale Price\r\na,"Café a",https://shop.example/a,"₹1,999","1,499.00 INR"\r\nb,Café b,https://shop.example/b,1499\r\n`,
  ],
  ['pipes in Windows-1252', Buffer.from(delimited(TWO, '|'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${delimited(TWO)}`, 'utf16le')],
  ['RSS', rss(TWO)],
  ['Atom', ATOM],
  ['a .gz file', gzipSync(rss(TWO))],
  [
    'a redirect',
    (response, { url }) =>
      url === '/moved'
        ? response.end(rss(TWO))
        : response.writeHead(301, { location: '/moved' }).end(),
  ],
  [
    'a trickle',
    response =>
      [...Buffer.from(delimited(TWO))].forEach((byte, at, all) =>
        setTimeout(() => response[at + 1 < all.length ? 'write' : 'end'](Buffer.of(byte)), at),
      ),
  ],
])('a feed in %s', async (_, answer) => {
  const { shown, feed } = await merchantWith(answer);
  expect(await feed()).toMatchObject({ error: null, items: 2, quotes: 2, state: 'idle' });
  expect(await shown()).toMatchObject([
    { title: 'Café a', price: 1499 },
    { title: 'Café b', price: 1499 },
  ]);
});

test('inch marks stay in titles, and a bad item costs only itself', async () => {
  const rows = [
    'id\ttitle\tlink\tprice',
    'a\t"Slim" 55" TV\thttps://s.example\t9',
    'b\t"27"" screen"\thttps://s.example\t9',
    'c\tRadio\tjavascript:1\t9',
    'd\tFan\thttps://s.example\t9 USD',
  ];
  const { shown, feed } = await merchantWith(rows.join('\n'));
  expect((await shown()).map(({ title }) => title)).toEqual(['"Slim" 55" TV', '27" screen']);
  expect(await feed()).toMatchObject({
    items: 4,
    quotes: 2,
    remark: expect.stringContaining('item 3, link'),
  });
});

const CHEAP = [item('a', '5.00 INR'), item('b', '555.00 INR')];
const dropping = body => response => response.write(body, () => response.destroy());

test.each([
  ['is empty', '', 'empty'],
  ['has only its header', 'id\ttitle\tlink\tprice\n', 'no items'],
  ['has no item that can be read', delimited([item('a', 'call us')]), 'item 1, price'],
  ['is cut off by the network', dropping(`${delimited(CHEAP)}\n`), 'cut off'],
  ['is cut off in a row', delimited(CHEAP).slice(0, -20), 'cut off'],
  ['is cut off in its last price', delimited(CHEAP).slice(0, -8), 'cut off'],
  ['is cut off in its XML', rss(CHEAP).slice(0, -16), 'cut off'],
  ['is a cut .gz file', gzipSync(rss(CHEAP)).subarray(0, -8), 'cut off'],
  ['is an error page', '<!DOCTYPE html><html><body>Down</body></html>', 'web page'],
  ['is JSON', '{"error": "expired"}', 'no id column'],
  ['is a 503', response => response.writeHead(503).end(rss(CHEAP)), '503'],
  ['hangs', () => undefined, 'stopped answering'],
  ['hangs halfway', response => response.write(`${delimited(many(1900))}\n`), 'stopped answering'],
  [
    'never ends',
    response =>
      response.on(
        'close',
        clearInterval.bind(
          null,
          setInterval(() => response.write(' '), 50),
        ),
      ),
    'too long',
  ],
  [
    'declares entities',
    rss(CHEAP).replace('<rss', '<!DOCTYPE rss [<!ENTITY a "aa">]><rss'),
    'entities',
  ],
  ['is nested too deeply', '<a>'.repeat(1e5), 'nested'],
  ['has an endless item', `<rss><item><title>${'x'.repeat(2e6)}`, 'longer than'],
  ['has an endless row', `id,title,link,price\n"${'x'.repeat(2e6)}`, 'longer than'],
  [
    'unpacks too large',
    gzipSync(delimited(many(1000).map(each => ({ ...each, more: 'x'.repeat(4000) })))),
    'larger than 3 MB',
  ],
  ['has too many items', delimited(many(2001)), 'more than 2000'],
  [
    'redirects in a circle',
    response => response.writeHead(302, { location: '/feed' }).end(),
    'too often',
  ],
  // To this test's own server, by an address that the rule refuses.
  [
    'redirects to a private address',
    (response, { headers }) =>
      response.writeHead(302, { location: `https://${headers.host}/` }).end(),
    'after a redirect, the address is not a public one',
  ],
])('a feed that %s leaves the old quotes, with their true age', async (_, answer, error) => {
  const { shown, feed, later } = await merchantWith(rss(TWO));
  const before = await shown();
  await later(answer);
  expect(await feed()).toMatchObject({
    error: expect.stringContaining(error),
    items: 2,
    fetchedAt: before[0].fetchedAt,
  });
  expect(await shown()).toEqual(before);
});

test('it is fetched at 6 hours or on request, what has left it goes, and after 7 days of failure all of it', async () => {
  const { shop, shown, feed, later } = await merchantWith(rss(TWO));
  await later(rss([item('b', '999 INR'), item('c')]), 5.9 * HOUR_MS);
  expect(shop.fetches).toBe(1);
  await later(shop.answer, 0.1 * HOUR_MS);
  const fetchedAt = new Date().toISOString();
  expect(await shown()).toEqual([
    { title: 'Café b', price: 999, fetchedAt },
    { title: 'Café c', price: 1499, fetchedAt },
  ]);

  await backend.asOperator('POST', `/admin/feeds/${(await feed()).id}/fetch`);
  expect((await feed()).state).toBe('due');
  await later('', 0);
  await later('', 6.9 * DAY_MS);
  expect([shop.fetches, (await shown()).length]).toEqual([4, 2]);
  await later('', 0.2 * DAY_MS);
  expect(await shown()).toEqual([]);
  await keepHouse(backend.database);
  expect(
    await backend.query(`select from quotes where merchant_id = '${(await feed()).id}'`),
  ).toEqual([]);
  await later(rss(TWO), HOUR_MS);
  expect([(await feed()).error, (await shown()).length]).toEqual([null, 2]);
});

test('a feed that has lost most of its items is believed the second time', async () => {
  const { shown, feed, later } = await merchantWith(delimited(many(1200)));
  await later(`${delimited(many(30))}\n`);
  expect([(await feed()).error, (await shown()).length]).toEqual([
    expect.stringContaining('may be cut off'),
    1200,
  ]);
  await later(delimited(many(30)), HOUR_MS);
  expect(await shown()).toHaveLength(30);
});

test('an address that is not public is refused as it is saved', async () => {
  const { body } = await backend.send(
    'merchants',
    [merchantRow({ name: unique('Shop'), price_feed_url: 'https://localhost/feed' })],
    '?dryRun=true',
  );
  expect(body).toMatchObject({
    column: 'price_feed_url',
    message: expect.stringContaining('not a public one'),
  });
});
