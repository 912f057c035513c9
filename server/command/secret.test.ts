import { expect, test } from 'vitest';
import { perks } from '../../testing/command';
import { livedIn } from '../testing/everything';
import { deployment } from '../testing/processes';

const PERKS_NEW_SECRET = 'another secret that only the tests ever use';

test('the secret is replaced with no card lost, and not under a running server', async () => {
  const { launch, env, mailbox } = await deployment();
  const before = await launch();
  const { zubeida, cards, card, product } = await livedIn(before);
  await expect.poll(() => mailbox.to('tables@zest.example'), { timeout: 20_000 }).toHaveLength(1);
  const replace = more => perks(['replace-secret'], { ...env, PERKS_NEW_SECRET, ...more }).ended;
  expect(await replace()).toMatchObject({
    status: 1,
    output: expect.stringMatching(/server is (already )?using/),
  });
  await before.stop();
  expect((await replace({ PERKS_NEW_SECRET: 'short' })).output).toContain(
    'PERKS_NEW_SECRET needs 32',
  );
  expect(await replace()).toMatchObject({
    status: 0,
    output: expect.stringContaining('3 gift cards'),
  });
  await expect(launch()).rejects.toThrow('PERKS_SECRET is not the one');

  const after = await launch({ PERKS_SECRET: PERKS_NEW_SECRET });
  expect((await after.refresh(zubeida.refreshToken)).status).toBe(401);
  const again = await after.signIn(zubeida.user.email);
  expect(await again.all('/giftcard-orders')).toEqual([card]);
  expect(await after.load('giftcards', cards)).toMatchObject({ added: 0 });
  await again.earn(5000);
  expect(cards.map(({ code }) => code).filter(code => code !== card.code)).toContain(
    (await again.redeem(product.id, 500)).body.code,
  );

  await expect.poll(() => mailbox.to('tables@zest.example'), { timeout: 20_000 }).toHaveLength(2);
  const opened = mailbox
    .to('tables@zest.example')
    .map(({ text }) => after.call('GET', /\/table-requests\/\S+/.exec(text)[0]));
  expect((await Promise.all(opened)).map(({ status }) => status)).toEqual([404, 200]);
});
