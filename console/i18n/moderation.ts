export const moderation = {
  'page.moderation': { en: 'Moderation', fr: 'Modération' },
  'moderation.reports': { en: 'Reported', fr: 'Signalements' },
  'moderation.posts': { en: 'Posts', fr: 'Publications' },
  'moderation.comments': { en: 'Comments', fr: 'Commentaires' },
  'moderation.none': { en: 'Nothing is waiting.', fr: 'Rien n’est en attente.' },
  'moderation.author': { en: 'Author', fr: 'Auteur' },
  'moderation.content': { en: 'Content', fr: 'Contenu' },
  'moderation.photo': { en: 'Its photo, at full size', fr: 'Sa photo, en grand' },
  'moderation.remove': { en: 'Remove', fr: 'Supprimer' },
  'moderation.removeHint': {
    en: 'It is deleted for everyone, for good.',
    fr: 'La suppression vaut pour tous, et est définitive.',
  },
  'moderation.keep': { en: 'Keep', fr: 'Conserver' },
  'moderation.keepHint': {
    en: 'It stays up, and its reports are closed.',
    fr: 'Le contenu reste visible, et ses signalements sont clos.',
  },
  'reason.harassment': { en: 'Bullying or harassment', fr: 'Harcèlement' },
  'reason.inappropriate': { en: 'Not fit for work', fr: 'Contenu déplacé' },
  'reason.confidential': { en: 'Private or confidential', fr: 'Contenu confidentiel' },
  'reason.spam': { en: 'Spam or a scam', fr: 'Publicité ou fraude' },

  'action.post.remove': { en: 'Removed a post', fr: 'Publication supprimée' },
  'action.comment.remove': { en: 'Removed a comment', fr: 'Commentaire supprimé' },
  'action.report.close': { en: 'Closed a report', fr: 'Signalement clos' },
} as const;
