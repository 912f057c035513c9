import { expect, test } from 'vitest';
import { inspector } from './audit';
import { openPhone, PHONES, startDemo } from './browser';

const demo = await startDemo();

test.each(Object.keys(PHONES))('the whole loop, with every screen audited: %s', async name => {
  const { page, context, errors, say, button, tab, text } = await openPhone(PHONES[name]);
  const { look, faults } = inspector(page, name);
  const row = start => page.getByRole('button', { name: start });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const back = () => button('common.back').click();
  const toastGone = () => page.getByTestId('toast').waitFor({ state: 'hidden' });
  async function inNewTab(open) {
    const [shop] = await Promise.all([context.waitForEvent('page'), open.click()]);
    await shop.waitForLoadState();
    return shop;
  }

  await page.goto(demo.url);
  await page.getByRole('textbox').waitFor();
  await look('email');
  await page.getByRole('textbox').fill('asha@elsewhere.example');
  await button('signIn.sendCode').click();
  await text('error.not_enrolled').waitFor();
  await look('not-enrolled');
  const email = `${name === 'english' ? 'asha' : name}@acme.example`;
  await page.getByRole('textbox').fill(email);
  await button('signIn.sendCode').click();
  await text('signIn.codeTitle').waitFor();
  await look('code');
  await page.getByLabel(/6.(digit|chiffres)/).fill(await demo.codeFor(email));

  await text('home.topBrands').waitFor();
  await look('home');
  await page.getByText('Laptops at the corporate price').first().click();
  await text('offer.terms').waitFor();
  await look('featured-offer');
  await button('common.back').click();
  await page.getByRole('searchbox').fill('zzz');
  await text('home.noMatch').waitFor();
  await look('no-match');
  await page.getByRole('searchbox').fill('in');
  await button('home.moreBrands').waitFor();
  await look('search');
  await page.getByRole('searchbox').fill('cafe filter');
  await row(/^Café Kaapi.*Single-estate/).click();
  await text('offer.terms').waitFor();
  await look('offer');
  const offerPage = await inNewTab(button('offer.getIt'));
  expect(offerPage.url()).toMatch(/\/shop\?brand=Caf.*&click=[a-z0-9]{20}&to=http/);
  await offerPage.close();
  expect(await clipboard()).toBe('CAFPERKS24');
  expect(await page.getByRole('status').textContent()).toBe(say('toast.codeCopied'));
  await toastGone();
  await back();

  await tab('Rewards').click();
  await text('rewards.empty').waitFor();
  await look('rewards-empty');
  await tab('Cashback').click();
  await row(/^Basket/).waitFor();
  await look('cashback');
  await row(/^Basket/).click();
  await text('cashback.stepCart').waitFor();
  await look('brand');
  const shop = await inNewTab(button('cashback.activate'));
  for (const [amount, decision] of [
    ['1299', 'Cancel order'],
    ['12000', 'Confirm order'],
    ['2000'],
  ]) {
    await shop.getByLabel('Order amount').fill(amount);
    await shop.getByRole('button', { name: 'Place order' }).click();
    if (decision) await shop.getByRole('button', { name: decision }).click();
    await shop
      .getByRole('heading', { name: new RegExp(`${amount}: ${decision ? '[cr]' : 'pending'}`) })
      .waitFor();
  }
  await shop.screenshot({ path: `screenshots/${name}/shop.png` });
  await shop.close();
  await back();

  await tab('Rewards').click();
  await page
    .getByRole('group', { name: new RegExp(`^${say('rewards.balance')}, 6\\D000.*1\\D000`) })
    .waitFor();
  await page
    .getByRole('button', { name: /^Basket/ })
    .nth(2)
    .waitFor();
  await look('rewards');
  await button('rewards.redeem').click();
  await row(/^Marquee/).waitFor();
  await look('catalog');
  await row(/^Café Kaapi/).click();
  await page.getByRole('radio', { name: /^₹?1\D000/ }).click();
  expect(await button('cards.notEnough').isDisabled()).toBe(true);
  await page.getByRole('radio', { name: /^₹?500/ }).click();
  await look('gift-card');
  await button('cards.redeem').click();
  await text('checkout.after').waitFor();
  await look('checkout');
  await page.route('**/giftcard-orders', route => route.abort());
  await button('checkout.confirm').dblclick();
  await button('checkout.checkAgain').waitFor();
  await look('open-order');
  await page.unroute('**/giftcard-orders');
  // The app also asks by itself, and may get there first.
  await button('checkout.checkAgain')
    .or(button('cards.code'))
    .evaluate(control => control.click());
  await button('cards.code').click();
  await expect.poll(clipboard).toMatch(/^DEMO-\d{4}-\d{4}-\d{4}$/);
  await toastGone();
  await look('my-cards');
  expect(await button('cards.code').count()).toBe(1);
  await back();

  await page
    .getByRole('group', { name: new RegExp(`^${say('rewards.balance')}, 1\\D000`) })
    .waitFor();
  await context.setOffline(true);
  await text('error.offline').waitFor();
  await look('offline');
  await context.setOffline(false);
  await page.route('**/points**', route => route.abort());
  await tab('More').click();
  await look('more');
  await tab('Rewards').click();
  await text('error.unreachable').waitFor();
  await look('unreachable');
  await page.unroute('**/points**');
  await tab('More').click();
  await button('inbox.title').click();
  await button('inbox.readAll').waitFor();
  await look('inbox');
  await back();
  await button('settings.title').click();
  await text('settings.emailAlerts').waitFor();
  await look('settings');
  await page.getByRole('switch', { name: say('notify.deal') }).press('Space');
  await page.getByRole('switch', { checked: false }).waitFor();
  await look('switches');
  expect(await page.getByRole('switch', { checked: false }).count()).toBe(1);
  await button('help.title').click();
  await button('help.write').waitFor();
  await look('help');
  await back();
  await button('more.delete').click();
  await text('deletion.lose').waitFor();
  await look('delete-account');
  await button('deletion.confirm').click();
  await text('deletion.scheduled').waitFor();
  await look('deleted');

  expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
  expect(errors).toEqual([]);
  expect(faults).toEqual([]);
});
