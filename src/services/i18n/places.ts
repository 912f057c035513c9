export const places = {
  'location.use': { en: 'Use my location', fr: 'Utiliser ma position' },
  'location.askable': { en: 'See what is nearest', fr: 'Voir ce qui est proche' },
  'location.locating': { en: 'Finding where you are…', fr: 'Recherche de votre position…' },
  'location.noFix': { en: 'Your position was not found', fr: 'Votre position est introuvable' },
  'location.refused': { en: 'Location is not allowed', fr: 'La position n’est pas autorisée' },
  'location.blocked': {
    en: 'Location is off for this app',
    fr: 'La position est désactivée pour cette appli',
  },

  'nearby.open': { en: 'Near me', fr: 'Près de moi' },
  'nearby.title': { en: 'Nearby deals', fr: 'Offres à proximité' },
  'nearby.all': { en: 'All nearby deals', fr: 'Toutes les offres à proximité' },
  'nearby.hint': { en: 'Within 10 km, nearest first.', fr: 'Dans un rayon de 10 km.' },
  'nearby.privacy': {
    en: 'Your position is rounded to about 100 m, and your company never sees it.',
    fr: 'Votre position est arrondie à 100 m environ, et votre entreprise ne la voit jamais.',
  },
  'nearby.empty': { en: 'No deal is near you', fr: 'Aucune offre près de vous' },
  'nearby.emptyHint': {
    en: 'The offers on Home work from anywhere.',
    fr: 'Les offres de l’accueil sont valables partout.',
  },
} as const;
