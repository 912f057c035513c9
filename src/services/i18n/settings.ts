export const settings = {
  'settings.title': { en: 'Settings', fr: 'Paramètres' },
  'settings.togglesHint': {
    en: 'What you turn off is neither pushed nor emailed. You still find it under Notifications.',
    fr: 'Ce que vous désactivez ne déclenche plus d’alerte, mais reste dans vos notifications.',
  },
  'settings.emailAlerts': {
    en: 'Email alerts',
    fr: 'Alertes par e-mail',
    frCA: 'Alertes par courriel',
  },
  'settings.emailAlertsHint': {
    en: 'Receipts, and answers that you are waiting for',
    fr: 'Reçus, et réponses que vous attendez',
  },

  'help.title': { en: 'Help', fr: 'Aide' },
  'help.write': { en: 'Write to us', fr: 'Nous écrire' },
  'help.privacy': { en: 'Privacy policy', fr: 'Vie privée' },

  'question.points': { en: 'What is a point worth?', fr: 'Que vaut un point ?' },
  'answer.points': {
    en: '10 points are ₹1 in gift cards. Pending points can be spent once the shop confirms the order.',
    fr: '10 points valent 1\u00a0₹. Les points en attente se dépensent dès que la boutique confirme la commande.',
  },
  'question.missing': {
    en: 'Why does my order not show?',
    fr: 'Où est ma commande ?',
  },
  'answer.missing': {
    en: 'A shop takes up to 72 hours to report it, and only reports orders that began with a tap in this app.',
    fr: 'Une boutique met jusqu’à 72 heures à la déclarer, et seulement si vous êtes passé par l’appli.',
  },
  'question.employer': {
    en: 'What does my company see?',
    fr: 'Que voit mon entreprise ?',
  },
  'answer.employer': {
    en: 'Whether you use the app, and what you do in the feed. Never your orders, your balance or your cards.',
    fr: 'Si vous utilisez l’appli, et ce que vous faites dans le fil. Jamais vos commandes, votre solde ni vos cartes.',
  },
  'question.leaving': {
    en: 'What if I leave my company?',
    fr: 'Et si je quitte mon entreprise ?',
  },
  'answer.leaving': {
    en: 'Your points and cards stay yours. Ask us to add a personal address, so that you can still sign in.',
    fr: 'Vos points et vos cartes restent à vous. Demandez-nous d’ajouter une adresse personnelle pour vous connecter.',
  },
} as const;
