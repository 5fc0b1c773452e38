import { afterEach, expect, it, vi } from 'vitest';
import { DAY_MS } from '@lichthof/domain/core/time';
import { createBlankFields, createListingRequest, type ListingFields } from './listingForm';

const IDENTITY = { id: 'listing', photoKeys: ['photo'] };
const FIELDS: ListingFields = {
  ...createBlankFields('Berlin', 'books'),
  title: 'Analysis',
  mode: 'auction',
  startPrice: '19.99',
  price: 'invalid',
};

afterEach(() => {
  vi.unstubAllEnvs();
});

it('ignores the input of the other modes', () => {
  expect(createListingRequest(FIELDS, IDENTITY, 0)).not.toHaveProperty('price');
});

it('counts a preset duration from the time of the request', () => {
  expect(createListingRequest(FIELDS, IDENTITY, 500)).toMatchObject({ startCents: 1999, endsAtMs: 500 + 3 * DAY_MS });
});

it('keeps an exact end across the change to summer time', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const deadline = { atMs: new Date(2027, 2, 28, 18).getTime() };
  expect(createListingRequest({ ...FIELDS, deadline }, IDENTITY, new Date(2027, 2, 27, 12).getTime())).toMatchObject({
    endsAtMs: Date.parse('2027-03-28T16:00:00Z'),
  });
});
