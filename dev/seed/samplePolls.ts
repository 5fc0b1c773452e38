import type { PollFields } from '@lichthof/domain/polls/polls';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import { DAY_MINUTES } from './seedContext';

const HOUR_MINUTES = 60;

export interface SamplePoll extends Partial<Pick<PollFields, 'multi' | 'anonymous' | 'visibility'>> {
  creator: TestLoginName;
  question: string;
  /** Each option's label and the number of `SAMPLE_VOTER_NAMES` who choose it. */
  options: [label: string, voteCount: number][];
  /** The test logins who vote, and the index of the option that each chooses. */
  loginChoices?: Partial<Record<TestLoginName, number>>;
  ageMinutes: number;
  durationMinutes: number;
}

/** Students of TU Berlin who only vote. */
export const SAMPLE_VOTER_NAMES = [
  'Amelie Krüger',
  'Ben Fischer',
  'Can Demir',
  'Clara Neumann',
  'David Nowak',
  'Emma Lorenz',
  'Finn Albrecht',
  'Greta Sommer',
  'Ida Winkler',
  'Jakob Engel',
  'Kateryna Bondar',
  'Leon Busch',
  'Linh Nguyen',
  'Luca Romano',
  'Malik Osei',
  'Marie Vogt',
  'Nele Hartmann',
  'Omar Saleh',
  'Pia Lindner',
  'Rahul Mehta',
  'Selin Kaya',
  'Theo Franke',
  'Yara Nasser',
  'Zoe Kaiser',
];

export const SAMPLE_POLLS: SamplePoll[] = [
  {
    creator: 'paul',
    question: 'Wie lange soll die Bib in der Prüfungszeit öffnen?',
    options: [
      ['Bis Mitternacht', 11],
      ['Rund um die Uhr', 7],
      ['Bis 22 Uhr reicht', 4],
      ['Lieber früher öffnen', 2],
    ],
    ageMinutes: 3 * HOUR_MINUTES,
    durationMinutes: 2.5 * DAY_MINUTES,
  },
  {
    creator: 'elif',
    question: 'Wann passt euch die Lerngruppe Regelungstechnik?',
    options: [
      ['Montag, 16 Uhr', 3],
      ['Mittwoch, 14 Uhr', 6],
      ['Donnerstag, 18 Uhr', 2],
    ],
    loginChoices: { jonas: 1, mira: 0 },
    multi: true,
    anonymous: false,
    ageMinutes: 7 * HOUR_MINUTES,
    durationMinutes: DAY_MINUTES,
  },
  {
    creator: 'lena',
    question: 'Wohin soll die Exkursion im Sommersemester gehen?',
    options: [
      ['Windpark in Brandenburg', 0],
      ['Werft in Rostock', 0],
      ['Motorradwerk in Spandau', 0],
    ],
    ageMinutes: 9 * HOUR_MINUTES,
    durationMinutes: 7 * DAY_MINUTES,
  },
  {
    creator: 'hannah',
    question: 'Wie finanzierst du dein Studium hauptsächlich?',
    options: [
      ['Nebenjob', 9],
      ['Familie', 7],
      ['BAföG', 5],
      ['Stipendium', 2],
      ['Kredit', 1],
    ],
    visibility: 'all',
    ageMinutes: 2 * DAY_MINUTES,
    durationMinutes: 14 * DAY_MINUTES,
  },
  {
    creator: 'lena',
    question: 'Wofür soll die Fachschaft ihr Restbudget ausgeben?',
    options: [
      ['Offene Werkstatt', 12],
      ['Mehr Tutorien', 8],
      ['Sommerfest', 3],
      ['Neue Sofas', 1],
    ],
    ageMinutes: 10 * DAY_MINUTES,
    durationMinutes: 7 * DAY_MINUTES,
  },
  {
    creator: 'tarek',
    question: 'Soll die Vorlesung Algorithmen aufgezeichnet werden?',
    options: [
      ['Ja', 17],
      ['Nein', 2],
      ['Enthaltung', 3],
    ],
    anonymous: false,
    ageMinutes: 6 * DAY_MINUTES,
    durationMinutes: 5,
  },
];
