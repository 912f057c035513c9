export const prices = {
  'prices.title': { en: 'Price compare', fr: 'Comparer les prix' },
  'prices.hint': {
    en: 'What you really pay, after your cashback.',
    fr: 'Ce que vous payez vraiment, cashback déduit.',
    frCA: 'Ce que vous payez vraiment, remise déduite.',
  },
  'prices.search': { en: 'Search products', fr: 'Chercher un produit' },
  'prices.recent': { en: 'Recently compared', fr: 'Vus récemment' },
  'prices.products': { en: 'Products', fr: 'Produits' },
  'prices.empty': { en: 'No prices yet', fr: 'Pas encore de prix' },
  'prices.emptyHint': {
    en: 'They appear here as shops send them.',
    fr: 'Ils apparaîtront dès que les boutiques les enverront.',
  },
  'prices.noMatch': { en: 'No product matches', fr: 'Aucun produit ne correspond' },
  'prices.noMatchHint': {
    en: 'Try fewer words, such as the brand and the model.',
    fr: 'Essayez avec moins de mots, comme la marque et le modèle.',
  },
  'prices.from_one': { en: '{{price}} at {{count}} shop', fr: '{{price}} dans {{count}} boutique' },
  'prices.from_other': {
    en: 'From {{price}} at {{count}} shops',
    fr: 'Dès {{price}} dans {{count}} boutiques',
  },
  'prices.afterCashback': {
    en: '{{price}} after cashback',
    fr: '{{price}} après cashback',
    frCA: '{{price}} après remise',
  },
  'prices.best': { en: 'Best price', fr: 'Meilleur prix' },
  'prices.bestAfterCashback': {
    en: 'Best after cashback',
    fr: 'Meilleur après cashback',
    frCA: 'Meilleur après remise',
  },
  'prices.checked': { en: 'Checked {{when}}', fr: 'Relevé {{when}}' },
  'prices.giftCard': {
    en: 'Gift card at {{rate}} off',
    fr: 'Carte cadeau à −{{rate}}',
    frCA: 'Carte-cadeau à −{{rate}}',
  },
  'prices.footnote': {
    en: 'Cashback comes as points, if you open the shop from here. Offers, gift cards and delivery are not counted in these prices.',
    fr: 'Le cashback est versé en points, si vous ouvrez la boutique d’ici. Les offres, les cartes cadeaux et la livraison ne sont pas comptées dans ces prix.',
    frCA: 'La remise est versée en points, si vous ouvrez la boutique d’ici. Les offres, les cartes-cadeaux et la livraison ne sont pas comptées dans ces prix.',
  },
  'productCategory.phones': { en: 'Phones and tablets', fr: 'Téléphones et tablettes' },
  'productCategory.computers': { en: 'Computers', fr: 'Ordinateurs' },
  'productCategory.storage': { en: 'Storage', fr: 'Stockage' },
  'productCategory.appliances': { en: 'Home appliances', fr: 'Appareils ménagers' },
  'productCategory.other': { en: 'Other', fr: 'Autre' },

  'scan.title': {
    en: 'Scan a barcode',
    fr: 'Scanner un code-barres',
    frCA: 'Numériser un code-barres',
  },
  'scan.aim': {
    en: 'Hold the barcode inside the frame.',
    fr: 'Placez le code-barres dans le cadre.',
  },
  'scan.refused': { en: 'The camera is not allowed', fr: 'L’appareil photo n’est pas autorisé' },
  'scan.missing': { en: 'No camera can be used', fr: 'Aucun appareil photo ne répond' },
  'scan.otherWays': {
    en: 'Choose a picture of the barcode, or type its digits.',
    fr: 'Choisissez une photo du code-barres, ou saisissez ses chiffres.',
  },
  'scan.picture': { en: 'Choose a picture', fr: 'Choisir une photo' },
  'scan.noneInPicture': {
    en: 'No product barcode could be read in that picture.',
    fr: 'Aucun code-barres n’est lisible sur cette photo.',
  },
  'scan.digits': { en: 'Digits under the barcode', fr: 'Chiffres sous le code-barres' },
  'scan.badDigits': {
    en: 'One of these is wrong or missing. Include the small digits at both ends.',
    fr: 'Un chiffre est faux ou manque. N’oubliez pas ceux des deux bouts.',
  },
  'scan.lookUp': { en: 'Look it up', fr: 'Chercher' },
  'scan.unknown': { en: 'That barcode is not known', fr: 'Ce code-barres est inconnu' },
  'scan.busy': {
    en: 'No more barcodes can be looked up for now',
    fr: 'La recherche par code-barres est saturée',
  },
  'scan.silent': {
    en: 'The barcode look-up did not answer',
    fr: 'La recherche par code-barres ne répond pas',
  },
  'scan.typeName': {
    en: 'Type the product’s name instead.',
    fr: 'Saisissez plutôt le nom du produit.',
  },
} as const;
