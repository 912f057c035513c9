export const account = {
  'tab.More': { en: 'More', fr: 'Plus' },

  'more.account': { en: 'Account', fr: 'Compte' },
  'more.signOut': { en: 'Sign out', fr: 'Se déconnecter', frCA: 'Fermer la session' },
  'more.delete': { en: 'Delete account', fr: 'Supprimer le compte' },

  'deletion.lose': { en: 'What you would lose', fr: 'Ce que vous perdriez' },
  'deletion.warning': {
    en: 'Unspent points and gift card codes are lost for good.',
    fr: 'Les points non dépensés et les codes de cartes cadeaux seront perdus pour de bon.',
    frCA: 'Les points non dépensés et les codes de cartes-cadeaux seront perdus pour de bon.',
  },
  'deletion.warningHint': {
    en: 'Spend your points and copy your codes first.',
    fr: 'Dépensez d’abord vos points et copiez vos codes.',
  },
  'deletion.pending': { en: 'Pending points', fr: 'Points en attente' },
  'deletion.how': {
    en: 'You are signed out on every device now, and your personal data is erased after {{days}} days. Signing in before then cancels the request. Money records are kept with no link to you.',
    fr: 'Vos sessions prennent fin dès maintenant sur tous vos appareils, et vos données personnelles sont effacées après {{days}} jours. Vous reconnecter d’ici là annule la demande. Les écritures comptables sont conservées sans lien avec vous.',
  },
  'deletion.confirm': { en: 'Delete my account', fr: 'Supprimer mon compte' },
  'deletion.keep': { en: 'Keep my account', fr: 'Garder mon compte' },
  'deletion.scheduled': {
    en: 'Your account will be erased on {{date}}.',
    fr: 'Votre compte sera effacé le {{date}}.',
  },
  'deletion.scheduledHint': {
    en: 'To keep it, sign in again before that day.',
    fr: 'Pour le garder, reconnectez-vous avant cette date.',
  },
  'deletion.cancelled': {
    en: 'Your account will not be erased.',
    fr: 'Votre compte ne sera pas effacé.',
  },
  'deletion.cancelledHint': {
    en: 'Signing in has cancelled your deletion request.',
    fr: 'Votre connexion a annulé la demande de suppression.',
  },
  'deletion.unsure': {
    en: 'We cannot tell yet whether your request arrived.',
    fr: 'Nous ne savons pas encore si votre demande est arrivée.',
  },
  'deletion.unsureHint': {
    en: 'If it did, you will be signed out and get an email with the date. Signing in again cancels it.',
    fr: 'Si oui, votre session prendra fin et vous recevrez un e-mail avec la date. Vous reconnecter annule la demande.',
    frCA: 'Si oui, votre session prendra fin et vous recevrez un courriel avec la date. Vous reconnecter annule la demande.',
  },
} as const;
