import type { Messages } from './en';

/** Where Canadian French differs from `fr`. */
export const frCA: Partial<Messages> = {
  'tab.Cashback': 'Remises',

  'error.no_cashback': 'Cette marque n’offre plus de remise en argent.',
  'error.mail_unavailable': 'Nous n’avons pas pu envoyer le courriel. Réessayez dans un instant.',

  'toast.pinCopied': 'NIP copié',
  'toast.cardReady': 'Votre carte-cadeau est prête.',

  'signIn.pitch':
    'Des offres vérifiées, des remises en argent et des cartes-cadeaux, grâce à votre employeur.',
  'signIn.email': 'Courriel professionnel',
  'signIn.noPassword':
    'Aucun mot de passe. Nous vous envoyons un code à usage unique par courriel.',
  'signIn.codeTitle': 'Consultez vos courriels',

  'offer.plusCashback': '+{{rate}} de remise',
  'offer.code': 'Code promotionnel',
  'offer.earnsNothing': 'Cette offre ne donne pas de remise en argent.',
  'offer.clickFailed': 'La remise en argent n’a pas pu être activée.',
  'offer.goOn': 'Continuer sans remise',

  'cashback.title': 'Remises en argent',
  'cashback.pitch':
    'Commencez votre magasinage ici et gagnez des points en plus des rabais de la marque.',
  'cashback.emptyHint': 'Les marques apparaissent ici lorsqu’elles offrent une remise en argent.',
  'cashback.stepConfirmed': 'Échangez-les contre des cartes-cadeaux',
  'cashback.none': 'Cette marque n’offre pas de remise en argent.',

  'rewards.worth': 'Soit {{amount}} en cartes-cadeaux',
  'rewards.redeem': 'Obtenir une carte-cadeau',
  'rewards.card': 'Carte-cadeau de {{amount}}',
  'rewards.emptyHint':
    'Activez une offre avant votre magasinage : votre commande apparaîtra ici dans les 72 heures.',
  'rewards.findCashback': 'Voir les remises',

  'cards.catalog': 'Cartes-cadeaux',
  'cards.one': 'Carte-cadeau',
  'cards.empty': 'Pas encore de cartes-cadeaux',
  'cards.mine': 'Mes cartes-cadeaux',
  'cards.browse': 'Voir les cartes-cadeaux',
  'cards.pin': 'NIP',

  'checkout.final':
    'La carte est émise aussitôt et conservée dans Mes cartes-cadeaux. Elle ne peut être ni rendue ni reconvertie en points.',

  'more.signOut': 'Fermer la session',

  'deletion.warning':
    'Les points non dépensés et les codes de cartes-cadeaux seront perdus pour de bon.',

  'category.apparel': 'Vêtements',
  'category.entertainment': 'Divertissement',
  'category.fuel': 'Essence',
  'category.groceries': 'Épicerie',
  'category.shopping': 'Magasinage',
};
