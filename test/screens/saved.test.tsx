import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import { createListing, createTraders, openListing, openMarket } from '@test/app/marketActions';
import { setOnline } from '@test/app/phone';
import { writeStoredFields, type TestMember } from '@test/http/httpClient';

describe('a saved listing', () => {
  /** Saves a listing with its heart and opens the Saved screen. */
  async function openSavedListing() {
    const { seller, buyer } = await createTraders();
    const listingId = await createListing(seller);
    await openListing(buyer);
    await pressControl('Save listing');
    await screen.findByRole('button', { name: 'Remove from saved' });
    await pressControl('Back');
    await pressControl('Saved');
    await screen.findByRole('button', { name: 'Remove from saved' });
    return { seller, listingId };
  }

  it('shows that it was sold', async () => {
    const { seller, listingId } = await openSavedListing();
    await seller.call('changeListingState', { listingId, action: 'markSold' });
    expect(await screen.findByText('Sold')).toBeOnTheScreen();
  });

  it('shows that it is gone once it is hidden', async () => {
    const { listingId } = await openSavedListing();
    await writeStoredFields(`listings/${listingId}`, { hidden: true });
    expect(await screen.findByText('This listing is no longer available.')).toBeOnTheScreen();
  });

  it('is removed with its heart', async () => {
    await openSavedListing();
    await pressControl('Remove from saved');
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('is not removed offline, and the member is told', async () => {
    await openSavedListing();
    await setOnline(false);
    await screen.findByText('Offline');
    await pressControl('Remove from saved');
    expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
  });
});

describe('a saved search', () => {
  async function openSavedSearches(member: TestMember) {
    await openMarket(member);
    await pressControl('Saved');
    await pressControl('Searches', 'tab');
  }

  async function createSavedSearch() {
    const { institution, buyer } = await createTraders();
    await buyer.call('saveSearch', { query: 'Forster', filter: { institutionId: institution.id } });
    return buyer;
  }

  it('brings a notification about a new matching listing', async () => {
    const { seller, buyer } = await createTraders();
    await openSavedSearches(buyer);
    await pressControl('Search the market');
    await fillField('Search term', 'lamp');
    await pressControl('Save search');
    await screen.findByRole('button', { name: 'Search saved' });

    await createListing(seller);
    await pressControl('Back');
    await pressControl('Back');
    await pressControl(/^Notifications, 1/);

    expect(await screen.findByText(/The listing “Desk lamp” matches your search “lamp”/)).toBeOnTheScreen();
  });

  it('opens the search with its query and filter', async () => {
    await openSavedSearches(await createSavedSearch());
    await pressControl(/^Forster/);
    expect(await screen.findByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openSavedSearches(await createSavedSearch());
    await pressControl('Delete the search “Forster”');
    expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
  });
});
