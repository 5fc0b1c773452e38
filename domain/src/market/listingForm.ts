import { z } from 'zod/v3';
import { getDeadlineMs, type Deadline } from '@lichthof/domain/core/deadline';
import { DAY_MS } from '@lichthof/domain/core/time';
import { amountCentsSchema, amountTextSchema, positiveCentsSchema } from './amounts';
import {
  itemSchema,
  wantsSchema,
  type Listing,
  type ListingCategory,
  type ListingCondition,
  type ListingMode,
  type ListingRequest,
} from './listings';

/** The listing form as typed. It keeps the input of every mode, and only that of `mode` is validated. */
export interface ListingFields {
  title: string;
  description: string;
  category: ListingCategory | null;
  condition: ListingCondition;
  city: string;
  mode: ListingMode;
  price: string;
  isNegotiable: boolean;
  startPrice: string;
  increment: string;
  deadline: Deadline;
  wants: string;
}

const positiveAmountSchema = amountTextSchema.pipe(positiveCentsSchema);

export const listingFieldsSchema = z.discriminatedUnion('mode', [
  itemSchema.extend({
    mode: z.literal('fixed'),
    price: amountTextSchema.pipe(amountCentsSchema),
    isNegotiable: z.boolean(),
  }),
  itemSchema.extend({ mode: z.literal('auction'), startPrice: positiveAmountSchema, increment: positiveAmountSchema }),
  itemSchema.extend({ mode: z.literal('swap'), wants: wantsSchema }),
]);

export function createBlankFields(city: string, category: ListingCategory | null = null): ListingFields {
  return {
    title: '',
    description: '',
    category,
    condition: 'good',
    city,
    mode: 'fixed',
    price: '',
    isNegotiable: false,
    startPrice: '',
    increment: '1',
    deadline: { durationMs: 3 * DAY_MS },
    wants: '',
  };
}

/** Fills the form from `listing`. A closed auction gets a new default end. */
export function getListingFields(listing: Listing, formatInput: (amountCents: number) => string): ListingFields {
  const { title, description, category, condition, city, mode } = listing;
  const fields = { ...createBlankFields(city, category), title, description, condition, mode };
  if (listing.mode === 'swap') return { ...fields, wants: listing.wants };
  if (listing.mode === 'fixed')
    return { ...fields, price: formatInput(listing.priceCents), isNegotiable: listing.isNegotiable };
  return {
    ...fields,
    startPrice: formatInput(listing.startCents),
    increment: formatInput(listing.incrementCents),
    deadline: listing.state === 'active' ? { atMs: listing.endsAtMs } : fields.deadline,
  };
}

/** Converts valid `fields` to a request. A preset deadline counts from `nowMs`. */
export function createListingRequest(
  fields: ListingFields,
  identity: Pick<ListingRequest, 'id' | 'photoKeys'>,
  nowMs: number,
): ListingRequest {
  const values = { ...listingFieldsSchema.parse(fields), ...identity };
  if (values.mode === 'swap') return values;
  if (values.mode === 'fixed') {
    const { price, ...rest } = values;
    return { ...rest, priceCents: price };
  }
  const { startPrice, increment, ...rest } = values;
  return {
    ...rest,
    startCents: startPrice,
    incrementCents: increment,
    endsAtMs: getDeadlineMs(fields.deadline, nowMs),
  };
}
