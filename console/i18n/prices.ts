export const prices = {
  'page.feeds': { en: 'Price feeds', fr: 'Flux de prix' },
  'hint.feeds': {
    en: 'Each is fetched every 6 hours. If it fails, its old prices stay for up to 7 days.',
    fr: 'Chacun est relevé toutes les 6 heures. En cas d’échec, ses anciens prix restent jusqu’à 7 jours.',
  },
  'file.prices': { en: 'Prices', fr: 'Prix' },
  'merchant.feed': { en: 'Price feed', fr: 'Flux de prix' },
  'merchant.feedHint': {
    en: 'The https address of its catalog, in Google Merchant’s format.',
    fr: 'L’adresse https de son catalogue, au format Google Merchant.',
  },
  'feed.none': {
    en: 'No merchant has a feed. Add one’s address under Merchants.',
    fr: 'Aucun marchand n’a de flux. Ajoutez son adresse dans Marchands.',
  },
  'feed.fetch': { en: 'Fetch now', fr: 'Relever' },
  'feed.age': { en: 'Age (hours)', fr: 'Âge (heures)' },
  'feed.size': { en: 'Size (KB)', fr: 'Taille (Ko)' },
  'feed.items': { en: 'Items', fr: 'Articles' },
  'feed.quotes': { en: 'On sale', fr: 'En vente' },
  'feed.due': { en: 'Waiting', fr: 'En attente' },
  'feed.fetching': { en: 'Fetching', fr: 'En cours' },
  'feed.idle': { en: 'Up to date', fr: 'À jour' },
  'feed.failed': { en: 'Failed', fr: 'Échec' },
  'feed.tried': { en: 'Last try', fr: 'Dernier essai' },
  'action.feed.fetch': { en: 'Asked for a price feed', fr: 'Flux de prix demandé' },
} as const;
