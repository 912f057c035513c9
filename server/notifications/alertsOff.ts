/** The link at the foot of each alert. Mail scanners open links, so only its button changes anything. */
import { eq } from 'drizzle-orm';
import type { Locale } from '../../contract/rules';
import type { App, Context } from '../context';
import { addPage, signedId, type PageContent } from '../http/pages';
import { users } from '../people/tables';

const french = (mail: string) => ({
  on: {
    title: `Désactiver les alertes par ${mail}`,
    lines: ['Vos notifications resteront dans l’application.'],
    buttons: { off: 'Désactiver' },
  },
  off: {
    title: `Les alertes par ${mail} sont désactivées`,
    lines: ['Vous pouvez les réactiver dans les paramètres de l’application.'],
  },
});

const PAGES: Record<Locale, Record<'on' | 'off', Omit<PageContent, 'locale'>>> = {
  en: {
    on: {
      title: 'Turn off email alerts',
      lines: ['Your notifications will still be in the app.'],
      buttons: { off: 'Turn off' },
    },
    off: {
      title: 'Email alerts are off',
      lines: ['You can turn them on again in the app, under Settings.'],
    },
  },
  fr: french('e-mail'),
  'fr-CA': french('courriel'),
};

const PATH = '/email-alerts';

export const alertsOffUrl = (context: Context, userId: string) =>
  `${context.publicUrl()}${PATH}/${signedId(context.keys, PATH, userId)}`;

export function serveAlertsOff(app: App, { database: { db }, keys }: Context): void {
  addPage(app, keys, PATH, async (userId, form) => {
    const isThem = eq(users.id, userId);
    // Whatever it holds, since a mail program's own unsubscribe button posts here too (RFC 8058).
    if (form) await db.update(users).set({ emailAlerts: false }).where(isThem);
    const [user] = await db.select().from(users).where(isThem);
    return user && { locale: user.locale, ...PAGES[user.locale][user.emailAlerts ? 'on' : 'off'] };
  });
}
