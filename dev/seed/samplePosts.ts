import type { PostFields } from '@lichthof/domain/feed/posts';
import type { TestLoginName } from '@lichthof/dev/testLogins';

export interface SamplePost {
  id?: string;
  author: TestLoginName;
  ageMinutes: number;
  fields: PostFields;
  illustrations?: string[];
  pdfName?: string;
  comments: { author: TestLoginName; body: string; isHelpful?: boolean }[];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'mira',
    ageMinutes: 12,
    fields: {
      type: 'work',
      title: 'Leuchte für den Zeichensaal: Wirkt der Schirm zu schwer?',
      body: 'Mein Entwurf fürs Möbelseminar. Der Arm steht, beim Schirm bin ich unsicher. Abgabe ist am Freitag.',
      tags: ['entwurf', 'licht'],
    },
    illustrations: ['desk-lamp', 'drawing-tools'],
    comments: [
      { author: 'noah', body: 'Die Proportion stimmt. Mit einem helleren Innenrand wirkt er gleich leichter.' },
      { author: 'lena', body: 'Hast du das Kippmoment bei ganz ausgefahrenem Arm gerechnet?' },
    ],
  },
  {
    author: 'jonas',
    ageMinutes: 65,
    fields: {
      type: 'question',
      title: 'Wieso schwingt mein Regler so?',
      body: 'Meine Sprungantwort schießt weit über den Sollwert. Was übersehe ich? Messwerte und PI-Parameter stehen im Bericht.',
      tags: ['regelungstechnik', 'labor'],
    },
    illustrations: ['monitor'],
    pdfName: 'Laborbericht.pdf',
    comments: [
      { author: 'paul', body: 'Hatten wir auch. Prüf mal die Abtastzeit.' },
      {
        author: 'elif',
        body: 'Klingt nach Wind-up: Dein I-Anteil läuft in der Sättigung weiter. Begrenze den Integrator und verdopple die Nachstellzeit.',
        isHelpful: true,
      },
      { author: 'jonas', body: 'Das war es, danke euch!' },
    ],
  },
  {
    author: 'lena',
    ageMinutes: 190,
    fields: {
      type: 'question',
      title: 'Thermo II: Wann darf ich ideal rechnen?',
      body: 'In der Altklausur wird Wasserdampf einmal als ideales Gas behandelt und einmal mit Dampftafel. Woran erkenne ich, was gemeint ist?',
      tags: ['thermodynamik', 'klausur'],
    },
    comments: [
      { author: 'paul', body: 'Niedriger Druck und weit weg von der Sättigungslinie: ideal. Sonst immer die Tafel.' },
      { author: 'elif', body: 'Der Realgasfaktor hilft dir weiter: https://de.wikipedia.org/wiki/Kompressionsfaktor' },
    ],
  },
  {
    author: 'sophie',
    ageMinutes: 300,
    fields: {
      type: 'question',
      title: 'Analysis II: Wann darf ich Limes und Integral vertauschen?',
      body: 'Reicht punktweise Konvergenz, wenn alle Funktionen stetig sind? Mir fällt kein Gegenbeispiel ein.',
      tags: ['analysis', 'klausur'],
    },
    comments: [
      {
        author: 'paul',
        body: 'Nein: Nimm Dreiecke der Höhe n und Breite 2/n. Du brauchst gleichmäßige Konvergenz oder eine Majorante.',
        isHelpful: true,
      },
    ],
  },
  {
    author: 'tarek',
    ageMinutes: 1300,
    fields: {
      type: 'idea',
      title: 'Offene Fahrradwerkstatt jeden ersten Freitag',
      body: 'Werkzeug hätte ich, ein Montageständer fehlt noch. Wer würde vorbeikommen oder mitschrauben?',
      tags: ['campus', 'fahrrad'],
    },
    illustrations: ['bicycle'],
    comments: [{ author: 'lena', body: 'Ich bin dabei und bringe einen Zentrierständer mit.' }],
  },
  {
    author: 'paul',
    ageMinutes: 2900,
    fields: {
      type: 'work',
      title: 'Mein Lernzettel für Analysis I',
      body: 'Alle Konvergenzkriterien auf einer Seite. Sagt Bescheid, wenn ihr Fehler findet.',
      tags: ['analysis', 'lernzettel'],
    },
    pdfName: 'Lernzettel Analysis I.pdf',
    comments: [],
  },
  {
    author: 'hannah',
    ageMinutes: 4400,
    fields: {
      type: 'idea',
      title: 'Ein Podcast über Studierende der ersten Generation',
      body: 'Ich möchte mit Leuten sprechen, die als Erste in ihrer Familie studieren. Welche Fragen hättet ihr am Anfang gern beantwortet bekommen?',
      tags: ['podcast'],
    },
    comments: [
      {
        author: 'tarek',
        body: 'Wie BAföG wirklich funktioniert. Und dass man in Sprechstunden einfach hingehen darf.',
      },
    ],
  },
  {
    author: 'noah',
    ageMinutes: 7300,
    fields: {
      type: 'work',
      title: 'Steckregal ohne Schrauben für kleine WG-Zimmer',
      body: 'Aus einer einzigen Multiplexplatte gefräst und in fünf Minuten aufgebaut.',
      tags: ['entwurf', 'holzbau'],
    },
    illustrations: ['shelf', 'office-chair', 'book-stack'],
    comments: [],
  },
];
