const de = {
  title: 'Blockierte Personen',
  block: 'Blockieren',
  unblock: 'Freigeben',
  blocked: '{{name}} ist blockiert.',
  unblocked: '{{name}} ist nicht mehr blockiert.',
  explanation:
    'Blockierte Personen können dir nicht schreiben, und du siehst ihre Inhalte nicht. Wir benachrichtigen sie nicht darüber.',
  confirmation: {
    title: '{{name}} blockieren?',
    message:
      'Ihr könnt euch nicht mehr schreiben, und du siehst keine Inhalte dieser Person mehr. Wir benachrichtigen sie nicht darüber.',
  },
  chat: { title: 'Du hast diese Person blockiert', message: 'Gib sie frei, um euren Chat wieder zu sehen.' },
  empty: { title: 'Niemand ist blockiert', message: 'Du kannst eine Person in ihrem Profil oder im Chat blockieren.' },
  unknownMember: 'Unbekanntes Mitglied',
  refusals: { tooManyBlocks: 'Du kannst höchstens {{limit}} Personen blockieren.' },
};

const en: typeof de = {
  title: 'Blocked members',
  block: 'Block',
  unblock: 'Unblock',
  blocked: '{{name}} is blocked.',
  unblocked: '{{name}} is no longer blocked.',
  explanation: 'Blocked members cannot message you, and you do not see their content. We do not notify them.',
  confirmation: {
    title: 'Block {{name}}?',
    message: 'You can no longer message each other, and you will not see their content. We do not notify them.',
  },
  chat: { title: 'You blocked this member', message: 'Unblock them to see your chat again.' },
  empty: { title: 'Nobody is blocked', message: 'You can block a member from their profile or from a chat.' },
  unknownMember: 'Unknown member',
  refusals: { tooManyBlocks: 'You can block at most {{limit}} members.' },
};

export const blocking = { de, en };
