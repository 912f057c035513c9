import fs from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';
import { MESSAGES } from '../src/services/i18n/messages';
import { perks } from '../testing/command';

const WORDS = { 'en-IN': MESSAGES.en, 'fr-FR': MESSAGES.fr, 'fr-CA': MESSAGES['fr-CA'] };

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(path => fs.existsSync(path));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}

export async function startDemo(command) {
  const demo = perks(['demo'], { PORT: '0' }, command);
  afterAll(() => demo.stop());
  const [, url] = await demo.printed(/Open +(\S+)/);
  const codeFor = async email =>
    (await demo.printed(new RegExp(`^[^]*code for ${email}: (\\d{6})`)))[1];
  return { url, codeFor, printed: demo.printed };
}

export async function openPhone({
  locale = 'en-IN',
  width = 390,
  height = 844,
  textScale = 1,
  colorScheme = 'light',
  timezoneId,
  flags = [],
  storageState,
} = {}) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [`--blink-settings=defaultFontSize=${16 * textScale}`, '--disable-quic', ...flags],
  });
  onTestFinished(() => browser.close());
  const context = await browser.newContext({
    locale,
    colorScheme,
    timezoneId,
    storageState,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(15_000);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !/^Failed to load resource/.test(message.text()))
      errors.push(message.text());
  });

  /** A message's words up to its first variable or mark, which is enough to find it by. */
  const say = key => WORDS[locale][key].split(/\s?\{\{|\s?[:?!]/)[0];
  const button = key => page.getByRole('button', { name: new RegExp(`^${say(key)}`) });
  return {
    page,
    context,
    errors,
    say,
    button,
    tab: name => page.getByRole('tab', { name: say(`tab.${name}`) }),
    text: key => page.getByText(say(key)).filter({ visible: true }).first(),
    async signIn(demo, email) {
      await page.getByRole('textbox').fill(email);
      await button('signIn.sendCode').click();
      await page.getByLabel(/6.(digit|chiffres)/).fill(await demo.codeFor(email));
    },
  };
}

export async function openApp(demo, email, options) {
  const phone = await openPhone(options);
  await phone.page.goto(demo.url);
  await phone.signIn(demo, email);
  return phone;
}

export const PHONES = {
  english: {},
  dark: { colorScheme: 'dark' },
  'french-narrow': { locale: 'fr-FR', width: 320, height: 568 },
  'canadian-large-text': { locale: 'fr-CA', width: 320, height: 640, textScale: 2 },
};
