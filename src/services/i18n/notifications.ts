export const notifications = {
  'inbox.title': { en: 'Notifications', fr: 'Notifications' },
  'inbox.unread': { en: 'Unread', fr: 'Non lue' },
  'inbox.unreadCount_one': { en: '{{count}} unread', fr: '{{count}} non lue' },
  'inbox.unreadCount_other': { en: '{{count}} unread', fr: '{{count}} non lues' },
  'inbox.readAll': { en: 'Mark all as read', fr: 'Tout marquer comme lu' },
  'inbox.empty': { en: 'Nothing yet', fr: 'Rien pour l’instant' },
  'inbox.emptyHint': {
    en: 'News of your points, your cards and new deals arrives here.',
    fr: 'Les nouvelles de vos points, de vos cartes et des offres arrivent ici.',
  },
  'inbox.gone': { en: 'This is no longer available.', fr: 'Ce contenu n’est plus disponible.' },

  'push.cashback': {
    en: 'Get told when this cashback is tracked.',
    fr: 'Recevez une alerte dès que ce cashback est enregistré.',
    frCA: 'Recevez une alerte dès que cette remise est enregistrée.',
  },
  'push.off': { en: 'This phone shows no alerts.', fr: 'Ce téléphone n’affiche aucune alerte.' },
  'push.offHint': {
    en: 'Notifications still arrive in the app.',
    fr: 'Les notifications arrivent quand même dans l’appli.',
  },
  'push.turnOn': { en: 'Turn on alerts', fr: 'Activer les alertes' },
  'push.notNow': { en: 'Not now', fr: 'Plus tard' },

  'notify.transaction': { en: 'Points and cards', fr: 'Points et cartes' },
  'notifyHint.transaction': {
    en: 'Cashback, gift cards and refunds',
    fr: 'Cashback, cartes cadeaux et sommes rendues',
    frCA: 'Remises, cartes-cadeaux et sommes rendues',
  },
  'notify.deal': { en: 'New deals', fr: 'Nouvelles offres' },
  'notifyHint.deal': { en: 'At most once a day', fr: 'Une fois par jour au plus' },
  'notify.nearby': { en: 'Nearby deals', fr: 'Offres à proximité' },
  'notifyHint.nearby': {
    en: 'Around where you last looked',
    fr: 'Près de votre dernière recherche',
  },
  'notify.dining': { en: 'Dining', fr: 'Restaurants' },
  'notifyHint.dining': {
    en: 'Bookings and new discounts',
    fr: 'Réservations et nouvelles réductions',
    frCA: 'Tables et nouveaux rabais',
  },
  'notify.reward': { en: 'Recognition', fr: 'Mérites' },
  'notifyHint.reward': {
    en: 'Rewards, and credit from colleagues',
    fr: 'Primes, et mercis de collègues',
  },
  'notify.news': { en: 'Company news', fr: 'Actualités' },
  'notifyHint.news': { en: 'From your employer', fr: 'De votre entreprise' },
  'notify.mention': { en: 'Mentions', fr: 'Mentions' },
  'notifyHint.mention': { en: 'When a comment names you', fr: 'Quand on vous cite' },
  'notify.comment': { en: 'Comments', fr: 'Réponses' },
  'notifyHint.comment': { en: 'On your posts', fr: 'À vos publications' },
  'notify.ad_interest': { en: 'Classifieds', fr: 'Annonces' },
  'notifyHint.ad_interest': { en: 'Offers and messages', fr: 'Offres et messages' },
} as const;
