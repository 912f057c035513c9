import JsBarcode from 'jsbarcode';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inspector } from './audit';
import { openApp, PHONES, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();
const [, LISTED, NAMED] = await demo.printed(/try the barcode (\d+), or (\d+)/);

const PEOPLE = {
  english: 'vikram',
  dark: 'farah',
  'french-narrow': 'pooja',
  'canadian-large-text': 'nandini',
};

/** An EAN-13 on a grey box, a little askew and out of focus. */
function photoOf(code) {
  const drawn = {};
  JsBarcode(drawn, code, { format: 'EAN13', flat: true });
  const bars = [...drawn.encodings[0].data].map((bit, at) =>
    bit === '1' ? `<rect x="${130 + at * 4}" y="140" width="4" height="200"/>` : '',
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><rect width="640" height="480" fill="#ccc"/><g transform="rotate(4 320 240)">${bars.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).blur(0.8).jpeg().toBuffer();
}

test.each(Object.keys(PHONES))('price compare, with every screen audited: %s', async name => {
  const { page, errors, button, text } = await openApp(
    demo,
    `${PEOPLE[name]}@acme.example`,
    PHONES[name],
  );
  const { look, faults } = inspector(page, `prices/${name}`);
  await button('prices.title').click();
  await page.getByText('Kestrel X (256 GB)').waitFor();
  await look('browse');
  await page.getByRole('searchbox').last().fill('kestrel x 128gb');
  await page.getByText('Kestrel X (256 GB)').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: /^Kestrel X \(128 GB\)/ }).click();
  await text('prices.giftCard').waitFor();
  await text('prices.bestAfterCashback').waitFor();
  await look('product');
  await button('common.back').last().click();
  await button('scan.title').click();
  await text('scan.otherWays').waitFor();
  await button('scan.lookUp').click();
  await look('no-camera');
  await page.getByRole('textbox').fill('4006381333931');
  await page.getByRole('textbox').press('Enter');
  await text('scan.unknown').waitFor();
  await look('unknown');
  expect([errors, faults]).toEqual([[], []]);
});

test('the camera reads a barcode, and its quote opens the shop with cashback', async () => {
  const film = join(mkdtempSync(join(tmpdir(), 'perks-camera-')), 'box.mjpeg');
  writeFileSync(film, await photoOf(LISTED));
  const flags = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ];
  const { page, context, errors, button } = await openApp(demo, 'ravi@acme.example', { flags });
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await context.grantPermissions(['camera']);
  await button('prices.title').click();
  await button('scan.title').click();
  await page.getByRole('heading', { name: 'Kestrel X (128 GB)' }).waitFor();
  expect([...origins]).toEqual([new URL(demo.url).origin]);
  const [shop] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: /Best after cashback/ }).click(),
  ]);
  await shop.waitForURL(/click=\w+&to=.*item%3D0/);
  expect(errors).toEqual([]);
});

test("a picture's barcode is named by the stand-in for UPCitemdb, and searched", async () => {
  const { page, errors, button } = await openApp(demo, 'arjun@acme.example');
  await button('prices.title').click();
  await button('scan.title').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button('scan.picture').click(),
  ]);
  await chooser.setFiles({ name: 'box.jpg', mimeType: 'image/jpeg', buffer: await photoOf(NAMED) });
  await expect
    .poll(() => page.getByRole('searchbox').evaluateAll(all => all.at(-1)?.value), {
      timeout: 15_000,
    })
    .toBe('Granite Portable SSD 1TB');
  await page.getByRole('button', { name: /^Granite portable SSD 1 TB.*3 shops/ }).waitFor();
  expect(errors).toEqual([]);
});

test("a curator sees a feed's failure, and has it fetched again", async () => {
  const { page, visit, press, field, row, look, errors } = await openConsole(
    demo,
    'curator@perks.example',
  );
  await visit('page.merchants');
  await press('common.edit', row('Copper Pot'));
  await field('merchant.feed').fill(new URL('/shop', demo.url).href);
  await press('common.save');
  await visit('page.feeds');
  await press('feed.fetch', row('Voltaire'));
  await row('Copper Pot').getByText('it is a web page').waitFor();
  await row('Voltaire').getByText('Up to date').waitFor();
  await look('feeds-failed');
  expect([errors, await page.getByRole('row').count()]).toEqual([[], 5]);
});
