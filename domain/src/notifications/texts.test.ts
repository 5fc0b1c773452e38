import { expect, it } from 'vitest';
import { formatNotification } from './texts';

it('writes an amount in the language of the recipient', () => {
  const notification = { type: 'outbid', title: 'Monitor', amountCents: 4650 } as const;
  expect(formatNotification(notification, 'de').body).toBe('Die Auktion „Monitor“ steht jetzt bei 46,50\u00A0€.');
  expect(formatNotification(notification, 'en').body).toBe('The auction “Monitor” is now at €46.50.');
});

it('shows markup and placeholders in a name or title literally', () => {
  const input = '<b>x</b> {{count}} $t(a)';
  expect(formatNotification({ type: 'commentAdded', actorName: input, title: input }, 'en')).toEqual({
    title: input,
    body: `commented on your post “${input}”.`,
  });
});

it('says that a target without a title was deleted', () => {
  expect(formatNotification({ type: 'auctionWithdrawn', title: null }, 'en').body).toBe(
    'Your bid on the item (deleted) no longer counts.',
  );
});

it('shortens a long title', () => {
  expect(formatNotification({ type: 'auctionUnsold', title: 'x'.repeat(120) }, 'en').body).toContain(
    `“${'x'.repeat(59)}…”`,
  );
});

it.each([
  [1, '1 Stimme erhalten'],
  [2, '2 Stimmen erhalten'],
])('uses the plural form for %i votes', (totalVotes, expected) => {
  expect(formatNotification({ type: 'pollClosed', title: 'Mensa?', totalVotes }, 'de').body).toContain(expected);
});
