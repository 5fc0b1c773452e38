const de = {
  own: 'Dein Profil',
  edit: 'Profil bearbeiten',
  saved: 'Dein Profil ist gespeichert.',
  offlineDetail: 'Speichern braucht Internet',
  message: 'Nachricht',
  unnamedMember: 'Mitglied',
  goneMessage: 'Dieses Konto gibt es nicht mehr.',
  blocked: {
    title: 'Du hast {{name}} blockiert',
    message: 'Ihr könnt euch nicht schreiben, und du siehst keine Inhalte dieser Person.',
  },
  posts: { tab: 'Beiträge', emptyTitle: 'Noch keine Beiträge' },
  listings: { tab: 'Inserate', emptyTitle: 'Noch keine Inserate' },
  projects: { tab: 'Projekte', emptyTitle: 'Noch keine Projekte' },
  ownEmptyMessage: 'Was du veröffentlichst, erscheint hier.',
  emptyMessage: 'Was {{name}} veröffentlicht, erscheint hier.',
};

const en: typeof de = {
  own: 'Your profile',
  edit: 'Edit profile',
  saved: 'Your profile is saved.',
  offlineDetail: 'Saving needs a connection',
  message: 'Message',
  unnamedMember: 'Member',
  goneMessage: 'This account no longer exists.',
  blocked: {
    title: 'You blocked {{name}}',
    message: 'You cannot message each other, and you do not see their content.',
  },
  posts: { tab: 'Posts', emptyTitle: 'No posts yet' },
  listings: { tab: 'Listings', emptyTitle: 'No listings yet' },
  projects: { tab: 'Projects', emptyTitle: 'No projects yet' },
  ownEmptyMessage: 'What you publish shows up here.',
  emptyMessage: 'What {{name}} publishes shows up here.',
};

export const profile = { de, en };
