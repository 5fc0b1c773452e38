const de = {
  title: 'Mitteilungen',
  bellWithCount: 'Mitteilungen, {{count}} ungelesen',
  unreadSection: 'Neu',
  readSection: 'Früher',
  unread: 'Ungelesen',
  markAllRead: 'Als gelesen markieren',
  empty: {
    title: 'Noch keine Mitteilungen',
    message: 'Hier erfährst du von Kommentaren, Geboten, Bewerbungen und neuen Gruppen.',
  },
  categories: {
    messages: 'Nachrichten',
    auctions: 'Gebote und Auktionen',
    savedSearches: 'Gespeicherte Suchen',
    comments: 'Kommentare',
    projectsAndPolls: 'Projekte und Umfragen',
  },
  permission: {
    title: 'Push-Mitteilungen sind aus',
    message: 'Schalte sie ein, damit du keine Nachricht und kein Gebot verpasst.',
    requestable: 'Einschalten',
    denied: 'Systemeinstellungen öffnen',
  },
};

const en: typeof de = {
  title: 'Notifications',
  bellWithCount: 'Notifications, {{count}} unread',
  unreadSection: 'New',
  readSection: 'Earlier',
  unread: 'Unread',
  markAllRead: 'Mark as read',
  empty: { title: 'No notifications yet', message: 'Comments, bids, applications and new groups will show up here.' },
  categories: {
    messages: 'Messages',
    auctions: 'Bids and auctions',
    savedSearches: 'Saved searches',
    comments: 'Comments',
    projectsAndPolls: 'Projects and polls',
  },
  permission: {
    title: 'Push notifications are off',
    message: 'Turn them on so that you miss no message and no bid.',
    requestable: 'Turn on',
    denied: 'Open system settings',
  },
};

export const notifications = { de, en };
