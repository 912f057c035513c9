export const work = {
  'work.title': { en: 'Work', fr: 'Entreprise' },
  'work.hint': { en: 'Company news and rewards', fr: 'Actualités et primes' },
  'work.news': { en: 'Company news', fr: 'Actualité' },
  'work.reward': { en: 'Reward', fr: 'Récompense' },
  'work.pinned': { en: 'Pinned', fr: 'À la une' },
  'work.forYou': { en: 'You are in this one', fr: 'Vous en êtes' },
  'work.empty': { en: 'No news yet', fr: 'Aucune actualité' },
  'work.emptyHint': {
    en: 'What your company announces will be here.',
    fr: 'Les annonces de votre entreprise paraîtront ici.',
  },
  'work.youGot': { en: 'You got {{points}}.', fr: 'Vous recevez {{points}}.' },
  'work.private': {
    en: 'Your colleagues do not see the amount.',
    fr: 'Vos collègues ne voient pas le montant.',
  },
  'work.seeRewards': { en: 'See your points', fr: 'Voir vos points' },
  'work.recipients': { en: 'Well done', fr: 'Bravo à' },
  'work.others_one': { en: 'And {{count}} other', fr: 'Et {{count}} autre' },
  'work.others_other': { en: 'And {{count}} others', fr: 'Et {{count}} autres' },
} as const;
