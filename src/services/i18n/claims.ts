export const claims = {
  'visit.all': { en: 'Shop visits', fr: 'Visites en boutique' },
  'visit.allHint': {
    en: 'Is cashback missing? Claim it here.',
    fr: 'Il manque du cashback ? Réclamez-le ici.',
    frCA: 'Il manque une remise ? Réclamez-la ici.',
  },
  'visit.pick': {
    en: 'Each time that you opened a shop from the app.',
    fr: 'Chaque boutique ouverte depuis l’application.',
  },
  'visit.none': { en: 'No visits yet', fr: 'Pas encore de visite' },
  'visit.seeHistory': { en: 'See it in your history', fr: 'Voir dans l’historique' },
  'visit.waiting': { en: 'Waiting to be tracked', fr: 'En attente de suivi' },
  'visit.claimable': { en: 'No order was reported', fr: 'Aucune commande reçue' },
  'visit.closed': { en: 'No order was reported', fr: 'Aucune commande reçue' },
  'visit.tracked': { en: 'Order tracked', fr: 'Commande suivie' },
  'visit.open': { en: 'Claim being checked', fr: 'Demande à l’étude' },
  'visit.approved': { en: 'Claim approved', fr: 'Demande acceptée' },
  'visit.rejected': { en: 'Claim refused', fr: 'Demande refusée' },
  'visitHint.waiting': {
    en: 'If you ordered, the shop has until {{due}} to tell us. After that you can claim it here.',
    fr: 'Si vous avez commandé, la boutique a jusqu’au {{due}} pour nous le dire. Vous pourrez ensuite réclamer ici.',
  },
  'visitHint.claimable': {
    en: 'If you did order on this visit, claim it within 60 days.',
    fr: 'Si vous avez commandé lors de cette visite, réclamez sous 60 jours.',
  },
  'visitHint.closed': {
    en: 'The 60 days for a claim have passed.',
    fr: 'Les 60 jours pour réclamer sont passés.',
  },
  'visitHint.tracked': {
    en: 'The shop has told us of your order.',
    fr: 'La boutique nous a signalé votre commande.',
  },
  'visitHint.open': {
    en: 'We check it with the shop, and will tell you the answer.',
    fr: 'Nous vérifions auprès de la boutique, puis nous vous répondrons.',
  },
  'visitHint.approved': {
    en: 'The order is now in your history.',
    fr: 'La commande figure dans votre historique.',
  },
  'visitHint.rejected': { en: 'The reason is below.', fr: 'Le motif figure ci-dessous.' },

  'claim.make': {
    en: 'Claim missing cashback',
    fr: 'Réclamer le cashback',
    frCA: 'Réclamer la remise',
  },
  'claim.another': { en: 'Claim an order', fr: 'Réclamer une commande' },
  'claim.yours': { en: 'Your claim', fr: 'Votre demande' },
  'claim.amount': { en: 'Order total, without delivery (₹)', fr: 'Total, hors livraison (₹)' },
  'claim.needOrderId': {
    en: 'Type the number from the shop’s confirmation.',
    fr: 'Saisissez le numéro donné par la boutique.',
  },
  'claim.amountRange': {
    en: 'It must be above zero, and at most {{most}}.',
    fr: 'Il doit être positif, et de {{most}} au plus.',
  },
  'claim.where': {
    en: 'The shop’s confirmation has the number and the total.',
    fr: 'Le numéro et le total figurent sur la confirmation de la boutique.',
  },
  'claim.worth': {
    en: 'At {{rate}}, that is {{points}}.',
    fr: 'À {{rate}}, cela fait {{points}}.',
  },
  'claim.send': { en: 'Send claim', fr: 'Envoyer la demande' },
  'claim.push': { en: 'Hear as soon as it is answered', fr: 'Connaître la réponse aussitôt' },
  'error.too_early': {
    en: 'The shop still has time to report it. Claim it 72 hours after your visit.',
    fr: 'La boutique peut encore la signaler. Réclamez 72 heures après votre visite.',
  },
  'error.too_late': {
    en: 'The 60 days for a claim have passed.',
    fr: 'Les 60 jours pour réclamer sont passés.',
  },
  'error.already_claimed': {
    en: 'A claim for this visit or this order is already being checked.',
    fr: 'Une demande pour cette visite ou cette commande est déjà à l’étude.',
  },
  'error.already_tracked': {
    en: 'This order is already in your history.',
    fr: 'Cette commande figure déjà dans votre historique.',
  },

  'entry.sum': { en: 'Sum', fr: 'Somme' },
  'entry.notPaid': { en: 'Not paid', fr: 'Non versé' },
  'entry.reason': { en: 'Reason', fr: 'Motif' },
  'entry.noReason': {
    en: 'The shop reported it as cancelled, returned or not eligible, and did not say which.',
    fr: 'La boutique l’a déclarée annulée, retournée ou non admissible, sans autre précision.',
  },
  'entry.orderId': { en: 'Order number', fr: 'Numéro de commande' },
  'entry.orderedOn': { en: 'Ordered on', fr: 'Commandé le' },
  'entry.amount': { en: 'Order total', fr: 'Total' },
  'entry.rate': { en: 'Cashback rate', fr: 'Taux' },
  'entry.recordedOn': { en: 'Recorded on', fr: 'Inscrit le' },
  'entry.expected': {
    en: 'Expected around {{date}}, when the return window closes.',
    fr: 'Prévu vers le {{date}}, à la fin du délai de retour.',
  },
  'entry.overdue': {
    en: 'The return window closed on {{date}}. It is waiting for its last check.',
    fr: 'Le délai de retour a pris fin le {{date}}. Il reste un dernier contrôle.',
  },
  'entry.corrections': { en: 'Corrected since', fr: 'Corrigé depuis' },
} as const;
