import { PROGRAM_MAX_LENGTH, SEMESTER_MAX, type User } from '@lichthof/domain/accounts/users';
import { createLongText } from './seed/longestTexts/createLongText';

export interface TestLogin {
  email: string;
  displayName: string;
  program: string;
  semester?: number;
  role?: User['role'];
}

export const TEST_LOGINS = {
  lena: {
    email: 'lena.hoffmann@campus.tu-berlin.de',
    displayName: 'Lena Hoffmann',
    program: 'Maschinenbau',
    semester: 4,
  },
  jonas: {
    email: 'jonas.weber@campus.tu-berlin.de',
    displayName: 'Jonas Weber',
    program: 'Elektrotechnik',
    semester: 5,
  },
  mira: {
    email: 'mira.schneider@campus.tu-berlin.de',
    displayName: 'Mira Schneider',
    program: 'Architektur',
    semester: 6,
  },
  elif: { email: 'elif.yilmaz@campus.tu-berlin.de', displayName: 'Elif Yılmaz', program: 'Mechatronik', semester: 7 },
  paul: { email: 'paul.richter@campus.tu-berlin.de', displayName: 'Paul Richter', program: 'Physik', semester: 3 },
  tarek: { email: 'tarek.haddad@campus.tu-berlin.de', displayName: 'Tarek Haddad', program: 'Informatik', semester: 5 },
  sophie: {
    email: 'sophie.brandt@student.hu-berlin.de',
    displayName: 'Sophie Brandt',
    program: 'Mathematik',
    semester: 3,
  },
  hannah: {
    email: 'hannah.vogel@studserv.uni-leipzig.de',
    displayName: 'Hannah Vogel',
    program: 'Journalismus',
    semester: 2,
  },
  noah: { email: 'noah.klein@tum.de', displayName: 'Noah Klein', program: 'Industrial Design', semester: 6 },
  marc: {
    email: 'marc.lindner@campus.tu-berlin.de',
    displayName: 'Marc Lindner',
    program: 'Wirtschaftsinformatik',
    semester: 9,
  },
  // The seed suspends this account.
  yuna: { email: 'yuna.roth@campus.tu-berlin.de', displayName: 'Yuna Roth', program: 'Chemie', semester: 4 },
  moderator: { email: 'moderation@tu-berlin.de', displayName: 'Kim Berger', program: 'Moderation', role: 'moderator' },
  // The only member of a university without content.
  newcomer: { email: 'nele.sommer@uni-rostock.de', displayName: 'Nele Sommer', program: 'Meeresbiologie', semester: 1 },
  // These two have the longest allowed fields, at the university with the longest short name.
  longest: {
    email: 'maximiliane-charlotte.schwarzenberg-hohenlohe@muho-mannheim.de',
    displayName: 'Maximiliane Schwarzenberg-Hohenlohe-Öhri',
    program: createLongText(PROGRAM_MAX_LENGTH),
    semester: SEMESTER_MAX,
  },
  longestPartner: {
    email: 'wolfgang.wolfeschlegelsteinhausen@muho-mannheim.de',
    displayName: 'Wolfgang-Amadeus Wolfeschlegelsteinhause',
    program: createLongText(PROGRAM_MAX_LENGTH),
    semester: SEMESTER_MAX,
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
