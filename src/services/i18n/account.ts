export const account = {
  'tab.More': { en: 'More', fr: 'Plus' },

  'more.account': { en: 'Account', fr: 'Compte' },
  'more.signOut': { en: 'Sign out', fr: 'Se déconnecter', frCA: 'Fermer la session' },
  'more.delete': { en: 'Delete account', fr: 'Supprimer le compte' },

  'role.employee': { en: 'Employee', fr: 'Membre du personnel' },
  'role.manager': { en: 'Manager', fr: 'Responsable d’équipe', frCA: 'Gestionnaire' },
  'role.admin': { en: 'Admin', fr: 'Admin' },
  'role.left': { en: 'No longer with this company', fr: 'Ne fait plus partie de cette entreprise' },
  'error.read_only': {
    en: 'Admins only read in the app.',
    fr: 'Les admins ne peuvent que consulter l’appli.',
  },
  'role.readOnlyHint': {
    en: 'You see what your colleagues see, and earn no cashback. You can still spend your points.',
    fr: 'Vous voyez ce que voient vos collègues, sans gagner de cashback. Vous pouvez toujours dépenser vos points.',
    frCA: 'Vous voyez ce que voient vos collègues, sans obtenir de remise. Vous pouvez toujours dépenser vos points.',
  },
  'error.left_company': {
    en: 'You have left your company.',
    fr: 'Vous avez quitté votre entreprise.',
  },
  'role.leftHint': {
    en: 'Your points and gift cards are still yours. To sign in again you need a personal email on your account, which the Employee Perks team can add.',
    fr: 'Vos points et vos cartes restent à vous. Pour vous reconnecter, votre compte doit avoir une adresse personnelle, que l’équipe Employee Perks peut ajouter.',
  },
  'role.noWayBack': {
    en: 'Your work email cannot sign you in again.',
    fr: 'Votre adresse professionnelle ne permet plus de vous reconnecter.',
  },
  'role.signOutAnyway': {
    en: 'Sign out anyway',
    fr: 'Se déconnecter quand même',
    frCA: 'Fermer la session quand même',
  },

  'name.title': { en: 'Your name', fr: 'Votre nom' },
  'name.label': { en: 'Name', fr: 'Nom' },
  'name.missing': { en: 'Enter your name.', fr: 'Saisissez votre nom.' },
  'name.save': { en: 'Save', fr: 'Enregistrer' },
  'name.fromRoster': {
    en: 'Your company’s admin sets your name.',
    fr: 'L’admin de votre entreprise définit votre nom.',
  },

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
