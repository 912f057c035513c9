export const giftcards = {
  'error.storage': {
    en: 'Your device could not save this step, so nothing was spent. Free some space and try again.',
    fr: 'Votre appareil n’a pas pu enregistrer cette étape, donc rien n’a été dépensé. Libérez de l’espace, puis réessayez.',
  },
  'error.not_enough_points': {
    en: 'You do not have enough points.',
    fr: 'Vous n’avez pas assez de points.',
  },
  'error.out_of_stock': {
    en: 'This card has just sold out.',
    fr: 'Cette carte vient de s’épuiser.',
  },

  'toast.pinCopied': { en: 'PIN copied', fr: 'Code PIN copié', frCA: 'NIP copié' },

  'cards.catalog': { en: 'Gift cards', fr: 'Cartes cadeaux', frCA: 'Cartes-cadeaux' },
  'cards.one': { en: 'Gift card', fr: 'Carte cadeau', frCA: 'Carte-cadeau' },
  'cards.youHave': { en: 'You have {{points}} to spend.', fr: 'Vous avez {{points}} à dépenser.' },
  'cards.from': { en: 'From {{points}}', fr: 'Dès {{points}}' },
  'cards.empty': {
    en: 'No gift cards yet',
    fr: 'Pas encore de cartes cadeaux',
    frCA: 'Pas encore de cartes-cadeaux',
  },
  'cards.emptyHint': {
    en: 'Your points will keep until cards are in stock.',
    fr: 'Vos points sont conservés jusqu’à l’arrivée des cartes.',
  },
  'cards.choose': { en: 'Choose an amount', fr: 'Choisissez un montant' },
  'cards.redeem': { en: 'Redeem with points', fr: 'Échanger mes points' },
  'cards.notEnough': { en: 'Not enough points', fr: 'Points insuffisants' },
  'cards.short': { en: 'You need {{points}} more.', fr: 'Il vous manque {{points}}.' },
  'cards.outOfStock': { en: 'Out of stock', fr: 'Épuisée' },
  'cards.validity': {
    en: 'Every card is valid for at least {{days}} days.',
    fr: 'Chaque carte est valable au moins {{days}} jours.',
  },
  'cards.mine': { en: 'My gift cards', fr: 'Mes cartes cadeaux', frCA: 'Mes cartes-cadeaux' },
  'cards.mineHint': {
    en: 'Tap a code to copy it. Your cards also open offline.',
    fr: 'Touchez un code pour le copier. Vos cartes s’ouvrent aussi hors ligne.',
  },
  'cards.mineEmptyHint': {
    en: 'Cards that you redeem or buy are kept here.',
    fr: 'Vos cartes, échangées ou achetées, sont conservées ici.',
  },
  'cards.browse': {
    en: 'Browse gift cards',
    fr: 'Voir les cartes cadeaux',
    frCA: 'Voir les cartes-cadeaux',
  },
  'cards.code': { en: 'Card code', fr: 'Code de la carte' },
  'cards.pin': { en: 'PIN', fr: 'Code PIN', frCA: 'NIP' },
  'cards.validThrough': { en: 'Valid through {{date}}', fr: 'Valable jusqu’au {{date}}' },
  'cards.expiredOn': { en: 'Expired on {{date}}', fr: 'Expirée le {{date}}' },
  'cards.search': { en: 'Search brands', fr: 'Chercher une marque' },
  'cards.either': { en: '{{points}} or {{price}}', fr: '{{points}} ou {{price}}' },
  'cards.off': { en: '{{rate}} off', fr: '−{{rate}}' },
  'cards.discount': {
    en: '{{rate}} off when you buy',
    fr: '{{rate}} de réduction à l’achat',
    frCA: '{{rate}} de rabais à l’achat',
  },
  'cards.buy': { en: 'Buy for {{price}}', fr: 'Acheter pour {{price}}' },
  'cards.howToUse': { en: 'How to use it', fr: 'Mode d’emploi' },
  'cards.terms': { en: 'Terms', fr: 'Conditions' },
  'cards.open': { en: 'Barcode and details', fr: 'Code-barres et détails' },
  'cards.barcode': { en: 'The code, for a scanner', fr: 'Le code, pour la caisse' },
  'cards.markUsed': { en: 'Mark as used', fr: 'Marquer comme utilisée' },
  'cards.markUnused': { en: 'Mark as not used', fr: 'Marquer comme non utilisée' },
  'cards.usedOn': { en: 'Used on {{date}}', fr: 'Utilisée le {{date}}' },
  'cards.show': { en: 'Show', fr: 'Afficher' },
  'cards.noneHere': { en: 'Nothing here', fr: 'Rien ici' },
  'cards.saved': { en: 'You saved {{amount}}.', fr: 'Vous avez économisé {{amount}}.' },
  'cards.paidInPoints': { en: 'Your points paid for it.', fr: 'Vos points l’ont payée.' },

  'shelf.ready': { en: 'Ready to use', fr: 'À utiliser' },
  'shelf.past': { en: 'Used or expired', fr: 'Anciennes' },
  'shelf.notIssued': { en: 'Failed or refunded', fr: 'Sans suite' },

  'use.online': { en: 'Online only', fr: 'En ligne seulement' },
  'use.store': { en: 'In stores only', fr: 'En magasin seulement' },
  'use.both': { en: 'Online and in stores', fr: 'En ligne et en magasin' },

  'checkout.title': { en: 'Checkout', fr: 'Récapitulatif' },
  'checkout.balance': { en: 'Your balance', fr: 'Votre solde' },
  'checkout.before': { en: 'Balance before', fr: 'Solde initial' },
  'checkout.cost': { en: 'This card', fr: 'Cette carte' },
  'checkout.after': { en: 'Balance after', fr: 'Solde restant' },
  'checkout.confirm': { en: 'Confirm and spend {{points}}', fr: 'Dépenser {{points}}' },
  'checkout.final': {
    en: 'The card is issued at once and kept in My gift cards. It cannot be returned or changed back into points.',
    fr: 'La carte est émise aussitôt et conservée dans Mes cartes cadeaux. Elle ne peut être ni rendue ni reconvertie en points.',
    frCA: 'La carte est émise aussitôt et conservée dans Mes cartes-cadeaux. Elle ne peut être ni rendue ni reconvertie en points.',
  },
  'checkout.unsettled': {
    en: 'We are still confirming your {{amount}} {{brand}} card.',
    fr: 'Nous confirmons encore votre carte {{brand}} de {{amount}}.',
  },
  'checkout.unsettledHint': {
    en: 'It will be finished when the server answers. You will not be charged twice.',
    fr: 'La commande aboutira dès que le serveur répondra. Vos points ne seront pas débités deux fois.',
  },
  'checkout.checkAgain': { en: 'Check again', fr: 'Vérifier à nouveau' },
  'checkout.ready': {
    en: 'Your {{brand}} gift card is ready.',
    fr: 'Votre carte cadeau {{brand}} est prête.',
    frCA: 'Votre carte-cadeau {{brand}} est prête.',
  },
  'checkout.refused': {
    en: 'Your {{amount}} {{brand}} card was not issued. Nothing was spent.',
    fr: 'Votre carte {{brand}} de {{amount}} n’a pas été émise. Rien n’a été dépensé.',
  },
  'checkout.checking': { en: 'Checking…', fr: 'Vérification…' },
  'checkout.oneAtATime': {
    en: 'You can order this card once that one is settled.',
    fr: 'Vous pourrez commander cette carte une fois l’autre commande terminée.',
  },
  'checkout.unreadable': {
    en: 'Your device cannot tell whether an order is still open.',
    fr: 'Votre appareil ne peut pas dire si une commande est encore en cours.',
  },
  'checkout.unreadableHint': {
    en: 'New orders wait, so that you are not charged twice. If this lasts, look at your cards, then sign out and in again.',
    fr: 'Les nouvelles commandes attendent, pour éviter un double débit. Si cela persiste, consultez vos cartes, puis déconnectez-vous et reconnectez-vous.',
  },
} as const;
