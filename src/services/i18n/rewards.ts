export const rewards = {
  'tab.Rewards': { en: 'Rewards', fr: 'Récompenses' },

  'rewards.balance': { en: 'Available points', fr: 'Points disponibles' },
  'rewards.worth': {
    en: 'Worth {{amount}} in gift cards',
    fr: 'Soit {{amount}} en cartes cadeaux',
    frCA: 'Soit {{amount}} en cartes-cadeaux',
  },
  'rewards.pending_one': { en: '{{number}} point pending', fr: '{{number}} point en attente' },
  'rewards.pending_other': { en: '{{number}} points pending', fr: '{{number}} points en attente' },
  'rewards.rule': { en: '10 points are ₹1.', fr: '10 points valent 1 ₹.' },
  'rewards.saved': { en: '{{amount}} saved so far', fr: '{{amount}} épargnés à ce jour' },
  'rewards.redeem': {
    en: 'Redeem a gift card',
    fr: 'Obtenir une carte cadeau',
    frCA: 'Obtenir une carte-cadeau',
  },
  'rewards.history': { en: 'History', fr: 'Historique' },
  'rewards.filter': { en: 'Filter the history', fr: 'Filtrer l’historique' },
  'rewards.order': { en: '{{amount}} order at {{rate}}', fr: 'Commande de {{amount}} à {{rate}}' },
  'rewards.towardCard': {
    en: '{{amount}} toward a gift card',
    fr: '{{amount}} du prix d’une carte',
  },
  'rewards.card': {
    en: '{{amount}} gift card',
    fr: 'Carte cadeau de {{amount}}',
    frCA: 'Carte-cadeau de {{amount}}',
  },
  'rewards.owed': { en: '{{points}} owed', fr: '{{points}} à rembourser' },
  'rewards.owedHint': {
    en: 'They were taken back after you had spent them. Your next points pay this off first.',
    fr: 'Ils ont été repris alors que vous les aviez déjà dépensés. Vos prochains points les rembourseront d’abord.',
  },
  'rewards.returned': { en: 'Points returned', fr: 'Points restitués' },
  'rewards.takenBack': { en: 'Points taken back', fr: 'Points repris' },
  'rewards.adjustment': { en: 'Adjustment', fr: 'Ajustement' },
  'rewards.award': { en: 'Award from your company', fr: 'Récompense de votre entreprise' },
  'rewards.empty': { en: 'No points yet', fr: 'Pas encore de points' },
  'rewards.emptyHint': {
    en: 'Activate a deal before you shop, and your order shows here within 72 hours.',
    fr: 'Activez une offre avant vos achats : votre commande apparaîtra ici sous 72 heures.',
    frCA: 'Activez une offre avant votre magasinage : votre commande apparaîtra ici dans les 72 heures.',
  },
  'rewards.findCashback': { en: 'Find cashback', fr: 'Voir le cashback', frCA: 'Voir les remises' },
  'rewards.noMatch': { en: 'Nothing with this status', fr: 'Rien avec ce statut' },

  'status.pending': { en: 'Pending', fr: 'En attente' },
  'status.confirmed': { en: 'Confirmed', fr: 'Confirmé' },
  'status.rejected': { en: 'Rejected', fr: 'Refusé' },
} as const;
