import type { Locale } from '../../contract/rules';
import type { Context } from '../context';
import { defineJob, type Worker } from '../jobs/queue';
import type { Wording } from '../mail/mail';

/** The old address is in no table any more, so it travels sealed, and the job is soon deleted. */
export const newEmailMail = defineJob<{ sealedAddress: string; locale: Locale }>('new-email-mail', {
  deleteAfterSeconds: 24 * 60 * 60,
});

const french = {
  subject: 'Votre compte Employee Perks a changé d’adresse',
  text: 'Votre compte, avec ses points et ses cartes, s’ouvre désormais avec une autre adresse, et ses sessions ont pris fin.\n\nSi vous ne vous y attendiez pas, prévenez votre entreprise sans attendre.\n',
};

const MAILS: Record<Locale, Wording> = {
  en: {
    subject: 'Your Employee Perks account has a new address',
    text: 'Your account, with its points and gift cards, now opens with another address, and its sessions have ended.\n\nIf you did not expect this, tell your company at once.\n',
  },
  fr: french,
  'fr-CA': french,
};

export const mailAboutNewEmail = ({ keys, mailer }: Context): Worker =>
  newEmailMail.worker(({ sealedAddress, locale }) =>
    mailer.send({ to: keys.unseal(sealedAddress), ...MAILS[locale] }),
  );
