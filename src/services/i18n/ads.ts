export const ads = {
  'ads.title': { en: 'Classifieds', fr: 'Petites annonces' },
  'ads.hint': { en: 'Only your colleagues see these.', fr: 'Seuls vos collègues les voient.' },
  'ads.search': { en: 'Search ads', fr: 'Chercher une annonce' },
  'ads.mine': { en: 'My ads', fr: 'Mes annonces' },
  'ads.post': { en: 'Post an ad', fr: 'Déposer une annonce' },
  'ads.empty': { en: 'Nothing is for sale yet', fr: 'Rien n’est encore en vente' },
  'ads.noneMine': { en: 'You have no ads', fr: 'Vous n’avez aucune annonce' },
  'ads.emptyHint': {
    en: 'A photo and a price are enough to start.',
    fr: 'Une photo et un prix suffisent pour commencer.',
  },
  'ads.noMatch': { en: 'No ad matches', fr: 'Aucune annonce ne correspond' },
  'ads.noMatchHint': {
    en: 'Try other words, or fewer filters.',
    fr: 'Essayez d’autres mots, ou moins de filtres.',
  },
  'ads.minPrice': { en: 'Lowest price (₹)', fr: 'Prix minimum (₹)' },
  'ads.maxPrice': { en: 'Highest price (₹)', fr: 'Prix maximum (₹)' },
  'ads.backwards': {
    en: 'This is below the lowest price.',
    fr: 'Il est inférieur au prix minimum.',
  },
  'filter.title': { en: 'Filters', fr: 'Filtres' },
  'filter.apply': { en: 'Apply', fr: 'Appliquer' },
  'filter.clear': { en: 'Clear', fr: 'Effacer' },

  'adCategory.electronics': { en: 'Electronics', fr: 'Électronique' },
  'adCategory.furniture': { en: 'Furniture', fr: 'Meubles' },
  'adCategory.appliances': { en: 'Appliances', fr: 'Appareils ménagers' },
  'adCategory.vehicles': { en: 'Vehicles', fr: 'Véhicules' },
  'adCategory.books': { en: 'Books', fr: 'Livres' },
  'adCategory.kids': { en: 'Kids', fr: 'Enfants' },
  'adCategory.housing': { en: 'Housing', fr: 'Logement' },
  'adCategory.other': { en: 'Other', fr: 'Autre' },

  'ad.reserved': { en: 'Reserved', fr: 'Réservé' },
  'ad.sold': { en: 'Sold', fr: 'Vendu' },
  'ad.deleted': { en: 'Ad withdrawn', fr: 'Annonce retirée' },
  'ad.photos': { en: 'Photos', fr: 'Photos' },
  'ad.interested': { en: 'I’m interested', fr: 'Ça m’intéresse' },
  'ad.makeOffer': { en: 'Make offer', fr: 'Faire une offre' },
  'ad.edit': { en: 'Edit', fr: 'Modifier' },
  'ad.markSold': { en: 'Mark sold', fr: 'Marquer comme vendu' },
  'ad.relist': { en: 'Put back on sale', fr: 'Remettre en vente' },

  'ad.title': { en: 'Title', fr: 'Titre' },
  'ad.price': { en: 'Price (₹)', fr: 'Prix (₹)' },
  'ad.description': { en: 'Description (optional)', fr: 'Description (facultative)' },
  'ad.category': { en: 'Category', fr: 'Catégorie' },
  'ad.publish': { en: 'Publish', fr: 'Publier' },
  'ad.save': { en: 'Save', fr: 'Enregistrer' },
  'ad.waiting': { en: 'Waiting for the photos', fr: 'En attente des photos' },
  'ad.needPhoto': { en: 'Add at least one photo.', fr: 'Ajoutez au moins une photo.' },
  'ad.needTitle': { en: 'Say what you are selling.', fr: 'Dites ce que vous vendez.' },
  'ad.needCategory': { en: 'Choose a category.', fr: 'Choisissez une catégorie.' },
  'ad.priceRange': {
    en: 'It must be from {{min}} to {{max}}.',
    fr: 'Il doit aller de {{min}} à {{max}}.',
  },
  'ad.seeAbove': {
    en: 'Something above needs a change.',
    fr: 'Un champ ci-dessus est à corriger.',
  },
  'ad.notSaved': {
    en: 'Your ad may not be saved. What you wrote is kept.',
    fr: 'Votre annonce n’est peut-être pas enregistrée. Votre texte est conservé.',
  },

  'amount.notANumber': {
    en: 'Type an amount, such as 2500.',
    fr: 'Saisissez un montant, par exemple 2500.',
  },
  'amount.decimals': { en: 'Use at most two decimals.', fr: 'Deux décimales au plus.' },
  'amount.ambiguous': {
    en: 'The point could mean thousands or decimals. Leave it out, or give two decimals.',
    fr: 'Le point peut marquer les milliers ou les décimales. Retirez-le, ou donnez deux décimales.',
  },

  'bid.for': { en: '{{title}}, listed at {{price}}', fr: '{{title}}, en vente à {{price}}' },
  'bid.amount': { en: 'Your offer (₹)', fr: 'Votre offre (₹)' },
  'bid.send': { en: 'Send offer', fr: 'Envoyer l’offre' },
  'bid.sendAmount': { en: 'Offer {{amount}}', fr: 'Proposer {{amount}}' },
  'bid.zero': { en: 'An offer must be more than 0.', fr: 'Une offre doit dépasser 0.' },
  'bid.tooHigh': {
    en: 'An offer must be below {{price}}.',
    fr: 'Une offre doit être inférieure à {{price}}.',
  },
  'bid.reserved': { en: 'This item is reserved.', fr: 'Cet article est réservé.' },
  'bid.sold': { en: 'This item is sold.', fr: 'Cet article est vendu.' },
  'bid.deleted': { en: 'This ad was deleted.', fr: 'Cette annonce a été supprimée.' },

  'error.too_many_ads': {
    en: 'You have 20 ads on sale. Mark one as sold, or delete one.',
    fr: 'Vous avez 20 annonces en vente. Marquez-en une comme vendue, ou supprimez-en une.',
  },
  'error.not_on_sale': {
    en: 'It has been sold meanwhile.',
    fr: 'L’article a été vendu entre-temps.',
  },
  'error.offer_closed': {
    en: 'This offer is no longer open.',
    fr: 'Cette offre n’est plus ouverte.',
  },
  'error.thread_closed': {
    en: 'This person can no longer be reached.',
    fr: 'Cette personne n’est plus joignable.',
  },
} as const;
