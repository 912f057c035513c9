import { expect, test } from 'vitest';
import { plainPicture } from '../testing/pictures';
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
  'classifieds and chat, with every screen audited: %s',
  async name => {
    const { page, errors, say, button, text } = await openApp(
      demo,
      `${PEOPLE[name]}@acme.example`,
      PHONES[name],
    );
    const { look, faults } = inspector(page, `ads/${name}`);
    const last = key => button(key).last().click();
    await button('ads.title').click();
    await page.getByText('City bicycle').waitFor();
    await look('grid');
    await last('filter.title');
    await page.getByRole('checkbox', { name: say('adCategory.furniture') }).press('Space');
    await button('filter.apply').click({ trial: true });
    await page.getByRole('checkbox', { checked: true }).waitFor();
    await look('filters');
    await last('filter.apply');
    await page.getByText('City bicycle').waitFor({ state: 'detached' });
    await page.getByRole('button', { name: /Teak study desk/ }).click();
    await page.getByText('120 by 60').waitFor();
    await look('ad');
    await last('ad.makeOffer');
    await page.getByRole('textbox').fill('3500');
    await last('bid.send');
    await look('offer');
    await page.getByRole('textbox').fill('2500,50');
    await page.getByRole('textbox').press('Enter');
    await text('chat.open').waitFor();
    await page.getByRole('textbox').fill('I could collect it on Friday after work.');
    await last('chat.send');
    await page
      .getByText(new RegExp(`^${say('chat.sent')} ·`))
      .nth(1)
      .waitFor();
    await look('thread');
    await page.goto(`${demo.url}threads`);
    await page.getByText('I could collect').waitFor();
    await look('threads');
    await page.goto(`${demo.url}new-ad`);
    await last('ad.publish');
    await text('ad.needPhoto').scrollIntoViewIfNeeded();
    await look('form');
    expect([errors, faults]).toEqual([[], []]);
  },
);

test('two people haggle to a sale, and an admin removes another ad', async () => {
  const [arjun, ravi] = [
    await openApp(demo, 'arjun@acme.example'),
    await openApp(demo, 'ravi@acme.example'),
  ];
  const { look, faults } = inspector(arjun.page, 'ads/haggle');
  const frames = [];
  ravi.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );

  await arjun.page.goto(`${demo.url}new-ad`);
  const [chooser] = await Promise.all([
    arjun.page.waitForEvent('filechooser'),
    arjun.button('photo.choose').click(),
  ]);
  const buffer = await plainPicture(800, 600).jpeg().toBuffer();
  await chooser.setFiles(
    ['a', 'b'].map(name => ({ name: `${name}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await arjun.page.getByLabel('Title').fill('Cricket kit');
  await arjun.page.getByRole('textbox', { name: 'Price' }).fill('₹ 3 000');
  await arjun.text('photo.ready').waitFor();
  await look('form');
  await arjun.page.getByRole('radio', { name: 'Other' }).click();
  await arjun.button('ad.publish').click();
  await arjun.page.getByRole('button', { name: /Cricket kit/ }).waitFor();
  await look('mine');
  await arjun.page.goto(`${demo.url}threads`);

  await ravi.button('ads.title').click();
  await ravi.page.getByRole('button', { name: /Cricket kit/ }).click();
  await ravi.button('ad.interested').click();
  await arjun.page.getByRole('button', { name: /Ravi Kumar is interested/ }).click();
  async function offer(amount) {
    await ravi.button('ad.makeOffer').last().click();
    await ravi.page.getByLabel('Your offer').fill(amount);
    await ravi.page.getByRole('button', { name: `Offer ₹${amount}` }).click();
  }
  await offer('2,000');
  await arjun.button('chat.decline').click();
  await arjun.page.getByRole('textbox').fill('2,600 and it is yours');
  await arjun.button('chat.send').click();
  await ravi.page.getByText('2,600 and it is yours').waitFor();
  await ravi.text('chat.declined').waitFor();
  await offer('2,600');
  await arjun.button('chat.accept').waitFor();
  await look('thread');
  await arjun.button('chat.accept').click();
  await ravi.text('chat.accepted').waitFor();
  await arjun.page.getByRole('button', { name: 'Reserved · Cricket kit' }).click();
  await arjun.button('ad.markSold').click({ trial: true });
  await look('own');
  await arjun.button('ad.markSold').click();
  await ravi.text('bid.sold').waitFor();
  expect(frames.join()).toContain('2,600 and it is yours');
  expect(
    await ravi.page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  ).not.toContain('it is yours');

  const desk = await openConsole(demo, 'meera@acme.example');
  await desk.visit('page.moderation');
  await desk.page.getByRole('tab', { name: 'Ads' }).click();
  await desk.row('Microwave').waitFor();
  await desk.look('ads');
  await desk.press('moderation.remove', desk.row('Microwave'));
  await desk.press('moderation.remove', desk.page.getByRole('dialog'));
  await desk.row('Microwave').waitFor({ state: 'detached' });
  await ravi.page.goto(`${demo.url}ads`);
  await ravi.page.getByText('City bicycle').waitFor();
  await ravi.page.getByText('Microwave').waitFor({ state: 'detached' });
  expect([arjun.errors, ravi.errors, desk.errors, faults]).toEqual([[], [], [], []]);
});
