import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createListingRequest, type ListingFields } from '@lichthof/domain/market/listingForm';
import type { Listing, ListingRequest } from '@lichthof/domain/market/listings';
import { createListing, relistListing, updateListing } from '@/api/market';
import { fetchClockOffsetMs } from '@/api/serverClock';
import { i18n } from '@/i18n/i18n';
import { useDraftPublisher } from '@/queries/core/useDraftPublisher';
import { useEarlierAttempts } from '@/queries/core/useEarlierAttempts';
import { useUploader } from '@/queries/media/uploads';
import type { Backend } from '@/services/backend';
import { useServices } from '@/services/services';
import { listingDrafts, type ListingContent } from '@/stores/listingDrafts';
import { showToast } from '@/stores/toast';
import { useRefreshListings } from './listings';

/** Starts an auction's preset duration now by the server's clock, however long the draft was queued. */
async function prepareRequest(
  backend: Backend,
  id: string,
  fields: ListingFields,
  photoKeys: string[],
): Promise<ListingRequest> {
  const offsetMs = fields.mode === 'auction' ? await fetchClockOffsetMs(backend) : 0;
  return createListingRequest(fields, { id, photoKeys }, Date.now() + offsetMs);
}

export function useListingPublisher(): void {
  const { backend } = useServices();
  const refreshListings = useRefreshListings();
  useDraftPublisher(listingDrafts, {
    kind: 'listing',
    async send({ id, fields, submitCount }, photoKeys) {
      const request = await prepareRequest(backend, id, fields, photoKeys);
      await createListing(backend, request);
      // createListing ignores a known id, so a version whose response was lost must be overwritten.
      if (submitCount > 1) await updateListing(backend, request);
    },
    onPublished({ fields }) {
      showToast(i18n.t('listingForm.published', { title: fields.title.trim() }));
      refreshListings();
    },
  });
}

/** Saves the changes to an active listing, or lists a closed one again. */
export function useSaveListing({ id, state }: Listing): UseMutationResult<void, Error, ListingContent> {
  const { backend } = useServices();
  const uploader = useUploader('listing');
  const recordAttempt = useEarlierAttempts<ListingRequest>();

  async function sendRequest(request: ListingRequest): Promise<void> {
    if (state === 'active') return updateListing(backend, request);
    const earlierAttempts = recordAttempt(request);
    await relistListing(backend, request);
    if (earlierAttempts.length > 0) await updateListing(backend, request);
  }

  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ fields, files }) {
      await uploader.submitFiles(files, async (photoKeys) =>
        sendRequest(await prepareRequest(backend, id, fields, photoKeys)),
      );
      uploader.releaseFiles(files);
    },
    onSuccess: useRefreshListings(),
  });
}
