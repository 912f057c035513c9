import escape from 'escape-html';
import type { Locale } from '../../contract/rules';
import type { Context } from '../context';
import type { Worker } from '../jobs/queue';
import { isNoSuchMailbox } from '../mail/mail';
import { alertsOffUrl } from './alertsOff';
import { findDeliverable } from './deliverable';
import { alertMailJob } from './jobs';
import { detailOf, titleOf } from './wording';

const french = (mail: string) => ({
  open: 'Ouvrir Employee Perks',
  turnOff: `Désactiver les alertes par ${mail}`,
  colon: '\u00a0:',
});

const WORDS: Record<Locale, ReturnType<typeof french>> = {
  en: { open: 'Open Employee Perks', turnOff: 'Turn off email alerts', colon: ':' },
  fr: french('e-mail'),
  'fr-CA': french('courriel'),
};

interface Alert {
  locale: Locale;
  title: string;
  detail: string | undefined;
  url: string;
  offUrl: string;
}

function asText({ locale, title, detail, url, offUrl }: Alert): string {
  const { open, turnOff, colon } = WORDS[locale];
  const parts = [title, detail, `${open}${colon} ${url}`, `${turnOff}${colon} ${offUrl}`];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}

/** Mail programs drop style sheets, so each element carries its own. */
const asHtml = ({ locale, title, detail, url, offUrl }: Alert) => `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<div style="font: 16px/1.45 system-ui, sans-serif; max-width: 480px; margin: auto; padding: 24px">
  <h1 style="font-size: 22px; line-height: 1.3">${escape(title)}</h1>
  ${detail ? `<p>${escape(detail).replaceAll('\n', '<br>')}</p>` : ''}
  <p style="margin: 32px 0"><a href="${escape(url)}" style="padding: 14px 20px; border-radius: 14px; background: #0059d6; color: #fff; font-weight: 600; text-decoration: none">${WORDS[locale].open}</a></p>
  <p style="font-size: 14px"><a href="${escape(offUrl)}" style="color: #5c5e66">${WORDS[locale].turnOff}</a></p>
</div>
</html>`;

export function mailAlerts(context: Context): Worker {
  const deliverable = findDeliverable(context.database.db);

  return alertMailJob.worker(async ({ notificationId }) => {
    const found = await deliverable(notificationId);
    if (!found?.email) return;
    const { locale } = found;
    const alert = {
      locale,
      title: titleOf(found, locale),
      detail: detailOf(found, locale),
      url: `${context.publicUrl()}/app/${found.targetRoute}`,
      offUrl: alertsOffUrl(context, found.userId),
    };
    await context.mailer
      .send({
        to: found.email,
        subject: alert.title,
        text: asText(alert),
        html: asHtml(alert),
        unsubscribeUrl: alert.offUrl,
      })
      .catch((error: unknown) => {
        // A mailbox that does not exist will not on another try.
        if (!isNoSuchMailbox(error)) throw error;
      });
  });
}
