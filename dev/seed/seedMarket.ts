import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { closeDueAuctions } from '@lichthof/functions/market/closeAuction';
import { changeListingState } from '@lichthof/functions/market/listingState';
import { placeBid } from '@lichthof/functions/market/placeBid';
import { createListing } from '@lichthof/functions/market/saveListing';
import { requireOk, uploadBytes } from './actors';
import { renderIllustration } from './sampleFiles';
import { SAMPLE_LISTINGS, type SampleListing } from './sampleListings';
import { backdateServices, type SeedContext } from './seedContext';

export async function seedListing({ services, members }: SeedContext, sample: SampleListing): Promise<void> {
  const { fields, ageMinutes, illustrations, endsInMinutes, bids = [], action } = sample;
  const listingId = randomUUID();
  const seller = members[sample.seller];
  const photoKeys = await Promise.all(
    illustrations.map(async (name) => uploadBytes(services, seller, 'listing', await renderIllustration(name))),
  );
  const deadline = endsInMinutes === undefined ? {} : { endsAtMs: Date.now() + endsInMinutes * MINUTE_MS };
  await requireOk(
    createListing(backdateServices(services, ageMinutes), seller, { ...fields, ...deadline, id: listingId, photoKeys }),
  );

  for (const [bidder, amountCents, bidAgeMinutes] of bids) {
    await requireOk(
      placeBid(backdateServices(services, bidAgeMinutes), members[bidder], {
        id: randomUUID(),
        listingId,
        amountCents,
      }),
    );
  }
  if (action) await requireOk(changeListingState(services, seller, { listingId, action }));
}

export async function seedMarket(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_LISTINGS) await seedListing(context, sample);
  await closeDueAuctions(context.services);
}
