import { eq } from 'drizzle-orm';
import { INTL_LOCALES, type Locale } from '../../contract/rules';
import type { Context } from '../context';
import { defineJob, type Worker } from '../jobs/queue';
import type { Wording } from '../mail/mail';
import { users } from './tables';
import { erasureDate } from './users';

export const deletionMail = defineJob<{ userId: string; event: 'requested' | 'cancelled' }>(
  'deletion-mail',
);

const french = {
  requested: (date: string) => ({
    subject: `Votre compte Employee Perks sera effacé le ${date}`,
    text: `Nous avons reçu votre demande de suppression. Votre compte sera effacé le ${date}, avec ses points et ses cartes.\n\nPour le garder, reconnectez-vous avant cette date.\n`,
  }),
  cancelled: {
    subject: 'Votre compte Employee Perks est conservé',
    text: 'Une connexion à votre compte a annulé sa suppression. Vos points et vos cartes sont conservés.\n\nPour le supprimer, refaites la demande dans l’application, dans les paramètres.\n',
  },
};

const MAILS: Record<Locale, { requested: (date: string) => Wording; cancelled: Wording }> = {
  en: {
    requested: date => ({
      subject: `Your Employee Perks account will be erased on ${date}`,
      text: `We received your deletion request. Your account will be erased on ${date}, with its points and gift cards.\n\nTo keep it, sign in again before that day.\n`,
    }),
    cancelled: {
      subject: 'Your Employee Perks account will not be erased',
      text: 'A sign-in to your account has cancelled its deletion. Your points and gift cards are kept.\n\nTo delete it, ask again in the app, under Settings.\n',
    },
  },
  fr: french,
  'fr-CA': french,
};

export const mailAboutDeletion = ({ database: { db }, mailer }: Context): Worker =>
  deletionMail.worker(async ({ userId, event }) => {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    // A mail that was held up must not say what has since stopped being true.
    if (!user || (user.deletionRequestedAt !== null) !== (event === 'requested')) return;

    const { requested, cancelled } = MAILS[user.locale];
    const dates = new Intl.DateTimeFormat(INTL_LOCALES[user.locale], {
      dateStyle: 'long',
      timeZone: 'Asia/Kolkata',
    });
    const wording = user.deletionRequestedAt
      ? requested(dates.format(erasureDate(user.deletionRequestedAt)))
      : cancelled;
    await mailer.send({ to: user.personalEmail ?? user.email, ...wording });
  });
