import { LANGUAGE_TAGS, type Locale } from '@lichthof/domain/core/locale';

const de = {
  languageTag: LANGUAGE_TAGS.de,
  title: 'Umfrageergebnis',
  institution: 'Hochschule',
  closingTime: 'Ende (Europe/Berlin)',
  audience: 'Stimmberechtigt',
  audiences: {
    institution: 'Verifizierte Mitglieder dieser Hochschule',
    all: 'Verifizierte Mitglieder aller Hochschulen',
  },
  procedure: 'Verfahren',
  anonymous: 'Anonym',
  named: 'Namentlich',
  singleChoice: 'eine Antwort pro Person',
  multipleChoice: 'mehrere Antworten möglich',
  voterCount: 'Teilnehmende',
  result: 'Ergebnis',
  resultColumns: 'Stimmen und Anteil der Teilnehmenden',
  hash: 'Prüfsumme (SHA-256)',
  verification: 'So lässt sich das Ergebnis prüfen',
  verificationSteps: [
    'Den QR-Code scannen. Die Seite bestätigt, ob diese Prüfsumme zu einer beendeten Umfrage gehört.',
    'Die SHA-256-Prüfsumme des Datensatzes berechnen und vergleichen. Er hängt diesem PDF als result.json an.',
  ],
  canonicalJson: 'Datensatz (kanonisches JSON nach RFC 8785)',
  pollId: 'Umfrage',
  page: 'Seite',
};

const en: typeof de = {
  languageTag: LANGUAGE_TAGS.en,
  title: 'Poll result',
  institution: 'Institution',
  closingTime: 'Closed (Europe/Berlin)',
  audience: 'Eligible to vote',
  audiences: { institution: 'Verified members of this institution', all: 'Verified members of all institutions' },
  procedure: 'Procedure',
  anonymous: 'Anonymous',
  named: 'Named',
  singleChoice: 'one answer per person',
  multipleChoice: 'several answers allowed',
  voterCount: 'Voters',
  result: 'Result',
  resultColumns: 'Votes and share of voters',
  hash: 'Hash (SHA-256)',
  verification: 'How to verify this result',
  verificationSteps: [
    'Scan the QR code. The page confirms whether this hash belongs to a closed poll.',
    'Compute the SHA-256 hash of the record and compare. The record is attached to this PDF as result.json.',
  ],
  canonicalJson: 'Record (canonical JSON, RFC 8785)',
  pollId: 'Poll',
  page: 'Page',
};

export type PdfTexts = typeof de;
export const PDF_TEXTS: Record<Locale, PdfTexts> = { de, en };
