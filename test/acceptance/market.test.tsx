import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { pressControl } from '@test/app/actions';
import { createAuction, createTraders, openListing, placeBid, setAuctionEnd, submitBid } from '@test/app/marketActions';
import { createMember, findStoredIds } from '@test/http/httpClient';

it('check 4: rejects a bid of 20.50 € over 20.00 € and shows the minimum of 21.00 €', async () => {
  const { institution, seller, buyer } = await createTraders();
  const listingId = await createAuction(seller);
  await placeBid(await createMember(institution, 'Elif Yılmaz'), listingId, 2000);
  await openListing(buyer);

  await submitBid('20.50');

  expect(await screen.findByText('Too low. Bid at least €21.00.')).toBeOnTheScreen();
  expect(await findStoredIds('bids', 'listingId', listingId)).toHaveLength(1);
});

it('check 5: extends the countdown by 2 minutes after a bid 1 minute before the end', async () => {
  const { seller, buyer } = await createTraders();
  const listingId = await createAuction(seller);
  await openListing(buyer);
  await screen.findByText('Start price');
  await setAuctionEnd(listingId, Date.now() + MINUTE_MS);
  await screen.findByText(/^0:\d\d$/);

  await submitBid('15');

  await screen.findByText('Your bid of €15.00 is in.');
  expect(await screen.findByText(/^2:\d\d$/)).toBeOnTheScreen();
});

it('check 6: ends the auction at its end time, notifies both parties and opens their chat', async () => {
  const { seller, buyer } = await createTraders();
  const listingId = await createAuction(seller);
  await placeBid(buyer, listingId, 2000);
  await openListing(buyer);
  await screen.findByText('You are the highest bidder.');

  await setAuctionEnd(listingId, Date.now() + 1000);

  await screen.findByText('Congratulations, you won the auction!');
  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(await findStoredIds('notifications', 'userId', buyer.id)).toEqual([expect.stringMatching(/^auctionWon/)]);
  expect(await findStoredIds('notifications', 'userId', seller.id)).toEqual([expect.stringMatching(/^auctionSold/)]);
  await waitFor(async () => expect(await findStoredIds('conversations', 'contextRef.id', listingId)).toHaveLength(1));
  await pressControl('Back');
  await pressControl(/Chats/, 'tab');
  expect(await screen.findByText('Mira Schneider')).toBeOnTheScreen();
});
