const de = {
  share: 'Teilen',
  shareLink: 'Link teilen',
  copyLink: 'Link kopieren',
  linkCopied: 'Link kopiert',
  signInFirst: {
    post: 'Melde dich an, dann öffnet sich der geteilte Beitrag.',
    listing: 'Melde dich an, dann öffnet sich das geteilte Inserat.',
    project: 'Melde dich an, dann öffnet sich das geteilte Projekt.',
    poll: 'Melde dich an, dann öffnet sich die geteilte Umfrage.',
  },
  qrCode: {
    show: 'QR-Code für Folien',
    title: 'QR-Code',
    label: 'QR-Code mit dem Link zur Umfrage',
    scanToVote: 'Scannen und abstimmen',
    scanForResult: 'Scannen und Ergebnis ansehen',
    audienceAll: 'Alle Mitglieder von Lichthof können diese Umfrage öffnen.',
    audienceInstitution: 'Nur Mitglieder deiner Hochschule können diese Umfrage öffnen.',
    shareImage: 'Bild teilen',
    fileName: 'Lichthof-Umfrage-QR-Code',
  },
};

const en: typeof de = {
  share: 'Share',
  shareLink: 'Share link',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  signInFirst: {
    post: 'Sign in, and the shared post will open.',
    listing: 'Sign in, and the shared listing will open.',
    project: 'Sign in, and the shared project will open.',
    poll: 'Sign in, and the shared poll will open.',
  },
  qrCode: {
    show: 'QR code for slides',
    title: 'QR code',
    label: 'QR code with the link to the poll',
    scanToVote: 'Scan to vote',
    scanForResult: 'Scan to see the result',
    audienceAll: 'Every member of Lichthof can open this poll.',
    audienceInstitution: 'Only members of your institution can open this poll.',
    shareImage: 'Share image',
    fileName: 'Lichthof-poll-QR-code',
  },
};

export const sharing = { de, en };
