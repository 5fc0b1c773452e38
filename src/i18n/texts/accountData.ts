const de = {
  export: 'Meine Daten exportieren',
  deletion: {
    label: 'Konto löschen',
    deletedSection: 'Das wird gelöscht',
    keptSection: 'Das bleibt',
    offlineDetail: 'Export und Löschen brauchen Internet',
    confirmTitle: 'Konto endgültig löschen?',
    confirmMessage:
      'Das lässt sich nicht rückgängig machen. Mit {{email}} kannst du später ein neues, leeres Konto anlegen.',
    suspendedMessage:
      'Dein Profil und deine Inhalte werden für immer gelöscht. Nachrichten und Umfragen bleiben ohne deinen Namen. Weil dein Konto gesperrt ist, kannst du dich mit {{email}} nicht neu registrieren.',
    confirmLabel: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
  consequences: {
    content: {
      title: 'Profil und Inhalte',
      detail: 'Beiträge, Kommentare, Inserate, Projekte, Bewerbungen, Dateien und Einstellungen.',
    },
    auctions: {
      title: 'Auktionen und Gebote',
      detail: 'Deine Auktionen enden ohne Zuschlag, deine Gebote zählen nicht mehr.',
    },
    messages: {
      title: 'Nachrichten',
      detail: 'Der Text bleibt ohne deinen Namen im Chat. Deine Gruppen bekommen einen neuen Admin.',
    },
    polls: { title: 'Umfragen', detail: 'Sie bleiben ohne deinen Namen, deine Stimmen zählen weiter.' },
    reports: {
      title: 'Gemeldete Inhalte',
      detail: 'Die Moderation behält eine Kopie bis sechs Monate nach ihrer Entscheidung.',
    },
  },
  formerMember: 'Ehemaliges Mitglied',
  closedChat: 'Dieses Konto wurde gelöscht. Du kannst hier nicht mehr antworten.',
  refusals: {
    addressSuspended:
      'Diese Adresse gehörte zu einem gesperrten Konto und kann sich nicht neu registrieren. Kontakt für einen Widerspruch findest du im Impressum.',
  },
};

const en: typeof de = {
  export: 'Export my data',
  deletion: {
    label: 'Delete account',
    deletedSection: 'What is deleted',
    keptSection: 'What stays',
    offlineDetail: 'Export and deletion need a connection',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'This cannot be undone. You can create a new, empty account with {{email}} later.',
    suspendedMessage:
      'Your profile and content are deleted for good. Messages and polls stay without your name. Because your account is suspended, you cannot register again with {{email}}.',
    confirmLabel: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  consequences: {
    content: {
      title: 'Profile and content',
      detail: 'Posts, comments, listings, projects, applications, files and settings.',
    },
    auctions: {
      title: 'Auctions and bids',
      detail: 'Your auctions end without a winner, and your bids stop counting.',
    },
    messages: {
      title: 'Messages',
      detail: 'The text stays in the chat without your name. Your groups get a new admin.',
    },
    polls: { title: 'Polls', detail: 'They stay without your name, and your votes still count.' },
    reports: { title: 'Reported content', detail: 'Moderators keep a copy until six months after their decision.' },
  },
  formerMember: 'Former member',
  closedChat: 'This account has been deleted. You can no longer reply here.',
  refusals: {
    addressSuspended:
      'This address belonged to a suspended account and cannot register again. The legal notice has the contact for an objection.',
  },
};

export const accountData = { de, en };
