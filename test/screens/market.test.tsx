import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { fillField, PHOTO_BYTES, pressControl, setPickedFiles } from '@test/app/actions';
import {
  createAuction,
  createListing,
  createTraders,
  openListing,
  openMarket,
  placeBid,
  setAuctionEnd,
  submitBid,
} from '@test/app/marketActions';
import { loseNextResponse, restartApp, setOnline, waitUntilStored } from '@test/app/phone';
import { findStoredIds } from '@test/http/httpClient';

async function fillListingForm() {
  await pressControl('Create listing');
  setPickedFiles({ 'desk.png': PHOTO_BYTES });
  await pressControl('Library');
  await screen.findByText('Cover');
  await fillField('Title', 'Oak desk');
  await pressControl('Category: Choose');
  await pressControl('Furniture', 'radio');
  await fillField('Price', '20,5');
}

describe('browsing and selling', () => {
  it('remembers a filter across a restart', async () => {
    const { seller, buyer } = await createTraders();
    await createListing(seller);
    await openMarket(buyer);
    await pressControl('Books');
    await waitUntilStored('books');
    await restartApp();
    await pressControl(/Market/, 'tab');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('publishes a listing that was written offline, after a restart', async () => {
    await openMarket((await createTraders()).seller);
    await setOnline(false);
    await screen.findByText('Offline');
    await fillListingForm();
    await pressControl('Publish');
    await waitUntilStored('queued');
    await restartApp();
    await pressControl(/Market/, 'tab');
    await setOnline(true);
    expect(await screen.findByText('€20.50')).toBeOnTheScreen();
  });

  it('shows an unsent listing among the own listings', async () => {
    await openMarket((await createTraders()).seller);
    await pressControl('My market');
    await screen.findByText('No listings yet');
    await setOnline(false);
    await fillListingForm();
    await pressControl('Publish');
    await screen.findByRole('tab', { name: 'My listings' });
    expect(await screen.findByRole('button', { name: /Oak desk/ })).toBeOnTheScreen();
  });

  it('keeps the category and clears the title for another listing', async () => {
    await openMarket((await createTraders()).seller);
    await fillListingForm();
    await pressControl('Save and add another');
    await screen.findByText('“Oak desk” is online.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Category: Furniture' })).toBeOnTheScreen();
  });

  async function relistSoldItem() {
    const { seller } = await createTraders();
    await createListing(seller);
    await openListing(seller);
    await pressControl('Mark sold');
    await pressControl('List again');
    await fillField('Price', '12');
    await pressControl('Publish');
  }

  it('lists a sold item again at a new price', async () => {
    await relistSoldItem();
    expect(await screen.findByText('€12.00')).toBeOnTheScreen();
  });

  it('saves a price that was corrected after the response to listing again was lost', async () => {
    loseNextResponse('relistListing');
    await relistSoldItem();
    await screen.findByRole('alert');
    await fillField('Price', '21');
    await pressControl('Publish');
    expect(await screen.findByText('€21.00')).toBeOnTheScreen();
  });

  it('returns to the market after deleting a listing', async () => {
    const { seller } = await createTraders();
    await createListing(seller);
    await openListing(seller);
    await pressControl('Options');
    await pressControl('Delete');
    await screen.findByText('Delete listing?');
    await pressControl('Delete');
    expect(await screen.findByText('Nothing on offer yet')).toBeOnTheScreen();
  });

  it('sends a swap proposal with the card of an own listing', async () => {
    const { seller, buyer } = await createTraders();
    await createListing(seller, { mode: 'swap', wants: 'A shelf' });
    const offerId = await createListing(buyer, { title: 'Pine shelf', mode: 'fixed', priceCents: 0 });
    await openListing(buyer);
    await pressControl('Propose swap');
    await fillField('Your proposal', 'How about this?');
    await pressControl(/Pine shelf/, 'radio');
    await pressControl('Send proposal');
    await screen.findByText('How about this?');
    await waitFor(async () => expect(await findStoredIds('messages', 'contextRef.id', offerId)).toHaveLength(1));
  });
});

describe('bidding', () => {
  it('is disabled offline, with the reason', async () => {
    const { seller, buyer } = await createTraders();
    await createAuction(seller);
    await openListing(buyer);
    await setOnline(false);
    await screen.findByText('Bidding needs a connection.');
    expect(screen.getByRole('button', { name: /Bid from/ })).toBeDisabled();
  });

  it('places one bid when the response is lost and the member retries', async () => {
    const { seller, buyer } = await createTraders();
    const listingId = await createAuction(seller);
    await openListing(buyer);
    loseNextResponse('placeBid');
    await submitBid('15');
    await screen.findByText(/No confirmation arrived/);
    await pressControl('Place bid');
    await screen.findByText('Your bid of €15.00 is in.');
    expect(await findStoredIds('bids', 'listingId', listingId)).toHaveLength(1);
  });

  it('asks before a bid of 100 times the minimum', async () => {
    const { seller, buyer } = await createTraders();
    await createAuction(seller);
    await openListing(buyer);
    await submitBid('1500');
    await screen.findByText('Really bid €1,500.00?');
    await pressControl('Yes, bid');
    expect(await screen.findByText('Your bid of €1,500.00 is in.')).toBeOnTheScreen();
  });

  it("follows the server's clock on a phone that is 7 minutes ahead", async () => {
    const { seller, buyer } = await createTraders();
    const listingId = await createAuction(seller);
    const getTrueNowMs = Date.now;
    const phoneClock = jest.spyOn(Date, 'now').mockImplementation(() => getTrueNowMs() + 7 * MINUTE_MS);
    try {
      await openListing(buyer);
      await setAuctionEnd(listingId, getTrueNowMs() + 5 * MINUTE_MS);
      await screen.findByText(/^(5:00|4:\d\d)$/);
      await submitBid('15');
      expect(await screen.findByText('You are the highest bidder.')).toBeOnTheScreen();
    } finally {
      phoneClock.mockRestore();
    }
  });

  it('asks the seller before withdrawing an auction with bids', async () => {
    const { seller, buyer } = await createTraders();
    await placeBid(buyer, await createAuction(seller), 1500);
    await openListing(seller);
    await pressControl('Withdraw');
    await screen.findByText('Withdraw auction?');
    await pressControl('Withdraw');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});
