export const cashback = {
  'tab.Cashback': { en: 'Cashback', fr: 'Cashback', frCA: 'Remises' },

  'error.no_cashback': {
    en: 'This brand no longer gives cashback.',
    fr: 'Cette marque ne propose plus de cashback.',
    frCA: 'Cette marque n’offre plus de remise en argent.',
  },
  'error.rate_changed': {
    en: 'The cashback rate has changed.',
    fr: 'Le taux de cashback a changé.',
    frCA: 'Le taux de la remise en argent a changé.',
  },

  'cashback.title': { en: 'Cashback', fr: 'Cashback', frCA: 'Remises en argent' },
  'cashback.pitch': {
    en: 'Start your shopping here and earn points on top of the brand’s own discounts.',
    fr: 'Commencez vos achats ici et gagnez des points en plus des réductions de la marque.',
    frCA: 'Commencez votre magasinage ici et gagnez des points en plus des rabais de la marque.',
  },
  'cashback.search': { en: 'Search brands', fr: 'Rechercher une marque' },
  'cashback.rate': { en: 'Up to {{rate}} as points', fr: 'Jusqu’à {{rate}} en points' },
  'cashback.rateShort': { en: 'Up to {{rate}}', fr: 'Jusqu’à {{rate}}' },
  'cashback.empty': { en: 'No brands found', fr: 'Aucune marque trouvée' },
  'cashback.emptyHint': {
    en: 'Brands appear here when they give cashback.',
    fr: 'Les marques apparaissent ici lorsqu’elles proposent du cashback.',
    frCA: 'Les marques apparaissent ici lorsqu’elles offrent une remise en argent.',
  },
  'cashback.noMatchHint': {
    en: 'Check the spelling, or try a shorter name.',
    fr: 'Vérifiez l’orthographe ou essayez un nom plus court.',
  },
  'cashback.example': {
    en: 'An order of {{amount}} earns up to {{points}}, worth {{worth}}.',
    fr: 'Une commande de {{amount}} rapporte jusqu’à {{points}}, soit {{worth}}.',
  },
  'cashback.terms': {
    en: 'Cashback terms',
    fr: 'Conditions du cashback',
    frCA: 'Conditions de la remise',
  },
  'cashback.window_one': {
    en: 'Points are confirmed about {{count}} day after the order',
    fr: 'Points confirmés environ {{count}} jour après l’achat',
  },
  'cashback.window_other': {
    en: 'Points are confirmed about {{count}} days after the order',
    fr: 'Points confirmés environ {{count}} jours après l’achat',
  },
  'cashback.how': { en: 'What happens next', fr: 'Et ensuite ?' },
  'cashback.stepCart': { en: 'Start with an empty cart', fr: 'Commencez avec un panier vide' },
  'cashback.stepCartHint': {
    en: 'Activate the deal, then fill your cart and pay in the same visit.',
    fr: 'Activez l’offre, puis remplissez votre panier et payez lors de la même visite.',
  },
  'cashback.stepPending': { en: 'Points show as pending', fr: 'Les points sont mis en attente' },
  'cashback.stepPendingHint': {
    en: 'Usually within 72 hours of your order.',
    fr: 'En général sous 72 heures après votre commande.',
  },
  'cashback.stepConfirmed': {
    en: 'Spend them on gift cards',
    fr: 'Échangez-les contre des cartes cadeaux',
    frCA: 'Échangez-les contre des cartes-cadeaux',
  },
  'cashback.stepConfirmedHint': {
    en: 'They are confirmed when the return window closes.',
    fr: 'Ils sont confirmés à la fin du délai de retour.',
  },
  'cashback.activate': { en: 'Activate Deal', fr: 'Activer l’offre' },
  'cashback.none': {
    en: 'This brand gives no cashback.',
    fr: 'Cette marque ne propose pas de cashback.',
    frCA: 'Cette marque n’offre pas de remise en argent.',
  },
  'cashback.offers': { en: 'Offers', fr: 'Offres' },
  'cashback.noOffers': { en: 'No offers right now', fr: 'Aucune offre pour le moment' },
  'cashback.newRate': {
    en: 'The rate has changed. It is now up to {{rate}}.',
    fr: 'Le taux a changé. Il est maintenant de {{rate}} au plus.',
  },
  'cashback.newRateHint': {
    en: 'Tap again to go on at this rate.',
    fr: 'Touchez de nouveau pour continuer à ce taux.',
  },
} as const;
