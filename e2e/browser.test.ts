import { expect, test } from 'vitest';
import { audit } from './audit';
import { openPhone, startDemo } from './browser';

const demo = await startDemo();

async function signedInPhone(email) {
  const phone = await openPhone();
  await phone.page.goto(demo.url);
  await phone.signIn(demo, email);
  await phone.text('home.topBrands').waitFor();
  return phone;
}

test("the browser build's JavaScript is at most 500 KB gzipped", async () => {
  const scripts = (await (await fetch(demo.url)).text()).match(/assets\/[\w-]+\.js/g);
  let bytes = 0;
  for (const script of scripts) {
    const { headers } = await fetch(demo.url + script, { method: 'HEAD' });
    expect(headers.get('content-encoding')).toBe('gzip');
    bytes += Number(headers.get('content-length'));
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(500_000);
});

test('a reload shows Home before any reply, and another tab knows nothing of the user', async () => {
  const { page, context } = await signedInPhone('reload@acme.example');
  await page.waitForFunction(() =>
    /offers\(.*points\(|points\(.*offers\(/.test(sessionStorage['perks.v1.queries']),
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
  const first = await shown().textContent();
  await button('home.nextBrands').click();
  await expect
    .poll(() => button('home.previousBrands').isEnabled(), { timeout: 10_000 })
    .toBe(true);
  expect(await shown().textContent()).not.toBe(first);

  const { x, y } = await shown().boundingBox();
  await page.mouse.move(x + 30, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 330, y + 30, { steps: 15 });
  await page.mouse.up();
  await expect
    .poll(() => button('home.previousBrands').isDisabled(), { timeout: 10_000 })
    .toBe(true);
  expect(await shown().textContent()).toBe(first);
  expect(page.url()).not.toContain('brands');
  await shown().click();
  await page.waitForURL('**/app/brands/*');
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

test('the audit notices what it is meant to', async () => {
  const { page } = await openPhone();
  await page.setContent(`
    <button style="width: 20px; height: 20px"></button>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long</p>
    <p style="width: 40px; overflow-wrap: anywhere">Récompenses</p>`);
  expect((await audit(page)).map(fault => fault.split(':')[0])).toEqual(
    expect.arrayContaining(['button-name', 'small target', 'cut off', 'broken word']),
  );
});
