export const insights = {
  'insights.title': { en: 'Managerial insights', fr: 'Bilan d’équipe' },
  'insights.scope': {
    en: 'Your direct reports, in the last {{days}} days',
    fr: 'Votre équipe directe, sur {{days}} jours',
  },
  'insights.managersOnly': { en: 'This is for managers', fr: 'Réservé aux responsables' },
  'insights.noTeam': { en: 'Nobody reports to you', fr: 'Votre équipe est vide' },
  'insights.noTeamHint': {
    en: 'Your company’s admin sets who does.',
    fr: 'C’est l’admin de votre entreprise qui la définit.',
  },
  'insights.weekly': { en: 'Activity by week', fr: 'Activité par semaine' },
  'insights.days': { en: '{{from}} to {{to}}', fr: 'Du {{from}} au {{to}}' },
  'insights.postCount_one': { en: '{{count}} post', fr: '{{count}} publication' },
  'insights.postCount_other': { en: '{{count}} posts', fr: '{{count}} publications' },
  'insights.likeCount_one': { en: '{{count}} like', fr: '{{count}} j’aime' },
  'insights.likeCount_other': { en: '{{count}} likes', fr: '{{count}} j’aime' },
  'insights.unrecognised': { en: 'No recognition lately', fr: 'Sans bravo récent' },
  'insights.giveCredit': { en: 'Give credit', fr: 'Dire bravo' },
  'insights.allRecognised': {
    en: 'Everyone has had credit or a reward lately.',
    fr: 'Tout le monde a reçu un bravo ou une récompense.',
  },
  'insights.privacy': {
    en: 'Only the feed and rewards are counted. Orders, points and cards stay private.',
    fr: 'Seuls le fil et les récompenses comptent. Commandes, points et cartes restent privés.',
  },

  'figure.teamSize': { en: 'In your team', fr: 'Dans l’équipe' },
  'figure.participants': { en: 'Took part', fr: 'Ont participé' },
  'figure.posts': { en: 'Posts', fr: 'Publications' },
  'figure.comments': { en: 'Comments', fr: 'Commentaires' },
  'figure.likes': { en: 'Likes given', fr: 'J’aime donnés' },
  'figure.awards': { en: 'Rewards received', fr: 'Récompenses' },
} as const;
