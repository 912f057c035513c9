export const moderation = {
  'menu.post': {
    en: 'Report or block: {{name}}’s post',
    fr: 'Signaler ou bloquer : publication de {{name}}',
  },
  'menu.comment': {
    en: 'Report or block: {{name}}’s comment',
    fr: 'Signaler ou bloquer : commentaire de {{name}}',
  },
  'menu.ad': {
    en: 'Report or block: {{name}}’s ad',
    fr: 'Signaler ou bloquer : annonce de {{name}}',
  },
  'menu.message': {
    en: 'Report or block: {{name}}’s message',
    fr: 'Signaler ou bloquer : message de {{name}}',
  },
  'menu.review': {
    en: 'Report or block: {{name}}’s review',
    fr: 'Signaler ou bloquer : avis de {{name}}',
  },

  'delete.review': { en: 'Delete your review', fr: 'Supprimer votre avis' },
  'delete.ad': { en: 'Delete your ad', fr: 'Supprimer votre annonce' },
  'delete.post': { en: 'Delete your post', fr: 'Supprimer votre publication' },
  'delete.comment': { en: 'Delete your comment', fr: 'Supprimer votre commentaire' },
  'delete.hint': { en: 'This cannot be undone.', fr: 'C’est définitif.' },
  'delete.confirm': { en: 'Delete', fr: 'Supprimer' },

  'report.action': { en: 'Report', fr: 'Signaler' },
  'report.why': { en: 'What is wrong with it?', fr: 'Quel est le problème ?' },
  'report.hint': {
    en: 'Your company’s admins will look at it. They are not told who reported it.',
    fr: 'Les admins de votre entreprise l’examineront, sans savoir qui l’a signalé.',
  },
  'report.sent': { en: 'Reported. Thank you.', fr: 'Signalé. Merci.' },
  'reason.harassment': { en: 'Bullying or harassment', fr: 'Harcèlement' },
  'reason.inappropriate': { en: 'Not fit for work', fr: 'Contenu déplacé' },
  'reason.confidential': { en: 'Private or confidential', fr: 'Contenu confidentiel' },
  'reason.spam': { en: 'Spam or a scam', fr: 'Publicité ou fraude' },

  'block.person': { en: 'Block {{name}}', fr: 'Bloquer {{name}}' },
  'block.hint': {
    en: 'You will not see what the other writes, and they cannot mention or message you. They are not told. You can undo it in Settings.',
    fr: 'Vous ne verrez plus vos contenus respectifs, et cette personne ne pourra plus vous citer ni vous écrire. Elle n’est pas prévenue. Vous pourrez la débloquer dans les paramètres.',
  },
  'block.confirm': { en: 'Block', fr: 'Bloquer' },
  'block.done': { en: 'You have blocked {{name}}.', fr: 'Vous avez bloqué {{name}}.' },
  'block.list': { en: 'Blocked people', fr: 'Personnes bloquées' },
  'block.undo': { en: 'Unblock', fr: 'Débloquer' },
  'block.none': { en: 'Nobody is blocked', fr: 'Aucun blocage' },
  'block.noneHint': {
    en: 'You can block someone from the menu on what they wrote.',
    fr: 'Vous pouvez bloquer une personne depuis le menu de ce qu’elle a écrit.',
  },
} as const;
