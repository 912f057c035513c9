export const payments = {
  'error.price_changed': { en: 'The price has changed.', fr: 'Le prix a changé.' },
  'error.too_many_pending': {
    en: 'Three orders are already waiting. Pay for one, or cancel it.',
    fr: 'Trois commandes attendent déjà. Payez-en une, ou annulez-la.',
  },
  'error.daily_limit': {
    en: 'You can buy cards worth up to ₹50,000 a day.',
    fr: 'Vous pouvez acheter jusqu’à 50\u00a0000\u00a0₹ de cartes par jour.',
  },
  'error.payment_unavailable': {
    en: 'The payment service cannot be reached. Nothing was paid.',
    fr: 'Le service de paiement est injoignable. Rien n’a été payé.',
  },
  'error.not_issued': { en: 'This order has no card.', fr: 'Cette commande n’a pas de carte.' },

  'order.pending': { en: 'Waiting for your payment', fr: 'En attente de votre paiement' },
  'order.issued': { en: 'Issued', fr: 'Émise' },
  'order.failed': { en: 'Not paid', fr: 'Non payée' },
  'order.refunded': { en: 'Refunded', fr: 'Remboursée' },

  'cause.declined': { en: 'The payment was declined.', fr: 'Le paiement a été refusé.' },
  'cause.cancelled': { en: 'The order was cancelled.', fr: 'La commande a été annulée.' },
  'cause.lapsed': { en: 'No payment came in time.', fr: 'Aucun paiement n’est arrivé à temps.' },
  'cause.unfilled': {
    en: 'When your payment came, the card could no longer be issued.',
    fr: 'À l’arrivée de votre paiement, la carte ne pouvait plus être émise.',
  },
  'cause.voided': { en: 'We have cancelled this card.', fr: 'Nous avons annulé cette carte.' },
  'cause.returned': { en: 'Your payment was sent back.', fr: 'Votre paiement a été renvoyé.' },

  'pay.card': { en: '{{amount}} {{brand}} card', fr: 'Carte {{brand}} de {{amount}}' },
  'pay.open': {
    en: 'Your order for a {{amount}} {{brand}} card is still open.',
    fr: 'Votre commande de carte {{brand}} de {{amount}} est en cours.',
  },
  'pay.view': { en: 'See the order', fr: 'Voir la commande' },
  'pay.notForSale': { en: 'Not for sale', fr: 'Pas en vente' },
  'pay.usePoints': { en: 'Use {{points}}', fr: 'Utiliser {{points}}' },
  'pay.pointsWorth': { en: 'They cover {{amount}}', fr: 'Ils couvrent {{amount}}' },
  'pay.discount': {
    en: 'Discount of {{rate}}',
    fr: 'Réduction de {{rate}}',
    frCA: 'Rabais de {{rate}}',
  },
  'pay.toPay': { en: 'To pay', fr: 'À payer' },
  'pay.pay': { en: 'Pay {{price}}', fr: 'Payer {{price}}' },
  'pay.final': {
    en: 'You pay through Razorpay. A card cannot be returned.',
    fr: 'Le paiement passe par Razorpay. Une carte ne peut pas être rendue.',
  },
  'pay.newPrice': { en: 'The price is now {{price}}.', fr: 'Le prix est maintenant de {{price}}.' },
  'pay.nothingPaid': { en: 'Nothing was paid.', fr: 'Rien n’a été payé.' },
  'pay.heldUntil': {
    en: 'Your card is held until {{time}}\u00a0IST. If you have just paid, it will appear here.',
    fr: 'Votre carte est réservée jusqu’à {{time}}\u00a0IST. Si vous venez de payer, elle apparaîtra ici.',
  },
  'pay.cancel': { en: 'Cancel the order', fr: 'Annuler la commande' },
  'pay.withBank': { en: 'Waiting for the bank', fr: 'En attente de la banque' },
  'pay.withBankHint': {
    en: 'Do not pay again. You get the card, or your money back, and we will tell you which.',
    fr: 'Ne payez pas de nouveau. Vous recevrez la carte ou votre argent, et nous vous préviendrons.',
  },
  'pay.noCard': { en: 'No card was issued.', fr: 'Aucune carte n’a été émise.' },
  'pay.pointsBack': {
    en: 'You have your {{points}} back.',
    fr: 'Vos {{points}} vous sont rendus.',
  },
  'pay.lateMoney': {
    en: 'If your bank took the money all the same, you get the card or a refund.',
    fr: 'Si votre banque a tout de même prélevé la somme, vous recevrez la carte ou votre argent.',
  },
  'pay.orderedOn': { en: 'Ordered on', fr: 'Commandée le' },
  'pay.price': { en: 'Price', fr: 'Prix' },
  'pay.points': { en: 'Points', fr: 'Points' },
  'pay.reference': { en: 'Order number', fr: 'Numéro de commande' },
  'pay.refund': { en: 'Refund', fr: 'Somme rendue' },
  'pay.refundDue': { en: 'We are sending it.', fr: 'L’envoi est en cours.' },
  'pay.refundSent': {
    en: 'Sent. A bank can take 7 working days to show it.',
    fr: 'Envoyée. La banque peut mettre 7 jours ouvrés à l’afficher.',
  },
} as const;
