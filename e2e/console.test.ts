import fs from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { daysFromToday } from '../contract/calendar';
import { formatFor } from '../contract/format';
import { audit } from './audit';
import { openApp, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();

test('a curator takes a new offer to its verified date in the app, through a lost reply', async () => {
  const { page, context, errors, press, field, visit, row, look } = await openConsole(
    demo,
    'curator@perks.example',
  );
  await press('offer.add');
  await field('field.merchant').fill('Baskit');
  await field('offer.discount').fill('₹450 off');
  await field('offer.title').fill('Alphonso mangoes');
  await field('field.link').fill('https://basket.example/mangoes');
  await field('offer.code').fill('MANGO');
  await page.keyboard.press('Enter');
  await page.locator('[aria-invalid=true]:focus').waitFor();
  await look('offer-form');
  await field('field.merchant').fill('Basket');
  await page.route('**/admin/offers', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press('common.save');
  await page.getByText('No answer came').waitFor();
  await press('common.save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await row('Alphonso').count()).toBe(1);
  expect(await page.evaluate('document.activeElement.textContent')).toBe('New offer');

  await press('offer.verify', row('Alphonso'));
  expect(await page.getByRole('link', { name: /^Try the link/ }).getAttribute('href')).toBe(
    'https://basket.example/mangoes',
  );
  await look('verify-dialog');
  await press('offer.works');
  await row('Alphonso').waitFor({ state: 'detached' });

  await visit('page.merchants');
  await press('common.edit', row('Basket'));
  const buffer = await sharp({
    create: { width: 80, height: 80, channels: 3, background: 'orange' },
  })
    .png()
    .toBuffer();
  const picker = page.locator('input[type=file]');
  await picker.setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await page.getByRole('img', { name: 'Logo' }).waitFor();
  // A browser ignores a second choice of the file that it still holds.
  expect(await picker.inputValue()).toBe('');
  await look('merchant-form');
  await press('common.save');
  await row('Basket').locator('img').waitFor();

  const phone = await openApp(demo, 'ravi@acme.example');
  await phone.page.locator('img[src*="/logos/"]').first().waitFor({ state: 'attached' });
  await phone.page.getByRole('button', { name: /Alphonso mangoes/ }).click();
  await phone.page.getByText(formatFor('en').day(daysFromToday(0)), { exact: true }).waitFor();

  // A second tab is signed in, and has the filters of the first one's address.
  await visit('page.offers');
  await page.getByRole('searchbox').fill('mango');
  await page.waitForURL(/q=mango/);
  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByText('Alphonso mangoes').waitFor();
  expect(await second.getByRole('row').count()).toBe(2);
  await press('shell.signOut');
  await second.getByRole('button', { name: 'Send code' }).waitFor();
  expect(errors).toEqual([]);
});

test("an admin takes a roster to a manager's role in the app, and exports it", async () => {
  const phone = await openApp(demo, 'asha@acme.example');
  await phone.tab('More').click();
  await phone.text('role.employee').waitFor();

  const { page, errors, press, field, visit, row, upload, look } = await openConsole(
    demo,
    'meera@acme.example',
  );
  await look('people');
  await visit('page.imports');
  const roster = manager =>
    `email,name,employee_id,manager_email\nnew@acme.example,=1+1,00123,${manager}\n`;
  await upload('roster.csv', roster('luc@globex.example'));
  await page.getByText(/Line 2:/).waitFor();
  await look('import-refused');
  await upload('roster.csv', roster('asha@acme.example'));
  await press('import.apply');
  await row('roster.csv').getByText('meera@acme.example').waitFor();

  await phone.page.evaluate("dispatchEvent(new Event('focus'))");
  await phone.text('role.manager').waitFor();
  expect(await audit(phone.page)).toEqual([]);
  await phone.page.screenshot({ path: 'screenshots/console/app-manager.png' });

  await visit('page.people');
  const [file] = await Promise.all([page.waitForEvent('download'), press('table.export')]);
  expect(fs.readFileSync(await file.path(), 'utf8')).toContain(
    `"'=1+1",new@acme.example,Employee,,"=""00123""",asha@acme.example`,
  );

  await press('common.edit', row('Asha Rao'));
  await field('field.status').selectOption('left');
  await press('common.save');
  await row('Asha Rao').getByText('Left').waitFor();
  await phone.page.evaluate("dispatchEvent(new Event('focus'))");
  await phone.text('role.left').waitFor();
  await phone.tab('Rewards').click();
  await phone.text('error.left_company').waitFor();
  await phone.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  await phone.page.screenshot({ path: 'screenshots/console/app-leaver.png' });
  expect(errors).toEqual([]);
});

test("an operator's pages pass axe, in English and light and in French and dark", async () => {
  const { page, errors, press, field, visit, upload, look } = await openConsole(
    demo,
    'operator@perks.example',
  );
  const signedInAt = Date.now();
  await visit('page.imports');
  await page.getByLabel('Kind of file').selectOption('giftcards');
  await upload(
    'cards.csv',
    `brand,category,denomination,code,expires_on\nBasket,Groceries,2500,AB-12,${daysFromToday(45)}\n`,
  );
  await page.getByRole('group', { name: 'Cards put on sale' }).getByText('₹2,500').waitFor();
  await look('import-tried');
  await press('import.apply');
  await page.getByText('cards.csv was applied.').waitFor();

  await visit('page.companies');
  await page.getByRole('link', { name: 'Globex' }).click();
  await press('company.addAdmin');
  await field('field.name').fill('Inès Fortin');
  await field('field.email').fill('ines@globex.example');
  await press('common.save');
  await page.getByRole('row', { name: /Inès.*Admin/ }).waitFor();
  await look('company');

  const paths = await page
    .getByRole('navigation')
    .getByRole('link')
    .evaluateAll(links => links.map(link => link.href));
  expect(paths).toHaveLength(18);
  for (const [language, colorScheme] of [
    ['en', 'light'],
    ['fr-CA', 'dark'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.getByRole('banner').getByRole('combobox').selectOption(language);
    for (const path of paths) {
      await page.goto(`${path}?email=asha@acme.example`);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await look(`${language}-${path.split('/').pop()}`);
    }
  }

  // A session that ends under an open form loses nothing that was typed.
  await page.getByRole('banner').getByRole('combobox').selectOption('en');
  await visit('page.staff');
  await press('staff.add');
  await field('field.name').fill('Half typed');
  await field('field.email').fill('half@perks.example');
  const { accessToken } = JSON.parse(
    await page.evaluate("localStorage.getItem('perks.console.session')"),
  );
  await fetch(new URL('/admin/sign-out', demo.url), {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}` },
  });
  await press('common.save');
  await page.getByText('Your session has ended').first().waitFor();
  await look('sign-in');
  await page.waitForTimeout(Math.max(0, signedInAt + 61_000 - Date.now())); // Codes are a minute apart.
  await press('signIn.send');
  await page.getByLabel('Code').waitFor();
  await page.waitForTimeout(300);
  await page.getByLabel('Code').fill(await demo.codeFor('operator@perks.example'));
  await press('signIn.enter');
  await press('common.save');
  await page.getByRole('row', { name: /Half typed/ }).waitFor();
  expect(errors).toEqual([]);
}, 300_000);
