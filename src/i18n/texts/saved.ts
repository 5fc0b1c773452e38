const de = {
  title: 'Merkliste',
  listings: {
    title: 'Inserate',
    save: 'Inserat merken',
    remove: 'Von der Merkliste entfernen',
    gone: { title: 'Nicht mehr da', message: 'Dieses Inserat ist nicht mehr verfügbar.' },
    offline: { title: 'Nicht geladen', message: 'Erscheint, sobald du wieder online bist.' },
    empty: {
      title: 'Noch nichts gemerkt',
      message: 'Tipp in einem Inserat auf das Herz, und du findest es hier wieder.',
    },
  },
  searches: {
    title: 'Suchen',
    save: 'Suche speichern',
    saved: 'Suche gespeichert',
    confirmation: 'Wir sagen dir Bescheid, sobald etwas Passendes inseriert wird.',
    delete: 'Suche „{{query}}“ löschen',
    deleted: 'Gespeicherte Suche gelöscht',
    summary: '{{used}} von {{limit}} Suchen gespeichert. Zu jedem neuen Treffer bekommst du eine Mitteilung.',
    empty: {
      title: 'Keine gespeicherten Suchen',
      message: 'Speichere eine Suche, und du erfährst sofort, wenn jemand etwas Passendes inseriert.',
      action: 'Im Markt suchen',
    },
  },
  refusals: {
    tooManySavedSearches: 'Du kannst höchstens {{limit}} Suchen speichern. Lösch zuerst eine in deiner Merkliste.',
  },
};

const en: typeof de = {
  title: 'Saved',
  listings: {
    title: 'Listings',
    save: 'Save listing',
    remove: 'Remove from saved',
    gone: { title: 'Gone', message: 'This listing is no longer available.' },
    offline: { title: 'Not loaded', message: 'It appears once you are back online.' },
    empty: { title: 'Nothing saved yet', message: 'Tap the heart on a listing, and you will find it here.' },
  },
  searches: {
    title: 'Searches',
    save: 'Save search',
    saved: 'Search saved',
    confirmation: 'We will tell you as soon as someone lists a match.',
    delete: 'Delete the search “{{query}}”',
    deleted: 'Saved search deleted',
    summary: '{{used}} of {{limit}} searches saved. You get a notification for each new match.',
    empty: {
      title: 'No saved searches',
      message: 'Save a search, and you will hear as soon as someone lists a match.',
      action: 'Search the market',
    },
  },
  refusals: { tooManySavedSearches: 'You can save at most {{limit}} searches. Delete one under Saved first.' },
};

export const saved = { de, en };
