export const auth = {
  'error.unauthorized': {
    en: 'Your session has ended. Sign in again.',
    fr: 'Votre session a pris fin. Reconnectez-vous.',
  },
  'error.wrong_code': {
    en: 'That code is not right. Check it and try again.',
    fr: 'Ce code est incorrect. Vérifiez-le, puis réessayez.',
  },
  'error.code_expired': {
    en: 'That code no longer works. Ask for a new one.',
    fr: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  },
  'error.not_enrolled': {
    en: 'Your company is not enrolled.',
    fr: 'Votre entreprise n’est pas inscrite.',
  },
  'error.too_many_attempts': {
    en: 'Too many attempts. Try again later.',
    fr: 'Trop de tentatives. Réessayez plus tard.',
  },
  'error.mail_unavailable': {
    en: 'We could not send the email. Try again in a moment.',
    fr: 'Nous n’avons pas pu envoyer l’e-mail. Réessayez dans un instant.',
    frCA: 'Nous n’avons pas pu envoyer le courriel. Réessayez dans un instant.',
  },

  'signIn.pitch': {
    en: 'Verified offers, cashback and gift cards, through your employer.',
    fr: 'Des offres vérifiées, du cashback et des cartes cadeaux, grâce à votre employeur.',
    frCA: 'Des offres vérifiées, des remises en argent et des cartes-cadeaux, grâce à votre employeur.',
  },
  'signIn.email': { en: 'Work email', fr: 'E-mail professionnel', frCA: 'Courriel professionnel' },
  'signIn.emailExample': { en: 'you@company.com', fr: 'vous@entreprise.com' },
  'signIn.emailInvalid': {
    en: 'Check this address. It should look like you@company.com.',
    fr: 'Vérifiez cette adresse. Elle doit ressembler à vous@entreprise.com.',
  },
  'signIn.sendCode': { en: 'Send code', fr: 'Envoyer le code' },
  'signIn.noPassword': {
    en: 'No password needed. We email you a one-time code.',
    fr: 'Aucun mot de passe. Nous vous envoyons un code à usage unique par e-mail.',
    frCA: 'Aucun mot de passe. Nous vous envoyons un code à usage unique par courriel.',
  },
  'signIn.codeTitle': {
    en: 'Check your email',
    fr: 'Consultez votre messagerie',
    frCA: 'Consultez vos courriels',
  },
  'signIn.codeSent': {
    en: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    fr: 'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
  },
  'signIn.code': { en: '{{length}}-digit code', fr: 'Code à {{length}} chiffres' },
  'signIn.codeInvalid': {
    en: 'Enter all {{length}} digits.',
    fr: 'Saisissez les {{length}} chiffres.',
  },
  'signIn.longCode': {
    en: 'This code is longer than usual.',
    fr: 'Ce code est plus long que d’habitude.',
  },
  'signIn.longCodeHint': {
    en: 'Too many wrong codes were tried for this address today. Use the code in the latest email.',
    fr: 'Trop de codes incorrects ont été essayés pour cette adresse aujourd’hui. Utilisez le code du dernier message.',
  },
  'signIn.stay': { en: 'Stay signed in', fr: 'Garder la session' },
  'signIn.stayHint': {
    en: 'For 30 days in this browser. Not on a shared computer.',
    fr: '30 jours dans ce navigateur. Pas sur un poste partagé.',
  },
  'signIn.submit': { en: 'Sign in', fr: 'Se connecter' },
  'signIn.resend': { en: 'Send a new code', fr: 'Envoyer un nouveau code' },
  'signIn.resendIn': {
    en: 'New code available in {{seconds}} s',
    fr: 'Nouveau code possible dans {{seconds}} s',
  },
  'signIn.wait': {
    en: 'You asked for a code less than a minute ago. Ask again in {{seconds}} s.',
    fr: 'Vous avez demandé un code il y a moins d’une minute. Réessayez dans {{seconds}} s.',
  },
  'signIn.newCodeSent': { en: 'A new code is on its way.', fr: 'Un nouveau code est en route.' },
} as const;
