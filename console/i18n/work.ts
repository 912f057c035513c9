export const work = {
  'page.announcements': { en: 'News and rewards', fr: 'Actualités et récompenses' },
  'announce.news': { en: 'Write news', fr: 'Rédiger une actualité' },
  'announce.reward': { en: 'Announce a reward', fr: 'Annoncer une récompense' },
  'announceHint.news': {
    en: 'Everyone in your company is notified.',
    fr: 'Toute l’entreprise reçoit une notification.',
  },
  'announceHint.reward': {
    en: 'Everyone sees who is rewarded, and only they see how much. Points are paid at once, and you cannot take them back.',
    fr: 'Tout le monde voit les noms, et chacun son seul montant. Les points sont versés aussitôt, sans retour possible.',
  },
  'announcement.news': { en: 'News', fr: 'Actualité' },
  'announcement.reward': { en: 'Reward', fr: 'Récompense' },
  'announcement.edit': { en: 'Edit the announcement', fr: 'Modifier l’annonce' },
  'announcement.publish': { en: 'Publish', fr: 'Publier' },
  'announcement.title': { en: 'Title', fr: 'Titre' },
  'announcement.body': { en: 'Text', fr: 'Texte' },
  'announcement.pin': { en: 'Pin it to the top', fr: 'Mettre à la une' },
  'announcement.pinned': { en: 'Pinned', fr: 'À la une' },
  'announcement.removeHint': {
    en: 'It leaves the app and every inbox. Anyone it rewarded keeps their points.',
    fr: 'Elle disparaît de l’appli et des notifications. Les points versés restent acquis.',
  },

  'award.recipients': { en: 'Recipients', fr: 'Destinataires' },
  'award.add': { en: 'Add a recipient', fr: 'Ajouter une personne' },
  'award.file': { en: 'From a file', fr: 'Depuis un fichier' },
  'award.fileHint': {
    en: 'A CSV or Excel file with the columns email and points replaces the list.',
    fr: 'Un fichier CSV ou Excel aux colonnes email et points remplace la liste.',
  },
  'award.pointsOf': { en: 'Points for {{name}}', fr: 'Points pour {{name}}' },
  'award.remove': { en: 'Remove {{name}}', fr: 'Retirer {{name}}' },
  'award.total': {
    en: 'Recipients: {{people}}. Points: {{points}}, worth {{worth}}.',
    fr: 'Destinataires : {{people}}. Points : {{points}}, soit {{worth}}.',
  },
  'award.left': { en: 'The pool holds {{points}}.', fr: 'La réserve en contient {{points}}.' },
  'award.year': { en: 'Financial year', fr: 'Exercice' },

  'page.awards': { en: 'Awards', fr: 'Primes' },
  'pool.awards': { en: 'By person', fr: 'Par personne' },
  'pool.funding': { en: 'Funding', fr: 'Versements' },
  'pool.left': { en: 'Points in the pool', fr: 'Points en réserve' },
  'pool.worth': { en: 'Worth', fr: 'Valeur' },
  'pool.none': {
    en: 'The pool has never been funded. An operator does that.',
    fr: 'La réserve n’a jamais été alimentée. C’est le rôle d’un opérateur.',
  },
  'pool.fund': { en: 'Fund the pool', fr: 'Alimenter la réserve' },
  'pool.pointsHint': {
    en: '10 points are ₹1. A minus sign takes unused points out.',
    fr: '10 points valent 1 ₹. Un signe moins retire des points inutilisés.',
  },
  'pool.reasonHint': {
    en: 'Such as an invoice number. The company’s admins read it.',
    fr: 'Un numéro de facture, par exemple. Les admins de l’entreprise le lisent.',
  },

  'error.not_enough_budget': {
    en: 'The pool does not hold that many points.',
    fr: 'La réserve ne contient pas autant de points.',
  },
  'error.rate_limited': {
    en: 'That is too many in a short time. Try again later.',
    fr: 'C’est trop en si peu de temps. Réessayez plus tard.',
  },
  'action.announcement.add': { en: 'Made an announcement', fr: 'Annonce publiée' },
  'action.announcement.edit': { en: 'Edited an announcement', fr: 'Annonce modifiée' },
  'action.announcement.remove': { en: 'Removed an announcement', fr: 'Annonce supprimée' },
  'action.pool.fund': { en: 'Funded a pool', fr: 'Réserve alimentée' },
} as const;
