import { expect, test } from 'vitest';
import { audit } from './audit';
import { openPhone, startDemo } from './browser';

const demo = await startDemo();

async function signedInPhone(email, options) {
  const phone = await openPhone(options);
  await phone.page.goto(demo.url);
  await phone.signIn(demo, email);
  await phone.text('home.topBrands').waitFor();
  return phone;
}

test('the JavaScript that Home waits for is at most 400 KB gzipped', async () => {
  const scripts = (await (await fetch(demo.url)).text()).match(/assets\/[\w-]+\.js/g);
  let bytes = 0;
  for (const script of scripts) {
    const { headers } = await fetch(demo.url + script, { method: 'HEAD' });
    expect(headers.get('content-encoding')).toBe('gzip');
    bytes += Number(headers.get('content-length'));
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(400_000);
});

test('a reload shows Home before any reply, and another tab knows nothing of the user', async () => {
  const { page, context } = await signedInPhone('reload@acme.example');
  await page.waitForFunction(() =>
    ['offers(', 'points('].every(name => Object.keys(sessionStorage).join().includes(name)),
  );
  await page.route(
    url => !url.pathname.startsWith('/app'),
    () => undefined,
  );
  await page.reload();
  await page.getByText('Weekly groceries above ₹1,999').waitFor();

  const other = await context.newPage();
  await other.goto(demo.url);
  await other.getByLabel('Work email').waitFor();
  expect(await other.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);
});

test("an offer's address survives sign-in, and the next person starts at Home", async () => {
  const first = await signedInPhone('sharer@acme.example');
  await first.page.getByText('Weekly groceries above ₹1,999').click();
  await first.page.waitForURL('**/app/offers/*');

  const { page, signIn, button, tab, text } = await openPhone();
  await page.goto(first.page.url());
  await signIn(demo, 'friend@globex.example');
  await page.getByRole('heading', { name: '₹300 off' }).waitFor();
  await button('common.back').click();
  await tab('More').click();
  await button('settings.title').click();
  await button('more.signOut').click();
  await signIn(demo, 'next@globex.example');
  await text('home.latest').waitFor();

  await page.goto(`${demo.url}offers/nothing`);
  await text('error.goneTitle').waitFor();
  expect(await audit(page)).toEqual([]);
});

test('the carousel turns by button and by drag, and a drag opens no brand', async () => {
  const { page, button } = await signedInPhone('carousel@acme.example');
  const shown = () => page.getByRole('button', { name: /Up to/ }).first();
  const name = () => shown().ariaSnapshot();
  const soon = read => expect.poll(read, { timeout: 15_000 });
  // Only the carousel, once it has been fetched, draws the pages that are out of view.
  await soon(() => page.getByText(/^Up to/).count()).toBeGreaterThan(4);
  const first = await name();
  const isInPlace = async () => Math.abs((await shown().boundingBox()).x - 16) < 1;
  await button('home.nextBrands').click();
  await soon(name).not.toBe(first);
  await soon(isInPlace).toBe(true);
  await page.waitForTimeout(1000);

  const { x, y } = await shown().boundingBox();
  // The carousel goes by a drag's speed, which a busy machine may deliver as none.
  async function dragBack() {
    await page.mouse.move(x + 30, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 330, y + 30, { steps: 15 });
    await page.mouse.up();
    await page.waitForTimeout(1500);
    return button('home.previousBrands').isDisabled();
  }
  await expect.poll(dragBack, { timeout: 40_000 }).toBe(true);
  await soon(name).toBe(first);
  expect(page.url()).not.toContain('brands');
  await shown().click();
  await page.waitForURL('**/app/brands/*');
});

test("the carousel's buttons work though its own script never comes", async () => {
  const { page, button, signIn, text } = await openPhone();
  let refused = 0;
  await page.route('**/swipedPages-*.js', route => (refused++, route.abort()));
  await page.goto(demo.url);
  await signIn(demo, 'no-carousel@acme.example');
  await text('home.topBrands').waitFor();
  await expect.poll(() => refused, { timeout: 15_000 }).toBe(1);
  const shown = () => page.getByRole('button', { name: /Up to/ }).first().ariaSnapshot();
  const first = await shown();
  await button('home.nextBrands').click();
  await expect.poll(shown, { timeout: 15_000 }).not.toBe(first);
});

test("at 390 by 844, Home shows the company's logo, a featured picture and the first of the latest offers", async () => {
  const { page } = await signedInPhone('first-screen@acme.example');
  for (const name of ['Acme%20Technologies', 'laptop'])
    await page.locator(`img[src$="name=${name}"]`).first().waitFor({ state: 'attached' });
  const { y, height } = await page.getByText('Weekly groceries').boundingBox();
  expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});

test('in the room that a keyboard leaves, a field brings its button into view', async () => {
  const { page, button } = await openPhone({ width: 320, height: 260 });
  await page.goto(demo.url);
  await page.getByRole('textbox').evaluate(field => field.scrollIntoView({ block: 'nearest' }));
  for (const control of [page.getByRole('textbox'), button('signIn.sendCode')]) {
    const { y, height } = await control.boundingBox();
    expect([y >= 0, y + height <= 260]).toEqual([true, true]);
  }
});

/** Two touches on one spot, whatever lies there by the second. */
async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  for (const pause of [250, 900]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(pause);
  }
}

test('a double tap spends no points at 150% text, deletes no account at 430×932, and makes one click', async () => {
  const { page, context, button, tab, text } = await signedInPhone('thumb@acme.example', {
    width: 430,
    height: 932,
    textScale: 1.5,
  });
  const posts = [];
  page.on(
    'request',
    request => request.method() === 'POST' && posts.push(new URL(request.url()).pathname),
  );
  await tab('Cashback').click();
  await page.getByRole('button', { name: /^Basket/ }).click();
  const [shop] = await Promise.all([
    context.waitForEvent('page'),
    doubleTap(page, button('cashback.activate')),
  ]);
  await shop.getByRole('button', { name: 'Place order' }).click();
  await shop.getByRole('button', { name: 'Confirm order' }).click();
  await shop.getByRole('heading', { name: /confirmed/ }).waitFor();
  await shop.close();

  await page.goto(`${demo.url}gift-cards`);
  await page.getByRole('button', { name: /^Basket/ }).click();
  await doubleTap(page, button('cards.redeem'));
  await text('checkout.after').waitFor();
  expect(posts).toEqual(['/cashback-clicks']);

  const other = await signedInPhone('thumb@globex.example', { width: 430, height: 932 });
  await other.tab('More').click();
  await other.button('settings.title').click();
  await doubleTap(other.page, other.button('more.delete'));
  await other.text('deletion.lose').waitFor();
});

test('after a session expires, a colleague starts at Home, and a reload keeps them on the Code screen', async () => {
  const { page, button, tab, text } = await signedInPhone('expired@acme.example');
  await tab('Rewards').click();
  await button('cards.mine').click();
  const { revokeToken } = await page.evaluate(() => JSON.parse(sessionStorage['perks.v1.tokens']));
  await page.request.post(new URL('/auth/revoke', demo.url).href, { data: { token: revokeToken } });
  await page.reload();
  await page.getByRole('textbox').fill('colleague@acme.example');
  await button('signIn.sendCode').click();
  await text('signIn.codeTitle').waitFor();
  await page.reload();
  await page.getByLabel(/6.(digit|chiffres)/).fill(await demo.codeFor('colleague@acme.example'));
  await text('home.latest').waitFor();
  expect(page.url()).toMatch(/\/app\/?$/);
});

test('a scrolled list keeps its place, and a page that fails says so in view', async () => {
  const { page, button, text } = await signedInPhone('scroller@acme.example');
  const isInView = control =>
    control.boundingBox().then(({ y, height }) => y >= 0 && y + height <= 844 - 60);
  const scroll = async () => {
    await page.mouse.move(195, 600);
    await page.mouse.wheel(0, 600);
  };
  await page.route('**/offers?cursor=*', route =>
    route.fulfill({ status: 503, json: { error: 'database_unavailable', message: '' } }),
  );
  await expect
    .poll(() => scroll().then(() => button('common.retry').count()), { timeout: 15_000 })
    .toBe(1);
  await expect
    .poll(() => scroll().then(() => isInView(button('common.retry'))), { timeout: 15_000 })
    .toBe(true);
  await page.screenshot({ path: 'screenshots/english/next-page-failed.png' });
  await page.unroute('**/offers?cursor=*');
  await button('common.retry').click();

  const row = page.getByRole('button', { name: /Live yoga classes/ });
  await expect.poll(() => scroll().then(() => row.count()), { timeout: 15_000 }).toBe(1);
  await row.scrollIntoViewIfNeeded();
  await page.waitForTimeout(500);
  const { y } = await row.boundingBox();
  await row.click();
  await text('offer.terms').waitFor();
  await button('common.back').click();
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await page.waitForTimeout(1000);
  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
});

test('a list draws its rows in a browser that is never idle', async () => {
  const { page, signIn } = await openPhone();
  await page.addInitScript(() => {
    window.requestIdleCallback = (work, { timeout } = {}) => timeout && setTimeout(work, timeout);
  });
  await page.goto(demo.url);
  await signIn(demo, 'busy@acme.example');
  await expect
    .poll(() => page.getByRole('button', { name: /Ends / }).count(), { timeout: 15_000 })
    .toBeGreaterThan(15);
});

test('the audit notices what it is meant to', async () => {
  const { page } = await openPhone();
  await page.setContent(`
    <button style="width: 20px; height: 20px"></button>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long</p>
    <p style="width: 40px; overflow-wrap: anywhere">Récompenses</p>
    <button style="position: fixed; bottom: -10px; width: 44px; height: 44px">Send</button>`);
  expect((await audit(page)).map(fault => fault.split(':')[0])).toEqual(
    expect.arrayContaining([
      'button-name',
      'small target',
      'out of reach',
      'cut off',
      'broken word',
    ]),
  );
});
