const de = {
  title: 'Einstellungen',
  appSection: 'App und Privatsphäre',
  legalSection: 'Rechtliches',
  theme: 'Darstellung',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  languages: { system: 'System', de: 'Deutsch', en: 'English' },
  legal: { imprint: 'Impressum', privacy: 'Datenschutz', terms: 'Nutzungsbedingungen' },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message: 'Du kannst dich jederzeit mit deiner Hochschul-Adresse wieder anmelden.',
    unsentWarning: 'Du hast noch nicht gesendete Inhalte. Beim Abmelden werden sie von diesem Gerät gelöscht.',
  },
  footer: 'Lichthof {{version}} · Keine Werbung, kein Tracking',
};

const en: typeof de = {
  title: 'Settings',
  appSection: 'App and privacy',
  legalSection: 'Legal',
  theme: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', de: 'Deutsch', en: 'English' },
  legal: { imprint: 'Legal notice', privacy: 'Privacy', terms: 'Terms of use' },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign in again with your university address at any time.',
    unsentWarning: 'You have unsent content. Signing out deletes it from this device.',
  },
  footer: 'Lichthof {{version}} · No ads, no tracking',
};

export const settings = { de, en };
