import type { ProjectFields } from '@lichthof/domain/projects/projects';
import type { TestLoginName } from '@lichthof/dev/testLogins';

export interface SampleProject {
  id?: string;
  owner: TestLoginName;
  ageMinutes: number;
  fields: ProjectFields;
  applications: { applicant: TestLoginName; pitch: string; isAccepted?: boolean }[];
}

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    owner: 'tarek',
    ageMinutes: 300,
    fields: {
      title: 'Mensa-Radar',
      description:
        'Eine offene App, die zeigt, wie lang die Schlange in der Mensa gerade ist.\n\nDer Prototyp zählt schon an einem Eingang. Jetzt fehlen eine gute Oberfläche und eine Prognose für die nächste Stunde. Wir treffen uns mittwochs, etwa vier Stunden pro Woche reichen.',
      skills: ['TypeScript', 'UX-Design', 'Statistik'],
      openRoles: 2,
    },
    applications: [],
  },
  {
    owner: 'lena',
    ageMinutes: 2900,
    fields: {
      title: 'Solar-Lastenrad',
      description:
        'Wir bauen ein Lastenrad mit Solardach, das alle auf dem Campus leihen können.\n\nDer Rahmen steht, die Werkstatt dürfen wir freitags nutzen. Bis zum Sommerfest soll es fahren.',
      skills: ['Elektronik', 'CAD'],
      openRoles: 2,
    },
    applications: [
      {
        applicant: 'noah',
        pitch: 'Ich entwerfe euch eine Ladebox, die leicht ist und Regen aushält.',
        isAccepted: true,
      },
      {
        applicant: 'jonas',
        pitch: 'Ich habe im Labor einen Laderegler gebaut und würde gern eure Elektronik übernehmen.',
      },
      {
        applicant: 'sophie',
        pitch: 'Ich schraube in der Fahrradwerkstatt vom AStA und kenne mich mit Solarmodulen aus.',
      },
    ],
  },
  {
    owner: 'hannah',
    ageMinutes: 4400,
    fields: {
      title: 'Podcast „Erste Generation“',
      description:
        'Gespräche mit allen, die als Erste in ihrer Familie studieren. Sechs Folgen pro Semester, aufgenommen wird per Videocall.',
      skills: ['Schnitt', 'Recherche'],
      openRoles: 3,
    },
    applications: [
      {
        applicant: 'lena',
        pitch: 'Ich bin selbst die Erste an der Uni und habe zwei Jahre beim Schulradio geschnitten.',
      },
    ],
  },
  {
    owner: 'mira',
    ageMinutes: 8700,
    fields: {
      title: 'Lernpavillon im Innenhof',
      description:
        'Ein Pavillon aus Restholz mit zwölf Arbeitsplätzen im Schatten. Die Genehmigung haben wir, gebaut wird in den Semesterferien.',
      skills: ['Holzbau', 'Statik', 'Fundraising'],
      openRoles: 4,
    },
    applications: [
      {
        applicant: 'lena',
        pitch: 'Ich rechne euch die Verbindungen nach und habe einen Maschinenschein.',
        isAccepted: true,
      },
      {
        applicant: 'elif',
        pitch: 'Ich kümmere mich gern um Licht und Steckdosen, am liebsten mit Solarstrom.',
        isAccepted: true,
      },
    ],
  },
  {
    owner: 'paul',
    ageMinutes: 15_000,
    fields: {
      title: 'Wetterballon auf 30 Kilometer',
      description:
        'Wir messen kosmische Strahlung in der Stratosphäre und holen die Sonde danach aus irgendeinem Feld in Brandenburg.',
      skills: ['Physik', 'Funktechnik'],
      openRoles: 1,
    },
    applications: [
      { applicant: 'lena', pitch: 'Ich konstruiere euch ein Gehäuse, das die Landung übersteht.' },
      { applicant: 'jonas', pitch: 'Ich habe eine Amateurfunklizenz und einen Peilempfänger.', isAccepted: true },
    ],
  },
];
