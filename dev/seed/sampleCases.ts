import type { ReportReason } from '@lichthof/domain/moderation/reports';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import { HIDDEN_LISTING_ID, HIDDEN_POST_ID, HIDDEN_PROJECT_ID } from './fixedIds';
import type { SampleListing } from './sampleListings';
import type { SamplePost } from './samplePosts';
import type { SampleProject } from './sampleProjects';
import { DAY_MINUTES } from './seedContext';

export interface SampleReport {
  reporter: TestLoginName;
  ageMinutes: number;
  reason: ReportReason;
  details?: string;
}

export interface SampleDecision {
  ageMinutes: number;
  action: 'hide' | 'suspend';
  explanation: string;
  alsoHide?: boolean;
}

export type SampleTarget =
  | { type: 'post'; sample: SamplePost }
  | { type: 'listing'; sample: SampleListing }
  | { type: 'project'; sample: SampleProject };

export interface SampleCase {
  target: SampleTarget;
  reports: SampleReport[];
  decision?: SampleDecision;
}

// Older than the other samples, so that reported items are not the first thing in a list.
const CONTENT_AGE_MINUTES = 12 * DAY_MINUTES;

function createPostTarget(author: TestLoginName, title: string, body: string, id?: string): SampleTarget {
  const fields = { type: 'idea' as const, title, body, tags: [] };
  return { type: 'post', sample: { id, author, ageMinutes: CONTENT_AGE_MINUTES, fields, comments: [] } };
}

export const SAMPLE_CASES: SampleCase[] = [
  {
    target: {
      type: 'listing',
      sample: {
        seller: 'marc',
        ageMinutes: CONTENT_AGE_MINUTES,
        illustrations: ['laptop'],
        fields: {
          title: 'Laptop, neu, nur Vorkasse',
          description: 'Originalverpackt. Ich bin gerade im Ausland und verschicke nach Zahlungseingang.',
          category: 'tech',
          condition: 'new',
          mode: 'fixed',
          priceCents: 12_000,
        },
      },
    },
    reports: [
      { reporter: 'jonas', ageMinutes: 310, reason: 'fraud', details: 'Verlangt eine Überweisung vorab.' },
      { reporter: 'mira', ageMinutes: 45, reason: 'fraud', details: 'Das Foto stammt aus einem Onlineshop.' },
    ],
  },
  {
    target: createPostTarget('marc', 'Ich schreibe deine Hausarbeit in 48 Stunden', 'Jetzt 20 % Rabatt sichern!'),
    reports: [{ reporter: 'paul', ageMinutes: 70, reason: 'spam' }],
  },
  {
    target: createPostTarget(
      'marc',
      'Klausur Mechanik II vorab zu verkaufen',
      'Mit Lösungen, 50 € pro Kopie.',
      HIDDEN_POST_ID,
    ),
    reports: [{ reporter: 'elif', ageMinutes: 2 * DAY_MINUTES + 90, reason: 'illegal' }],
    decision: {
      ageMinutes: 2 * DAY_MINUTES,
      action: 'hide',
      explanation: 'Der Handel mit unveröffentlichten Prüfungsaufgaben ist nicht erlaubt.',
    },
  },
  {
    target: createPostTarget(
      'yuna',
      'Wer so fragt, hat an der Uni nichts verloren',
      'Du weißt genau, dass du gemeint bist.',
    ),
    reports: [{ reporter: 'elif', ageMinutes: 2 * DAY_MINUTES + 90, reason: 'harassment' }],
    decision: {
      ageMinutes: 2 * DAY_MINUTES,
      action: 'suspend',
      alsoHide: true,
      explanation:
        'Du hast ein anderes Mitglied wiederholt herabgesetzt. Beleidigung und Belästigung sind nicht erlaubt.',
    },
  },
  {
    target: {
      type: 'listing',
      sample: {
        id: HIDDEN_LISTING_ID,
        seller: 'noah',
        ageMinutes: 4 * DAY_MINUTES,
        illustrations: ['book-stack'],
        endsInMinutes: 2 * DAY_MINUTES,
        fields: {
          title: 'Lehrbücher, komplett kopiert',
          description: 'Fünf Bände Werkstoffkunde, selbst kopiert und gebunden.',
          category: 'books',
          condition: 'good',
          mode: 'auction',
          startCents: 1500,
          incrementCents: 100,
        },
        bids: [['sophie', 1500, 3.5 * DAY_MINUTES]],
      },
    },
    reports: [{ reporter: 'elif', ageMinutes: 3 * DAY_MINUTES + 90, reason: 'illegal' }],
    decision: {
      ageMinutes: 3 * DAY_MINUTES,
      action: 'hide',
      explanation: 'Kopien ganzer Bücher verletzen das Urheberrecht.',
    },
  },
  {
    target: {
      type: 'project',
      sample: {
        id: HIDDEN_PROJECT_ID,
        owner: 'noah',
        ageMinutes: CONTENT_AGE_MINUTES,
        fields: {
          title: 'Ghostwriting-Agentur',
          description: 'Wir schreiben Abschlussarbeiten auf Bestellung und suchen Verstärkung.',
          skills: ['Schreiben'],
          openRoles: 2,
        },
        applications: [{ applicant: 'hannah', pitch: 'Geht es auch um Lektorat? Das würde ich gern übernehmen.' }],
      },
    },
    reports: [{ reporter: 'elif', ageMinutes: 3 * DAY_MINUTES + 90, reason: 'fraud' }],
    decision: {
      ageMinutes: 3 * DAY_MINUTES,
      action: 'hide',
      explanation: 'Prüfungsleistungen für andere sind nicht erlaubt.',
    },
  },
];
