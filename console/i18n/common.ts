export const common = {
  'shell.name': { en: 'Employee Perks', fr: 'Employee Perks' },
  'shell.skip': { en: 'Skip to the page', fr: 'Aller au contenu' },
  'shell.menu': { en: 'Menu', fr: 'Menu' },
  'shell.language': { en: 'Language', fr: 'Langue' },
  'shell.signOut': { en: 'Sign out', fr: 'Se déconnecter', frCA: 'Fermer la session' },

  'signIn.title': { en: 'Employee Perks console', fr: 'Console Employee Perks' },
  'signIn.hint': {
    en: 'For company admins, curators and operators.',
    fr: 'Pour les admins d’entreprise, les curateurs et les opérateurs.',
  },
  'signIn.send': { en: 'Send code', fr: 'Envoyer le code' },
  'signIn.code': { en: 'Code', fr: 'Code' },
  'signIn.sentTo': { en: 'We sent it to {{email}}.', fr: 'Nous l’avons envoyé à {{email}}.' },
  'signIn.enter': { en: 'Sign in', fr: 'Se connecter', frCA: 'Ouvrir une session' },
  'signIn.again': { en: 'Ask for a code again', fr: 'Redemander un code' },

  'common.save': { en: 'Save', fr: 'Enregistrer' },
  'common.cancel': { en: 'Cancel', fr: 'Annuler' },
  'common.edit': { en: 'Edit', fr: 'Modifier' },
  'common.withdraw': { en: 'Withdraw', fr: 'Retirer' },
  'common.retire': { en: 'Retire', fr: 'Archiver' },
  'common.restore': { en: 'Restore', fr: 'Rétablir' },
  'common.retry': { en: 'Try again', fr: 'Réessayer' },
  'common.loading': { en: 'Loading', fr: 'Chargement' },
  'common.discard': { en: 'Discard what you typed?', fr: 'Abandonner votre saisie ?' },

  'table.search': { en: 'Search', fr: 'Rechercher' },
  'table.any': { en: '{{label}}: all', fr: '{{label}} : tout' },
  'table.export': { en: 'Export CSV', fr: 'Exporter en CSV' },
  'table.actions': { en: 'Actions', fr: 'Actions' },
  'table.more': { en: 'Show more', fr: 'Afficher la suite' },
  'table.noMatch': {
    en: 'Nothing matches. Try fewer words.',
    fr: 'Aucun résultat. Essayez avec moins de mots.',
  },
  'empty.history': { en: 'Nothing yet.', fr: 'Rien pour l’instant.' },

  'field.name': { en: 'Name', fr: 'Nom' },
  'field.email': { en: 'Email', fr: 'E-mail', frCA: 'Courriel' },
  'field.role': { en: 'Role', fr: 'Rôle' },
  'field.status': { en: 'Status', fr: 'Statut' },
  'field.kind': { en: 'Kind', fr: 'Type' },
  'field.category': { en: 'Category', fr: 'Catégorie' },
  'field.merchant': { en: 'Merchant', fr: 'Marchand' },
  'field.brand': { en: 'Brand', fr: 'Marque' },
  'field.link': { en: 'Link', fr: 'Lien' },
  'field.logo': { en: 'Logo', fr: 'Logo' },
  'field.ref': { en: 'Reference', fr: 'Référence' },
  'field.when': { en: 'When', fr: 'Date' },
  'field.who': { en: 'Who', fr: 'Auteur' },
  'field.action': { en: 'Action', fr: 'Action' },
  'field.subject': { en: 'Subject', fr: 'Objet' },
  'field.details': { en: 'Details', fr: 'Détails' },
  'field.expires': { en: 'Expires', fr: 'Expiration' },

  'logo.hint': { en: 'PNG, JPEG or WebP, up to 5 MB.', fr: 'PNG, JPEG ou WebP, 5 Mo au plus.' },
  'logo.choose': { en: 'Choose a picture', fr: 'Choisir une image' },
  'logo.remove': { en: 'Remove', fr: 'Supprimer' },
  'logo.failed': {
    en: 'The picture was not stored. Check its type and size, and try again.',
    fr: 'L’image n’a pas été enregistrée. Vérifiez son type et sa taille, puis réessayez.',
  },

  'error.offline': {
    en: "You're offline. Try again once you are connected.",
    fr: 'Vous êtes hors ligne. Réessayez une fois la connexion rétablie.',
  },
  'error.unreachable': {
    en: 'No answer came from the server. It is safe to try again.',
    fr: 'Le serveur n’a pas répondu. Vous pouvez réessayer sans risque.',
  },
  'error.internal': {
    en: 'Something went wrong on the server.',
    fr: 'Un problème est survenu sur le serveur.',
  },
  'error.unauthorized': {
    en: 'Your session has ended. Sign in to go on where you were.',
    fr: 'Votre session a pris fin. Reconnectez-vous pour reprendre où vous en étiez.',
  },
  'error.forbidden': { en: 'Your role does not allow this.', fr: 'Votre rôle ne le permet pas.' },
  'error.not_found': { en: 'This no longer exists.', fr: 'Cet élément n’existe plus.' },
  'error.not_enrolled': {
    en: 'This address has no access to the console.',
    fr: 'Cette adresse n’a pas accès à la console.',
  },
  'error.wrong_code': { en: 'That code is not right.', fr: 'Ce code est incorrect.' },
  'error.code_expired': {
    en: 'That code has expired. Ask for a new one.',
    fr: 'Ce code a expiré. Demandez-en un autre.',
  },
  'error.resend_too_soon': {
    en: 'Wait a minute before you ask for another code.',
    fr: 'Attendez une minute avant de redemander un code.',
  },
  'error.too_many_attempts': {
    en: 'Too many tries. Ask for a code again later.',
    fr: 'Trop d’essais. Redemandez un code plus tard.',
  },
  'error.mail_unavailable': {
    en: 'The code could not be mailed. Try again.',
    fr: 'Le code n’a pas pu être envoyé. Réessayez.',
  },
  'error.invalid_input': {
    en: 'This was not accepted. Check what you entered.',
    fr: 'La demande a été refusée. Vérifiez votre saisie.',
  },
  'error.changed': {
    en: 'This has changed since it was shown. Close it, and check it again.',
    fr: 'Cet élément a changé depuis son affichage. Fermez-le et vérifiez-le de nouveau.',
  },
  'error.idempotency_key_reused': {
    en: 'Your first try was saved after all. Close this form, and edit that record.',
    fr: 'Votre premier essai a bien été enregistré. Fermez ce formulaire et modifiez cette fiche.',
  },
} as const;
