const de = {
  title: 'Inserat',
  condition: 'Zustand: {{condition}}',
  price: 'Preis',
  negotiablePrice: 'Preis, verhandelbar',
  wants: 'Im Tausch gegen',
  collection: 'Abholung in {{city}}',
  moreFromSeller: 'Mehr von {{name}}',
  handover:
    'Zahlung und Übergabe klärt ihr direkt im Chat. Lichthof wickelt kein Geld ab. Zahl am besten erst bei der Übergabe.',
  messageSeller: 'Nachricht',
  arrangeHandover: 'Übergabe klären',
  gone: 'Inserat nicht mehr verfügbar',
  swap: {
    propose: 'Tausch anbieten',
    message: 'Dein Vorschlag',
    placeholder: 'Was bietest du dafür an?',
    ownListing: 'Eigenes Inserat anhängen (optional)',
    offer: 'Das biete ich dafür an.',
    submit: 'Vorschlag senden',
  },
  seller: {
    actions: {
      markSold: 'Als verkauft markieren',
      reserve: 'Reservieren',
      release: 'Reservierung aufheben',
      withdraw: 'Zurückziehen',
    },
    results: {
      markSold: 'Als verkauft markiert',
      reserve: 'Inserat reserviert',
      release: 'Inserat wieder verfügbar',
      withdraw: 'Inserat zurückgezogen',
    },
    relist: 'Erneut einstellen',
    locked: 'Seit dem ersten Gebot nicht mehr bearbeitbar.',
    withdrawTitle: 'Auktion zurückziehen?',
    biddersMessage: 'Die Auktion endet sofort und ohne Zuschlag. Wer geboten hat, wird benachrichtigt.',
    deleteTitle: 'Inserat löschen?',
    deleteMessage: 'Das Inserat und seine Fotos werden endgültig gelöscht.',
    deleted: 'Inserat gelöscht',
  },
  refusals: {
    listingHasBids: 'Das geht nicht mehr, weil schon jemand geboten hat.',
    actionUnavailable: 'Das ist bei diesem Inserat nicht möglich.',
    listingClosed: 'Das Inserat ist nicht mehr aktiv.',
  },
};

const en: typeof de = {
  title: 'Listing',
  condition: 'Condition: {{condition}}',
  price: 'Price',
  negotiablePrice: 'Price, negotiable',
  wants: 'In exchange for',
  collection: 'Collection in {{city}}',
  moreFromSeller: 'More from {{name}}',
  handover:
    'You arrange payment and handover with each other in the chat. Lichthof handles no money. It is safest to pay at the handover.',
  messageSeller: 'Message seller',
  arrangeHandover: 'Arrange handover',
  gone: 'Listing no longer available',
  swap: {
    propose: 'Propose swap',
    message: 'Your proposal',
    placeholder: 'What do you offer in return?',
    ownListing: 'Attach one of your listings (optional)',
    offer: 'This is what I offer in return.',
    submit: 'Send proposal',
  },
  seller: {
    actions: { markSold: 'Mark sold', reserve: 'Reserve', release: 'Release reservation', withdraw: 'Withdraw' },
    results: {
      markSold: 'Marked as sold',
      reserve: 'Listing reserved',
      release: 'Listing available again',
      withdraw: 'Listing withdrawn',
    },
    relist: 'List again',
    locked: 'A listing cannot be edited after its first bid.',
    withdrawTitle: 'Withdraw auction?',
    biddersMessage: 'The auction ends now, without a winner. Everyone who bid is notified.',
    deleteTitle: 'Delete listing?',
    deleteMessage: 'The listing and its photos are deleted for good.',
    deleted: 'Listing deleted',
  },
  refusals: {
    listingHasBids: 'That is no longer possible, because someone has bid.',
    actionUnavailable: 'That is not possible with this listing.',
    listingClosed: 'The listing is no longer active.',
  },
};

export const listingDetail = { de, en };
