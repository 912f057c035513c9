import { expect, test } from 'vitest';
import { openPhone, startDemo } from './browser';

const demo = await startDemo();

async function signIn(email, stays) {
  const { page, context, button, text } = await openPhone();
  await page.goto(demo.url);
  await page.getByRole('textbox').fill(email);
  await button('signIn.sendCode').click();
  const choice = page.getByRole('switch', { name: /^Stay signed in/, checked: false });
  await (stays ? choice.click() : choice.waitFor());
  await page.getByLabel('6-digit code').fill(await demo.codeFor(email));
  await text('home.latest').waitFor();

  async function newTab(path) {
    const tab = await context.newPage();
    await tab.goto(demo.url + path);
    return tab;
  }
  return { page, context, newTab };
}

const comeBackTo = tab => tab.evaluate(() => window.dispatchEvent(new Event('focus')));
const isSignedOut = tab => tab.getByRole('button', { name: 'Send code' }).waitFor();

/** The tab's next request finds its access token expired. */
async function refreshIn(tab) {
  const expired = { status: 401, json: { error: 'unauthorized', message: '' } };
  await tab.route('**/me', route => route.fulfill(expired), { times: 1 });
  const [refresh] = await Promise.all([tab.waitForResponse('**/auth/refresh'), comeBackTo(tab)]);
  await tab.waitForResponse('**/me');
  return refresh.status();
}

test('unless it is chosen, a new tab asks for a code', async () => {
  const { page, newTab } = await signIn('brief@acme.example', false);
  await isSignedOut(await newTab('rewards'));
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('once it is chosen, a link opens at once, tabs share their refreshes, and one sign-out ends them all', async () => {
  const { page, context, newTab } = await signIn('stays@acme.example', true);
  const second = await newTab('settings');
  await second.getByRole('switch', { name: /^Email alerts/ }).waitFor();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['perks.v2.keptSession']);

  for (const tab of [page, page, page, second, page]) expect(await refreshIn(tab)).toBe(200);

  await context.setOffline(true);
  await second.getByRole('button', { name: 'Sign out' }).click();
  await isSignedOut(second);
  await comeBackTo(page);
  await isSignedOut(page);
  await context.setOffline(false);
  await isSignedOut(await newTab('rewards'));
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
