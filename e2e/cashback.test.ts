import { expect, test } from 'vitest';
import { inspector } from './audit';
import { openApp, PHONES, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();

const PEOPLE = {
  english: 'vikram',
  dark: 'farah',
  'french-narrow': 'pooja',
  'canadian-large-text': 'nandini',
};

test.each(Object.keys(PHONES))(
  'a click that never tracked is claimed, approved and paid: %s',
  async name => {
    const email = `${PEOPLE[name]}@acme.example`;
    const { page, errors, button, text, tab, say } = await openApp(demo, email, PHONES[name]);
    const { look, faults } = inspector(page, `claims/${name}`);
    await tab('Rewards').click();
    await button('visit.all').click();
    await text('visit.claimable').waitFor();
    await look('visits');
    await page
      .getByRole('button', { name: /Pagewise/ })
      .last()
      .click();
    await text('visitHint.claimable').waitFor();
    await look('visit');
    await button('claim.make').click();
    await page.getByRole('textbox').first().fill(`PW-${name}`);
    await page.getByRole('textbox').last().fill('2000');
    await look('form');
    await button('claim.send').click();
    await text('visitHint.open').waitFor();
    await look('open');

    const curator = await backOffice();
    await curator.page.getByRole('tab', { name: 'Claims' }).click();
    await curator.press('claim.approve', curator.row(email));
    await curator.field('field.reason').fill('Pagewise has found it.');
    await curator.press('claim.approve', curator.page.getByRole('dialog'));
    await curator.row(email).waitFor({ state: 'detached' });

    await page.goto(`${demo.url}notifications`);
    await page.getByRole('button', { name: /1.000 points\. Pagewise has found it/ }).click();
    await text('visitHint.approved').waitFor();
    await look('approved');
    await button('visit.seeHistory').click();
    await page.getByRole('group', { name: new RegExp(say('rewards.balance')) }).waitFor();
    await look('rewards');
    await page
      .getByRole('button', { name: new RegExp(`Pagewise.*\\+1.000.*${say('status.confirmed')}`) })
      .click();
    await page.getByText(`PW-${name}`).waitFor();
    await look('entry');
    expect([errors, curator.errors, faults]).toEqual([[], [], []]);
  },
);

let curatorsState;
/** A code is mailed once a minute, so the curator's session is carried from test to test. */
async function backOffice() {
  const desk = await openConsole(demo, 'curator@perks.example', curatorsState);
  curatorsState = await desk.context.storageState();
  await desk.visit('page.cashback');
  return desk;
}

test("a curator clears each queue, and maps a network's report from a sample", async () => {
  const { page, visit, press, field, row, look, upload, errors } = await backOffice();
  const dialog = page.getByRole('dialog');
  async function open(name, text) {
    await page.getByRole('tab', { name }).click();
    await row(text).waitFor();
    await look(`cashback-${name.replace(' ', '-').toLowerCase()}`);
  }
  async function finish(key, text) {
    await press(key, dialog);
    await row(text).waitFor({ state: 'detached' });
  }
  await row('PW-4101').waitFor();
  await page.getByRole('checkbox', { name: /Select all/ }).check();
  await open('To confirm', 'PW-4102');
  await press('cashback.confirmed');
  await dialog.getByText('Orders: 2. Points: 1,245, worth ₹124.50.').waitFor();
  await finish('cashback.confirmed', 'PW-4101');

  await open('Large orders', 'PW-4103');
  await row('PW-4103').getByRole('checkbox').check();
  await press('cashback.rejected');
  await field('field.reason').fill('The amount was mistyped.');
  await finish('cashback.rejected', 'PW-4103');
  await open('Claims', 'PW-4090');
  await open('Corrections', 'PW-4104');
  await press('correction.accept');
  await finish('correction.accept', 'PW-4104');
  await open('Unknown clicks', 'PW-4105');
  await press('unmatched.match');
  await field('field.email').fill('ravi@acme.example');
  await field('field.merchant').fill('pagewise');
  await finish('unmatched.match', 'PW-4105');

  const file = 'Member ID (U1),Order ID,SKU,Sales,State\nlost,R-1,a,1500,tentative\n';
  await visit('page.imports');
  await page.getByLabel('Kind of file').selectOption('orders');
  await page
    .locator('input[name=sample]')
    .setInputFiles({ name: 'sample.csv', mimeType: 'text/csv', buffer: Buffer.from(file) });
  await field('field.name').fill('Linkway');
  for (const [ours, theirs] of Object.entries({
    click_ref: 'Member ID (U1)',
    line_id: 'SKU',
    amount: 'Sales',
    status: 'State',
  }))
    await dialog.getByLabel(new RegExp(`^${ours}`)).selectOption(theirs);
  await dialog.getByLabel('“tentative”').selectOption('pending');
  await look('source-form');
  await press('common.save');
  await dialog.waitFor({ state: 'detached' });
  await upload('march.csv', file);
  await page.getByText('Orders left for a curator, under Cashback: 1.').waitFor();
  await look('source-trial');
  await press('import.apply');
  await page.getByText('march.csv was applied.').waitFor();
  await visit('page.cashback');
  await page.getByRole('tab', { name: 'Unknown clicks' }).click();
  await row('R-1').getByText('Linkway').waitFor();
  expect(errors).toEqual([]);
});

test('an operator adjusts a wallet', async () => {
  const { page, visit, press, field, row, look, errors } = await openConsole(
    demo,
    'operator@perks.example',
  );
  await visit('page.person');
  await page.getByRole('textbox').fill('arjun@acme.example');
  await press('person.find');
  await press('adjust.title');
  await field('history.points').fill('-250');
  await field('field.reason').fill('Paid twice');
  await page.getByText('That is ₹25.').waitFor();
  await look('adjustment');
  await press('adjust.title', page.getByRole('dialog'));
  await row('Paid twice').getByText('-250').waitFor();
  expect(errors).toEqual([]);
});
