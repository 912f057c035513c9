import { CODE_LIFE_MINUTES } from '../../contract/auth.rules';
import type { Locale } from '../../contract/rules';
import type { Mail, Wording } from '../mail/mail';

const french = (mailWord: string) => (code: string) => ({
  subject: `${code} est votre code Employee Perks`,
  text: `Votre code de connexion\u00a0: ${code}\n\nIl est valable ${CODE_LIFE_MINUTES}\u00a0minutes et ne sert qu’une fois. Ne le communiquez à personne.\nSi vous n’avez rien demandé, ignorez ${mailWord}.\n`,
});

const MAILS: Record<Locale, (code: string) => Wording> = {
  en: code => ({
    subject: `${code} is your Employee Perks code`,
    text: `Your sign-in code: ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for it, ignore this email.\n`,
  }),
  fr: french('cet e-mail'),
  'fr-CA': french('ce courriel'),
};

export const codeMail = (to: string, code: string, locale: Locale): Mail => ({
  to,
  code,
  ...MAILS[locale](code),
});
