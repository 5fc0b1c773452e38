import type { TestLoginName } from '@lichthof/dev/testLogins';
import { DAY_MINUTES } from './seedContext';

export interface SampleMessage {
  sender: TestLoginName;
  ageMinutes: number;
  text: string;
  illustration?: string;
  isDeleted?: boolean;
}

export interface SampleChat {
  /** Present for a group, whose first member is its admin. */
  groupName?: string;
  members: [TestLoginName, TestLoginName, ...TestLoginName[]];
  /** Is added to the group and removed again. */
  removedMember?: TestLoginName;
  /** The title of the sample listing that the chat is about. */
  listingTitle?: string;
  /** Oldest first. */
  messages: SampleMessage[];
  /** Lena has not read this many of the last messages. */
  unreadCount?: number;
}

export const SAMPLE_CHATS: SampleChat[] = [
  {
    members: ['lena', 'tarek'],
    listingTitle: 'Cityrad mit Korb',
    messages: [
      { sender: 'lena', ageMinutes: 29, text: 'Hi Tarek, ist das Rad noch da?' },
      { sender: 'tarek', ageMinutes: 23, text: 'Ja! Reifen und Bremsen sind ganz neu.', illustration: 'bicycle' },
      { sender: 'tarek', ageMinutes: 21, text: 'Falscher Chat', isDeleted: true },
      { sender: 'lena', ageMinutes: 9, text: 'Passt dir heute um 16 Uhr?' },
    ],
  },
  {
    members: ['lena', 'mira'],
    listingTitle: 'Architektenlampe aus Metall',
    unreadCount: 2,
    messages: [
      { sender: 'lena', ageMinutes: 50, text: 'Hallo Mira, ist bei der Lampe ein Leuchtmittel dabei?' },
      { sender: 'mira', ageMinutes: 7, text: 'Hallo Lena!' },
      { sender: 'mira', ageMinutes: 6, text: 'Ja, die LED ist dabei.' },
    ],
  },
  {
    groupName: 'Lerngruppe Thermo II',
    members: ['lena', 'paul', 'elif', 'jonas'],
    removedMember: 'marc',
    unreadCount: 3,
    messages: [
      {
        sender: 'paul',
        ageMinutes: DAY_MINUTES + 95,
        text: 'Hat jemand Aufgabe 4 raus? Mein Wirkungsgrad liegt über 1.',
      },
      { sender: 'lena', ageMinutes: DAY_MINUTES + 80, text: 'Hast du in Kelvin umgerechnet?' },
      { sender: 'paul', ageMinutes: DAY_MINUTES + 70, text: 'Oh. Danke!' },
      {
        sender: 'jonas',
        ageMinutes: 40,
        text: 'Hier ist der Kreisprozess gut erklärt: de.wikipedia.org/wiki/Carnot-Prozess',
      },
      { sender: 'elif', ageMinutes: 4, text: 'Ich habe einen Gruppenraum reserviert.' },
      { sender: 'elif', ageMinutes: 3, text: 'Morgen wieder in der Bib?' },
    ],
  },
  {
    members: ['jonas', 'lena'],
    messages: [
      { sender: 'jonas', ageMinutes: DAY_MINUTES + 30, text: 'Ich habe dir meine Messwerte geschickt.' },
      { sender: 'lena', ageMinutes: DAY_MINUTES + 10, text: 'Super, ich schaue sie mir an!' },
    ],
  },
  {
    members: ['hannah', 'lena'],
    listingTitle: 'Laborkittel, Größe M',
    messages: [{ sender: 'hannah', ageMinutes: 3 * DAY_MINUTES, text: 'Der Kittel passt, danke dir!' }],
  },
  {
    members: ['paul', 'lena'],
    messages: [{ sender: 'paul', ageMinutes: 9 * DAY_MINUTES, text: 'Hat sich erledigt', isDeleted: true }],
  },
];
