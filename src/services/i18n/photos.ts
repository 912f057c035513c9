export const photos = {
  'photo.one': { en: 'Your photo', fr: 'Votre photo' },
  'photo.nth': { en: 'Photo {{place}} of {{total}}', fr: 'Photo {{place}} sur {{total}}' },
  'photo.cover': { en: 'Cover photo', fr: 'Photo principale' },
  'photo.up': { en: 'Move the photo up', fr: 'Remonter la photo' },
  'photo.take': { en: 'Take a photo', fr: 'Prendre une photo' },
  'photo.choose': { en: 'Choose a photo', fr: 'Choisir une photo' },
  'photo.remove': { en: 'Remove the photo', fr: 'Retirer la photo' },
  'photo.retry': { en: 'Send the photo again', fr: 'Renvoyer la photo' },
  'photo.sending': { en: 'Sending… {{share}}', fr: 'Envoi… {{share}}' },
  'photo.ready': { en: 'Ready', fr: 'Prête' },
  'photo.failed': { en: 'Not sent.', fr: 'Non envoyée.' },
  'photo.unreadable': {
    en: 'This picture cannot be read. Choose another.',
    fr: 'Cette image est illisible. Choisissez-en une autre.',
  },
  'photo.tooMany': {
    en: 'There is no room for more photos.',
    fr: 'Il n’y a plus de place pour d’autres photos.',
  },
  'photo.cameraDenied': {
    en: 'The app may not use the camera.',
    fr: 'L’appli n’a pas accès à l’appareil photo.',
  },
  'photo.useGallery': { en: 'Use the gallery', fr: 'Ouvrir la galerie' },

  'viewer.larger': { en: 'Enlarge', fr: 'Agrandir' },
  'viewer.smaller': { en: 'Shrink', fr: 'Réduire' },
  'viewer.previous': { en: 'Previous', fr: 'Précédent' },
  'viewer.next': { en: 'Next', fr: 'Suivant' },
} as const;
