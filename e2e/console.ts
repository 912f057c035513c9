import { expect } from 'vitest';
import { MESSAGES } from '../console/i18n/messages';
import { axeFaults } from './audit';
import { openPhone } from './browser';

export async function openConsole(demo, email, storageState) {
  const desk = await openPhone({ width: 1280, height: 800, storageState });
  const { page } = desk;
  const words = MESSAGES.en;
  const press = (key, within = page) =>
    within.getByRole('button', { name: words[key], exact: true }).first().click();
  const field = key => page.getByRole('dialog').getByLabel(new RegExp(`^${words[key]}( \\*)?$`));
  async function visit(key) {
    await page.getByRole('link', { name: words[key], exact: true }).click();
    await page.getByRole('heading', { name: words[key], level: 1 }).waitFor();
  }
  await page.goto(demo.url.replace('/app/', '/console/'));
  if (!storageState) {
    await page.getByRole('textbox').fill(email);
    await page.keyboard.press('Enter');
    await page.getByLabel('Code').fill(await demo.codeFor(email));
    await page.keyboard.press('Enter');
  }
  await page.getByRole('banner').waitFor();
  const row = text => page.getByRole('row').filter({ hasText: text });
  const upload = (name, text) =>
    page
      .locator('input[type=file]:not([name=sample])')
      .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

  /** Audits and photographs what is on the page, at both widths. */
  async function look(name) {
    for (const width of [1280, 768]) {
      await page.setViewportSize({ width, height: 800 });
      await page.waitForTimeout(350);
      await page
        .getByRole('status', { name: words['common.loading'] })
        .first()
        .waitFor({ state: 'detached' });
      expect(await axeFaults(page), `${name} at ${width}`).toEqual([]);
      expect(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(width);
      await page.screenshot({ path: `screenshots/console/${width}-${name}.png`, scale: 'css' });
    }
    await page.setViewportSize({ width: 1280, height: 800 });
  }
  return { ...desk, words, press, field, visit, row, upload, look };
}
