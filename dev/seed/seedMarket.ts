import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { closeDueAuctions } from '@lichthof/functions/market/closeAuction';
import { changeListingState } from '@lichthof/functions/market/listingState';
import { placeBid } from '@lichthof/functions/market/placeBid';
import { createListing } from '@lichthof/functions/market/saveListing';
import type { Services } from '@lichthof/functions/services/services';
import { requireOk, uploadBytes } from './actors';
import { renderIllustration } from './sampleFiles';
import { SAMPLE_LISTINGS, type SampleListing } from './sampleListings';
import { backdateServices, type SeedContext } from './seedContext';

/** Returns the id of the listing. */
export async function seedListing({ services, members }: SeedContext, sample: SampleListing): Promise<string> {
  const { fields, ageMinutes, illustrations, endsInMinutes, bids = [], action } = sample;
  const listingId = sample.id ?? randomUUID();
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
  return listingId;
}

export async function findListingId({ firestore }: Services, title: string): Promise<string> {
  const [listing] = (await firestore.collection('listings').where('title', '==', title).limit(1).get()).docs;
  if (!listing) throw new Error(`No seeded listing has the title "${title}".`);
  return listing.id;
}

export async function seedMarket(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_LISTINGS) await seedListing(context, sample);
  await closeDueAuctions(context.services);
}
