import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import { AMOUNT_MAX_CENTS } from '@lichthof/domain/market/amounts';
import { LISTING_DESCRIPTION_MAX_LENGTH, WANTS_MAX_LENGTH } from '@lichthof/domain/market/listings';
import { QUERY_MAX_LENGTH } from '@lichthof/domain/search/search';
import { requireOk } from '@lichthof/dev/seed/actors';
import type { SampleListing } from '@lichthof/dev/seed/sampleListings';
import { DAY_MINUTES, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { seedListing } from '@lichthof/dev/seed/seedMarket';
import { closeDueAuctions } from '@lichthof/functions/market/closeAuction';
import { saveSearch } from '@lichthof/functions/saved/saveSearch';
import { createLongText } from './createLongText';

function createSample(titlePrefix: string, terms: object, options: Partial<SampleListing>): SampleListing {
  const fields = {
    title: createLongText(TITLE_MAX_LENGTH, titlePrefix),
    description: createLongText(LISTING_DESCRIPTION_MAX_LENGTH),
    category: 'other',
    condition: 'used',
    ...terms,
  };
  return { seller: 'longest', ageMinutes: 5 * DAY_MINUTES, illustrations: ['monitor'], fields, ...options };
}

const AUCTION_TERMS = { mode: 'auction', startCents: 777_777, incrementCents: 111_111 };

const SAMPLES = [
  createSample('Längste Auktion', AUCTION_TERMS, {
    illustrations: ['laptop', 'monitor', 'headphones', 'calculator', 'kettle', 'shelf'],
    endsInMinutes: DAY_MINUTES - 1,
    bids: [['longestPartner', 777_777, DAY_MINUTES]],
  }),
  createSample(
    'Längster Preis',
    { mode: 'fixed', priceCents: AMOUNT_MAX_CENTS - 1, isNegotiable: true },
    { action: 'reserve' },
  ),
  createSample(
    'Längster Tausch',
    { mode: 'swap', wants: createLongText(WANTS_MAX_LENGTH) },
    { illustrations: ['bicycle', 'monitor', 'headphones', 'calculator', 'kettle', 'shelf'] },
  ),
  createSample(
    'Längstes Geschenk',
    { mode: 'fixed', priceCents: 0 },
    { illustrations: ['kettle'], action: 'withdraw' },
  ),
  createSample('Längster Zuschlag', AUCTION_TERMS, {
    illustrations: ['shelf'],
    endsInMinutes: -DAY_MINUTES,
    bids: [['longestPartner', AMOUNT_MAX_CENTS, 2 * DAY_MINUTES]],
  }),
];

/** Also saves a search with the longest query and every filter. */
export async function seedLongestListings(context: SeedContext): Promise<void> {
  const { services, members } = context;
  for (const sample of SAMPLES) await seedListing(context, sample);
  await closeDueAuctions(services);
  await requireOk(
    saveSearch(services, members.longest, {
      query: createLongText(QUERY_MAX_LENGTH),
      filter: { city: 'Mannheim', category: 'other', mode: 'fixed' },
    }),
  );
}
