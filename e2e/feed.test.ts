import fs from 'node:fs';
import { expect, test } from 'vitest';
import { plainPicture } from '../testing/pictures';
import { inspector } from './audit';
import { openApp, PHONES, startDemo } from './browser';
import { openConsole } from './console';

const demo = await startDemo();

const MANAGERS = {
  english: 'vikram',
  dark: 'farah',
  'french-narrow': 'joseph',
  'canadian-large-text': 'nandini',
};

test.each(Object.keys(PHONES))(
  'the feed, Work and insights, with every screen audited: %s',
  async name => {
    const { page, errors, say, button, tab, text } = await openApp(
      demo,
      `${MANAGERS[name]}@acme.example`,
      PHONES[name],
    );
    const { look, faults } = inspector(page, `feed/${name}`);
    const back = () => button('common.back').click();
    await page.getByRole('button', { name: /Town hall/ }).waitFor();
    await look('home');
    await tab('Feed').click();
    await page.getByText('We won the hackathon').waitFor();
    await look('feed');
    await page
      .getByRole('button', { name: /^1 comment/ })
      .first()
      .click();
    await page.getByText('Show it to everyone').waitFor();
    await look('post');
    await page.getByRole('textbox').fill('@r');
    await page.getByRole('button', { name: /^Ravi Kumar/ }).waitFor();
    await look('mention');
    await page.getByRole('textbox').fill('');
    await page
      .getByRole('button', { name: new RegExp(`^${say('menu.post')}`) })
      .first()
      .click();
    await look('menu');
    await button('report.action').last().click();
    await look('report');
    await button('common.cancel').click();
    await back();

    await tab('More').click();
    await look('more');
    await button('work.title').click();
    await page.getByText('Health cover').waitFor();
    await look('work');
    await page.getByRole('button', { name: /Stars of the quarter/ }).click();
    await text('work.recipients').waitFor();
    await look('announcement');
    await back();
    await back();
    await button('insights.title').click();
    await text('insights.weekly').waitFor();
    await look('insights');
    await text('insights.unrecognised').scrollIntoViewIfNeeded();
    await look('chart');
    await page
      .getByRole('button', { name: new RegExp(say('insights.giveCredit')) })
      .first()
      .click();
    await text('compose.text').waitFor();
    await look('compose');
    await page.goto(`${demo.url}blocked`);
    await text('block.none').waitFor();
    await look('blocked');
    expect([errors, faults]).toEqual([[], []]);
  },
);

test('two colleagues and an admin: a photo, a mention, a reward, a report and its removal', async () => {
  const [asha, ravi] = [
    await openApp(demo, 'asha@acme.example'),
    await openApp(demo, 'ravi@acme.example'),
  ];
  const { look, faults } = inspector(asha.page, 'feed/together');
  const comeBack = ({ page }) => page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await ravi.tab('Feed').click();
  const reading = ravi.page.getByText('The new checkout went live');
  await reading.scrollIntoViewIfNeeded();
  await ravi.page.waitForTimeout(400);
  const place = await reading.boundingBox();

  await asha.tab('Feed').click();
  await asha.button('compose.title').click();
  await asha.page.getByLabel('What happened?').fill('Our stand at the trade fair');
  const [chooser] = await Promise.all([
    asha.page.waitForEvent('filechooser'),
    asha.button('photo.choose').click(),
  ]);
  const buffer = await plainPicture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [upload] = await Promise.all([
    asha.page.waitForResponse('**/photos'),
    chooser.setFiles({ name: 'stand.jpg', mimeType: 'image/jpeg', buffer }),
  ]);
  expect(upload.status()).toBe(201);
  await asha.text('photo.ready').waitFor();
  await asha.page.waitForTimeout(400);
  await asha.page.reload();
  await asha.text('photo.ready').waitFor();
  await look('photo');
  await asha.button('compose.post').click();
  const photo = asha.page.getByRole('img', { name: 'Photo from Asha Rao' }).locator('img');
  await expect
    .poll(() => photo.evaluate(img => [img.naturalWidth, img.naturalHeight]))
    .toEqual([1200, 1600]);

  await comeBack(ravi);
  const waiting = ravi.page.getByRole('button', { name: '1 new post' });
  await waiting.waitFor();
  expect(await reading.boundingBox()).toEqual(place);
  await ravi.page.screenshot({ path: 'screenshots/feed/together/waiting.png' });
  await waiting.click();
  await ravi.page.getByText('Our stand at the trade fair').waitFor();
  await ravi.page.getByRole('button', { name: 'Like', exact: true }).first().click();
  await ravi.page.getByRole('button', { name: 'Comment', exact: true }).first().click();
  await ravi.page.getByRole('textbox').pressSequentially('Great, @ash');
  await ravi.page.getByRole('button', { name: /^Asha Rao/ }).click();
  await ravi.page.keyboard.type('you fraud');
  await ravi.button('comment.send').click();
  await ravi.page.getByText('1 comment').last().waitFor();

  await asha.page.goto(`${demo.url}notifications`);
  await asha.page
    .getByRole('button', { name: /^Ravi Kumar mentioned you.*Just now/s })
    .first()
    .click();
  const comment = asha.page.getByText('Great, @Asha Rao you fraud');
  await expect.poll(async () => (await comment.boundingBox())?.y).toBeLessThan(720);
  await look('linked-comment');
  await asha.page.getByRole('button', { name: /Ravi Kumar’s comment/ }).click();
  await asha.page.getByRole('button', { name: 'Report', exact: true }).click();
  await asha.button('reason.harassment').click();
  await asha.text('report.sent').waitFor();

  const desk = await openConsole(demo, 'meera@acme.example');
  await desk.visit('page.moderation');
  await desk.row('you fraud').waitFor();
  await desk.look('moderation');
  await desk.press('moderation.remove', desk.row('you fraud'));
  await desk.press('moderation.remove', desk.page.getByRole('dialog'));
  await desk.page.getByText(desk.words['moderation.none']).waitFor();
  await desk.page.getByRole('tab', { name: 'Posts' }).click();
  await desk.row('trade fair').waitFor();
  await desk.look('posts');
  await comeBack(asha);
  await asha.text('comment.gone').waitFor();

  await desk.visit('page.announcements');
  await desk.press('announce.reward');
  await desk.field('announcement.title').fill('Trade fair');
  await desk.field('announcement.body').fill('Four hundred visitors.');
  await desk.upload('awards.csv', 'email,points\nasha@acme.example,"3,000"\n');
  await desk.page.getByLabel('Points for Asha Rao').waitFor();
  await desk.field('award.add').first().fill('rav');
  await desk.page.getByRole('option', { name: /^Ravi Kumar/ }).click();
  await desk.page.getByLabel('Points for Ravi Kumar').fill('999999');
  await desk.press('announcement.publish');
  await desk.page.getByText(desk.words['error.not_enough_budget']).waitFor();
  await desk.look('reward-form');
  await desk.page.getByLabel('Points for Ravi Kumar').fill('500');
  await desk.press('announcement.publish');
  await desk.row('3,500').waitFor();
  await desk.look('announcements');
  await desk.visit('page.awards');
  await desk.row('Asha Rao').waitFor();
  await desk.look('awards');
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.press('table.export'),
  ]);
  expect(fs.readFileSync(await download.path(), 'utf8')).toMatch(
    /\nAsha Rao,asha@acme.example,E\d+,20\d\d–\d\d,1,3000,300\r/,
  );

  await asha.page.goto(demo.url);
  await asha.page.getByRole('button', { name: /Trade fair/ }).click();
  await asha.page.getByText('You got 3,000 points.').waitFor();
  await look('rewarded');
  expect([asha.errors, ravi.errors, desk.errors, faults]).toEqual([[], [], [], []]);
});

test("an operator funds a company's pool", async () => {
  const { page, errors, visit, press, field, row, look } = await openConsole(
    demo,
    'operator@perks.example',
  );
  await visit('page.companies');
  await page.getByRole('link', { name: 'Globex' }).click();
  await page.getByRole('link', { name: 'Awards' }).click();
  await press('pool.fund');
  await field('history.points').fill('1,00,000');
  await field('field.reason').fill('Invoice 77');
  await press('common.save');
  await page.getByRole('group', { name: 'Points in the pool' }).getByText('2,92,000').waitFor();
  await page.getByRole('tab', { name: 'Funding' }).click();
  await row('Invoice 77').waitFor();
  await look('funding');
  expect(errors).toEqual([]);
});
