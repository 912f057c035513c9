import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../contract/calendar';
import { thumbnailOf } from '../../contract/photos.rules';
import { DOT } from '../../testing/client';
import { noisyPicture, plainPicture } from '../../testing/pictures';
import { keepHouse } from '../housekeeping';
import { readPicture } from '../pictures';
import { advanceClock, refusal, startBackend } from '../testing/backend';

const backend = await startBackend();

const get = url => fetch(backend.context.publicUrl() + url);
const bytesAt = async url => Buffer.from(await (await get(url)).arrayBuffer());
const small = await plainPicture().jpeg().toBuffer();

async function stored(file) {
  const { body } = await (await backend.newEmployee()).upload(file);
  return bytesAt(body.url);
}

test('a 400×300 photo with orientation 6 and GPS comes back 300×400, with no metadata', async () => {
  const exif = {
    IFD0: { Make: 'Phonemaker' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' },
  };
  const file = await plainPicture(400, 300)
    .withExif(exif)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(file).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const jpeg = await stored(file);
  const { width, height, orientation, exif: kept, xmp } = await sharp(jpeg).metadata();
  expect([width, height, orientation, kept, xmp]).toEqual([
    300,
    400,
    undefined,
    undefined,
    undefined,
  ]);
  expect(jpeg.includes('Phonemaker')).toBe(false);
});

test('a large photo is cut to 1600 px, noise to 500 KB, and what is transparent is white', async () => {
  const asha = await backend.newEmployee();
  const { body } = await asha.upload(await plainPicture(4000, 2000).webp().toBuffer());
  const sizes = [body.url, thumbnailOf(body.url)].map(
    async url => (await sharp(await bytesAt(url)).metadata()).width,
  );
  expect(await Promise.all(sizes)).toEqual([1600, 400]);
  expect(
    (await stored(await noisyPicture(1600, 1600).png().toBuffer())).length,
  ).toBeLessThanOrEqual(500_000);
  const clear = await stored(await plainPicture(8, 8, '#00000000').png().toBuffer());
  expect((await sharp(clear).stats()).channels[0].min).toBeGreaterThan(250);
});

test.each([
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /not a JPEG, PNG or WebP/,
  ],
  ['nothing', () => Buffer.alloc(0), /not a JPEG, PNG or WebP/],
  [
    'a cut-off JPEG',
    async () => (await noisyPicture(300, 300).jpeg().toBuffer()).subarray(0, 9000),
    /cut short/,
  ],
  [
    'a 144-megapixel PNG',
    () => plainPicture(12_000, 12_000).png({ compressionLevel: 1 }).toBuffer(),
    /over 64 megapixels/,
  ],
  ['16 MB', () => Buffer.alloc(16 * 2 ** 20), /larger than 15 MB/],
])('%s is refused with its cause', async (_, file, cause) => {
  const asha = await backend.newEmployee();
  // Fastify answers a body that is too large before it has all come, which a socket may show as a reset.
  const { json } = await backend.app.inject({
    method: 'POST',
    url: '/photos',
    headers: { authorization: `Bearer ${asha.accessToken}`, 'content-type': 'image/png' },
    payload: await file(),
  });
  expect(json().message).toMatch(cause);
});

test("a colleague's photo, and one that is already used, are refused", async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  const [{ body: photo }, { body: again }] = [
    await asha.upload(small, 'key'),
    await asha.upload(small, 'key'),
  ];
  expect(again).toEqual(photo);
  const attach = person => person.call('POST', '/posts', { text: 'Look', photoId: photo.id });
  const refused = { status: 422, body: { fields: { photoId: 'Not an unused upload of yours' } } };
  expect([await attach(ravi), await attach(asha), await attach(asha)]).toMatchObject([
    refused,
    { status: 201 },
    refused,
  ]);
});

test('an address needs its signature, and ends with its post or within two days', async () => {
  const asha = await backend.newEmployee();
  const post = async () => asha.post('Look', { photoId: (await asha.upload(small)).body.id });
  const [deleted, kept] = [await post(), await post()];
  expect(kept.photoRatio).toBeCloseTo(4 / 3);
  await asha.do('DELETE', `/posts/${deleted.id}`);
  const wrong = [
    deleted.photoUrl,
    kept.photoUrl.split('?')[0],
    kept.photoUrl.replace(/until=\d/, 'until=9'),
  ];
  for (const url of wrong)
    expect(await backend.call('GET', url)).toMatchObject(refusal(404, 'not_found'));

  advanceClock(DAY_MS - 60_000);
  expect((await get(kept.photoUrl)).status).toBe(200);
  advanceClock(DAY_MS + 60_000);
  expect((await get(kept.photoUrl)).status).toBe(404);
  const [fresh] = await (await backend.signIn(asha.user.email)).all('/posts');
  expect((await get(fresh.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('an upload that nothing uses is cleared away after a day', async () => {
  const asha = await backend.newEmployee();
  const [{ body: used }] = [await asha.upload(small), await asha.upload(small)];
  await asha.post('Look', { photoId: used.id });
  const counts = [];
  for (const hours of [23, 2]) {
    advanceClock(hours * HOUR_MS);
    await keepHouse(backend.database);
    counts.push(
      (await backend.query(`select from photos where owner_id = '${asha.user.id}'`)).length,
    );
  }
  expect(counts).toEqual([2, 1]);
});

test('pictures that arrive together are all read', async () => {
  const reads = [];
  for (let n = 0; n < 1000; n++) {
    reads.push(readPicture(DOT, 10, 'body').then(({ width }) => width, String));
    await setImmediate();
  }
  expect(new Set(await Promise.all(reads))).toEqual(new Set([1]));
});
