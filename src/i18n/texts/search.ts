const de = {
  queryLabel: 'Suchbegriff',
  clear: 'Eingabe löschen',
  scopes: { all: 'Alle', post: 'Beiträge', listing: 'Markt', project: 'Projekte', poll: 'Umfragen', user: 'Personen' },
  placeholders: {
    all: 'Im Lichthof suchen',
    post: 'Beiträge und Tags suchen',
    listing: 'Bücher, Technik, Möbel …',
    project: 'Projekt oder Fähigkeit suchen',
    poll: 'Umfrage suchen',
    user: 'Person suchen',
  },
  cardLabel: 'Suche: {{placeholder}}',
  showAll: 'Alle anzeigen',
  showAllOf: 'Alle anzeigen: {{scope}}',
  commentCount_one: '1 Kommentar',
  commentCount_other: '{{count}} Kommentare',
  offline: 'Die Suche braucht eine Verbindung',
  filters: { category: 'Kategorie', mode: 'Angebotsart' },
  recent: { title: 'Zuletzt gesucht', clear: 'Verlauf löschen' },
  start: {
    title: 'Wonach suchst du?',
    message: 'Ein Wortanfang genügt. Du findest Titel, Texte, Tags, Namen und sogar eine ISBN.',
  },
  noTerms: { title: 'Gib ein Wort ein', message: 'Nach Satzzeichen und Emojis lässt sich nicht suchen.' },
  empty: {
    title: 'Nichts zu „{{query}}“',
    message: 'Prüf die Schreibweise oder versuch es mit weniger Wörtern.',
    filteredMessage: 'Mit diesen Filtern passt gerade kein Inserat.',
    searchAll: 'Alle Bereiche durchsuchen',
  },
  members: {
    title: 'Gefundene Personen',
    emptyTitle: 'Niemand gefunden',
    emptyMessage: 'Prüf die Schreibweise. Manche Mitglieder möchten nicht über ihren Namen gefunden werden.',
  },
  findableByName: 'Per Name auffindbar',
};

const en: typeof de = {
  queryLabel: 'Search term',
  clear: 'Clear the input',
  scopes: { all: 'All', post: 'Posts', listing: 'Market', project: 'Projects', poll: 'Polls', user: 'People' },
  placeholders: {
    all: 'Search Lichthof',
    post: 'Search posts and tags',
    listing: 'Books, tech, furniture …',
    project: 'Search for a project or skill',
    poll: 'Search for a poll',
    user: 'Search for a person',
  },
  cardLabel: 'Search: {{placeholder}}',
  showAll: 'Show all',
  showAllOf: 'Show all: {{scope}}',
  commentCount_one: '1 comment',
  commentCount_other: '{{count}} comments',
  offline: 'Search needs a connection',
  filters: { category: 'Category', mode: 'Offer type' },
  recent: { title: 'Recent searches', clear: 'Clear history' },
  start: {
    title: 'What are you looking for?',
    message: 'The start of a word is enough. Find titles, texts, tags, names and even an ISBN.',
  },
  noTerms: { title: 'Type a word', message: 'Punctuation and emoji cannot be searched for.' },
  empty: {
    title: 'Nothing for “{{query}}”',
    message: 'Check the spelling or try fewer words.',
    filteredMessage: 'No listing matches with these filters right now.',
    searchAll: 'Search everything',
  },
  members: {
    title: 'People found',
    emptyTitle: 'Nobody found',
    emptyMessage: 'Check the spelling. Some members prefer not to be found by name.',
  },
  findableByName: 'Be found by name',
};

export const search = { de, en };
