export const common = {
  'app.name': { en: 'Employee Perks', fr: 'Employee Perks' },

  'common.back': { en: 'Back', fr: 'Retour' },
  'common.retry': { en: 'Try again', fr: 'Réessayer' },
  'common.loading': { en: 'Loading', fr: 'Chargement' },
  'common.all': { en: 'All', fr: 'Tout' },
  'common.search': { en: 'Search', fr: 'Rechercher' },
  'common.copy': { en: 'Copy', fr: 'Copier' },
  'common.showMore': { en: 'Show more', fr: 'Afficher la suite' },
  'common.clearSearch': { en: 'Clear search', fr: 'Effacer la recherche' },
  'common.points_one': { en: '{{number}} point', fr: '{{number}} point' },
  'common.points_other': { en: '{{number}} points', fr: '{{number}} points' },
  'common.dismiss': { en: 'Dismiss', fr: 'Fermer' },
  'common.cancel': { en: 'Cancel', fr: 'Annuler' },
  'common.language': { en: 'Language', fr: 'Langue' },
  'common.systemSettings': { en: 'Open phone settings', fr: 'Ouvrir les réglages' },

  'ago.now': { en: 'Just now', fr: 'À l’instant' },
  'ago.minutes': { en: '{{count}} min ago', fr: 'Il y a {{count}} min' },
  'ago.hours': { en: '{{count}} h ago', fr: 'Il y a {{count}} h' },
  'ago.days_one': { en: '{{count}} day ago', fr: 'Il y a {{count}} jour' },
  'ago.days_other': { en: '{{count}} days ago', fr: 'Il y a {{count}} jours' },

  'updated.now': { en: 'Updated just now', fr: 'Mis à jour à l’instant' },
  'updated.minutes_one': {
    en: 'Updated {{count}} minute ago',
    fr: 'Mis à jour il y a {{count}} minute',
  },
  'updated.minutes_other': {
    en: 'Updated {{count}} minutes ago',
    fr: 'Mis à jour il y a {{count}} minutes',
  },
  'updated.hours_one': {
    en: 'Updated {{count}} hour ago',
    fr: 'Mis à jour il y a {{count}} heure',
  },
  'updated.hours_other': {
    en: 'Updated {{count}} hours ago',
    fr: 'Mis à jour il y a {{count}} heures',
  },
  'updated.days_one': { en: 'Updated {{count}} day ago', fr: 'Mis à jour il y a {{count}} jour' },
  'updated.days_other': {
    en: 'Updated {{count}} days ago',
    fr: 'Mis à jour il y a {{count}} jours',
  },

  'error.title': { en: 'This did not load', fr: 'Le chargement a échoué' },
  'error.goneTitle': { en: 'Not available', fr: 'Non disponible' },
  'error.offline': { en: "You're offline.", fr: 'Vous êtes hors ligne.' },
  'error.notSaved': {
    en: 'Connect to the internet to see this.',
    fr: 'Connectez-vous à Internet pour voir ce contenu.',
  },
  'error.unreachable': { en: 'The server cannot be reached.', fr: 'Le serveur est injoignable.' },
  'error.not_found': {
    en: 'This has been removed, or is not offered to your company.',
    fr: 'Ce contenu a été retiré ou n’est pas proposé à votre entreprise.',
  },
  'error.internal': {
    en: 'Something went wrong on our side.',
    fr: 'Un problème est survenu de notre côté.',
  },
  'error.refused': {
    en: 'The server did not accept this request.',
    fr: 'Le serveur n’a pas accepté cette demande.',
  },
  'error.rate_limited': {
    en: 'That is too many in a short time. Try again later.',
    fr: 'C’est trop en si peu de temps. Réessayez plus tard.',
  },
  'error.moreTitle': { en: 'The rest did not load', fr: 'La suite n’a pas pu être chargée' },
  'error.unexpected': {
    en: 'Something went wrong. Please try again.',
    fr: 'Un problème est survenu. Veuillez réessayer.',
  },
  'error.crashTitle': {
    en: 'This screen could not be shown',
    fr: 'Cet écran n’a pas pu s’afficher',
  },
  'error.crashHint': {
    en: 'Your points and gift cards are safe.',
    fr: 'Vos points et vos cartes cadeaux sont intacts.',
    frCA: 'Vos points et vos cartes-cadeaux sont intacts.',
  },

  'toast.codeCopied': { en: 'Code copied', fr: 'Code copié' },
  'toast.copyFailed': {
    en: 'Could not copy. Please type it in instead.',
    fr: 'Copie impossible. Saisissez-le plutôt à la main.',
  },
  'toast.linkFailed': {
    en: 'No browser could open the link.',
    fr: 'Aucun navigateur n’a pu ouvrir le lien.',
  },
} as const;
