export const chat = {
  'chat.title': { en: 'Chats', fr: 'Discussions', frCA: 'Clavardages' },
  'chat.empty': { en: 'No chats yet', fr: 'Aucune discussion', frCA: 'Aucun clavardage' },
  'chat.emptyHint': {
    en: 'One starts when you answer an ad, or a colleague answers yours.',
    fr: 'Répondez à une annonce, ou attendez qu’on réponde à la vôtre.',
  },
  'chat.unread': { en: 'Unread: {{count}}', fr: 'Non lus : {{count}}' },
  'began.buyer': { en: 'You are interested.', fr: 'Cette annonce vous intéresse.' },
  'began.seller': { en: '{{name}} is interested.', fr: 'Votre annonce intéresse {{name}}.' },
  'chat.nobody': { en: 'Former member', fr: 'Ancien membre' },
  'chat.left': { en: '{{name}} has left the company.', fr: '{{name}} a quitté l’entreprise.' },
  'chat.away': { en: '{{name}} cannot be reached here.', fr: '{{name}} n’est pas joignable ici.' },
  'chat.erased': {
    en: 'This person deleted their account, and their messages went with it.',
    fr: 'Cette personne a supprimé son compte, et ses messages avec.',
  },

  'chat.label': { en: 'Message', fr: 'Message' },
  'chat.send': { en: 'Send the message', fr: 'Envoyer le message' },
  'chat.sending': { en: 'Sending…', fr: 'Envoi…' },
  'chat.sent': { en: 'Sent', fr: 'Envoyé' },
  'chat.failed': { en: 'Not sent', fr: 'Non envoyé' },
  'chat.again': { en: 'Send again', fr: 'Renvoyer' },
  'chat.discard': { en: 'Discard the message', fr: 'Abandonner le message' },

  'chat.offerOf': { en: 'Offer: {{amount}}', fr: 'Offre : {{amount}}' },
  'chat.open': { en: 'Waiting for an answer', fr: 'En attente de réponse' },
  'chat.accepted': { en: 'Accepted', fr: 'Acceptée' },
  'chat.declined': { en: 'Declined', fr: 'Refusée' },
  'chat.replaced': { en: 'Replaced', fr: 'Remplacée' },
  'chat.accept': { en: 'Accept', fr: 'Accepter' },
  'chat.decline': { en: 'Decline', fr: 'Refuser' },
} as const;
