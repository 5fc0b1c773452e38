import type { ListingAction } from '@lichthof/domain/market/listingActions';
import type { TestLoginName } from '@lichthof/dev/testLogins';

export interface SampleListing {
  id?: string;
  seller: TestLoginName;
  ageMinutes: number;
  illustrations: string[];
  /** The request without id, photos and end time. */
  fields: { title: string } & Record<string, unknown>;
  /** For an auction. A negative value lies in the past. */
  endsInMinutes?: number;
  bids?: [bidder: TestLoginName, amountCents: number, ageMinutes: number][];
  action?: ListingAction;
}

export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    seller: 'mira',
    ageMinutes: 1320,
    illustrations: ['desk-lamp', 'drawing-tools', 'shelf'],
    endsInMinutes: 135,
    fields: {
      title: 'Architektenlampe aus Metall',
      description: 'Gelenkarm hält jede Position, LED ist dabei. Abholung am Ernst-Reuter-Platz.',
      category: 'furniture',
      condition: 'good',
      mode: 'auction',
      startCents: 1200,
      incrementCents: 100,
    },
    bids: [
      ['lena', 1200, 1200],
      ['noah', 1500, 900],
      ['paul', 1700, 70],
      ['elif', 2000, 8],
    ],
  },
  {
    seller: 'tarek',
    ageMinutes: 1400,
    illustrations: ['bicycle'],
    fields: {
      title: 'Cityrad mit Korb',
      description: '28 Zoll, drei Gänge. Reifen und Bremsen sind neu, das Licht läuft über den Nabendynamo.',
      category: 'other',
      condition: 'used',
      mode: 'fixed',
      priceCents: 9500,
      isNegotiable: true,
    },
  },
  {
    seller: 'paul',
    ageMinutes: 1500,
    illustrations: ['book-stack'],
    fields: {
      title: 'Analysis 1 + 2 von Forster',
      description: 'Beide Bände mit Übungsbuch, wenige Bleistiftnotizen.',
      category: 'books',
      condition: 'good',
      mode: 'fixed',
      priceCents: 1800,
    },
  },
  {
    seller: 'jonas',
    ageMinutes: 1600,
    illustrations: ['headphones'],
    fields: {
      title: 'Kopfhörer mit Noise Cancelling',
      description: 'Haben mich durch drei Klausurphasen gebracht. Der Akku hält noch gut 20 Stunden.',
      category: 'tech',
      condition: 'good',
      mode: 'swap',
      wants: 'Grafiktablett oder E-Reader',
    },
  },
  {
    seller: 'mira',
    ageMinutes: 1900,
    illustrations: ['kettle'],
    fields: {
      title: 'Wasserkocher, 1,5 Liter',
      description: 'Frisch entkalkt. In der neuen WG stehen schon zwei.',
      category: 'other',
      condition: 'used',
      mode: 'fixed',
      priceCents: 0,
    },
  },
  {
    seller: 'elif',
    ageMinutes: 2100,
    illustrations: ['monitor'],
    endsInMinutes: 3100,
    fields: {
      title: 'Monitor, 27 Zoll',
      description: 'WQHD, höhenverstellbar, mit HDMI-Kabel. Keine Pixelfehler.',
      category: 'tech',
      condition: 'good',
      mode: 'auction',
      startCents: 4000,
      incrementCents: 200,
    },
    bids: [
      ['tarek', 4000, 1500],
      ['lena', 4600, 240],
    ],
  },
  {
    seller: 'lena',
    ageMinutes: 2400,
    illustrations: ['calculator'],
    fields: {
      title: 'Taschenrechner, klausurtauglich',
      description: 'Nicht programmierbar, mit Schutzhülle.',
      category: 'materials',
      condition: 'good',
      mode: 'fixed',
      priceCents: 1250,
    },
  },
  {
    seller: 'mira',
    ageMinutes: 2900,
    illustrations: ['drawing-tools'],
    action: 'reserve',
    fields: {
      title: 'Zeichenset fürs erste Semester',
      description: 'Dreikantmaßstab, Zirkel und zwei Geodreiecke.',
      category: 'materials',
      condition: 'used',
      mode: 'fixed',
      priceCents: 900,
    },
  },
  {
    seller: 'lena',
    ageMinutes: 6000,
    illustrations: ['lab-coat'],
    action: 'markSold',
    fields: {
      title: 'Laborkittel, Größe M',
      description: 'Reine Baumwolle, ein Praktikum lang getragen.',
      category: 'materials',
      condition: 'good',
      mode: 'fixed',
      priceCents: 800,
    },
  },
  {
    seller: 'jonas',
    ageMinutes: 4500,
    illustrations: ['office-chair'],
    endsInMinutes: -180,
    fields: {
      title: 'Bürostuhl, höhenverstellbar',
      description: 'Zwei Jahre alt, Polster ohne Flecken. Abholung in Moabit.',
      category: 'furniture',
      condition: 'good',
      mode: 'auction',
      startCents: 2500,
      incrementCents: 100,
    },
    bids: [
      ['paul', 2500, 3000],
      ['lena', 3100, 400],
    ],
  },
  {
    seller: 'sophie',
    ageMinutes: 300,
    illustrations: ['shelf'],
    fields: {
      title: 'Bücherregal aus Kiefer',
      description: '80 × 180 cm, schon zerlegt. Passt in ein Lastenrad.',
      category: 'furniture',
      condition: 'used',
      mode: 'fixed',
      priceCents: 2000,
      isNegotiable: true,
    },
  },
  {
    seller: 'noah',
    ageMinutes: 700,
    illustrations: ['laptop'],
    fields: {
      title: 'Laptop, 14 Zoll, 16 GB',
      description: 'Neuer Akku, frisch aufgesetzt. Übergabe in Garching oder am Stammgelände.',
      category: 'tech',
      condition: 'used',
      mode: 'fixed',
      priceCents: 32_000,
    },
  },
];
