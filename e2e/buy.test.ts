import fs from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { inspector } from './audit';
import { openApp, PHONES, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(wasm) } });

async function shopper(name, options) {
  const phone = await openApp(demo, `${name}@acme.example`, options);
  const { page, button, tab } = phone;
  await tab('Rewards').click();
  return {
    ...phone,
    inSheet: label => page.getByRole('dialog').getByRole('button', { name: label }).click(),
    async choose(brand, value) {
      await button('rewards.redeem').click();
      await page.getByRole('button', { name: new RegExp(`^${brand}`) }).click();
      await page.getByRole('radio', { name: value }).click();
    },
    /** What a scanner reads off the screen, and what the card says that it should. */
    async scan() {
      await button('cards.code').click();
      const code = await page.evaluate(() => navigator.clipboard.readText());
      await page.getByTestId('toast').waitFor({ state: 'hidden' });
      const picture = await page
        .getByRole('img', { name: phone.say('cards.barcode') })
        .screenshot();
      const [found] = await readBarcodes(picture);
      return { format: found?.format, isRight: found?.text === code };
    },
  };
}

test.each(Object.keys(PHONES))('acceptance check 7, with every screen audited: %s', async name => {
  const { page, errors, button, text, choose, inSheet, scan } = await shopper(name, PHONES[name]);
  const { look, faults } = inspector(page, `buy/${name}`);
  await choose('Café Kaapi', /^₹?1\D000/);
  await look('gift-card');
  await button('cards.buy').click();
  await text('pay.toPay').waitFor();
  await look('checkout');
  await button('pay.pay').click();
  await inSheet('Use a card that is declined');
  await text('cause.declined').waitFor();
  await look('declined');

  await button('common.retry').click();
  await button('pay.pay').click();
  await page.getByRole('dialog').waitFor();
  await page.screenshot({ path: `screenshots/buy/${name}/sheet.png` });
  await inSheet('Pay ₹900');
  await text('cards.saved').waitFor();
  await page.waitForTimeout(900);
  await look('issued');
  await button('cards.open').click();
  await text('cards.howToUse').waitFor();
  await look('card');
  expect(await scan()).toEqual({ format: 'QRCode', isRight: true });
  await button('cards.markUsed').click();
  await text('cards.usedOn').waitFor();
  await button('common.back').click();
  await page.getByRole('radio').last().click();
  await look('not-issued');
  expect([errors, faults]).toEqual([[], []]);
});

test('a sheet that hangs still ends in a card, which an operator voids and finance exports', async () => {
  const { page, errors, button, text, choose, inSheet, scan } = await shopper('till', {
    width: 320,
  });
  const { look, faults } = inspector(page, 'buy/hang');
  await choose('Basket', /^₹500/);
  await button('cards.buy').click();
  await button('pay.pay').click();
  await page.getByRole('dialog').waitFor();
  await page.reload();
  await text('order.pending').waitFor();
  await look('pending');
  await button('pay.pay').click();
  await inSheet('Pay, and let the sheet hang');
  await button('cards.open').click();
  expect(await scan()).toEqual({ format: 'Code128', isRight: true });
  await look('barcode');

  const desk = await openConsole(demo, 'operator@perks.example');
  await desk.visit('page.brands');
  await desk.press('common.edit', desk.row('Basket'));
  await desk.field('brand.discount').fill('5');
  await desk.look('brand-form');
  await desk.press('common.save');
  await desk.visit('page.orders');
  await desk.press('void.action', desk.row('till@acme.example'));
  await desk.field('field.reason').fill('The issuer reported it lost.');
  await desk.look('void');
  await desk.press('void.confirm');
  await desk.row('Voided').waitFor();
  await desk.look('orders');
  await desk.visit('page.payments');
  await expect
    .poll(() => desk.page.reload().then(() => desk.row('Basket').textContent()), {
      timeout: 20_000,
    })
    .toContain('Done');
  await desk.look('payments');
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.press('table.export'),
  ]);
  expect(fs.readFileSync(await download.path(), 'utf8')).toMatch(
    /\npay_\w+,[^,]+,Basket,480,480,Done,rfnd_\w+,order_/,
  );

  await page.reload();
  await text('pay.refundSent').waitFor();
  await look('voided');
  expect([errors, desk.errors, faults]).toEqual([[], [], []]);
});
