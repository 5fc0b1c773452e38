import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getListingFields } from '@lichthof/domain/market/listingForm';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ListingForm } from '@/components/market/ListingForm';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getErrorMessage } from '@/i18n/errorMessages';
import { formatAmountInput } from '@/i18n/marketFormat';
import { useSaveListing } from '@/queries/market/publishing';
import { useUploader } from '@/queries/media/uploads';
import type { ScreenProps } from '@/screens/screenProps';
import type { ListingContent } from '@/stores/listingDrafts';
import { showToast } from '@/stores/toast';

/** Edits an active listing, or lists a closed one again. */
export function EditListingScreen({ route }: ScreenProps<'EditListing'>): ReactNode {
  const { listing } = route.params;
  const { t } = useTranslation();
  const uploader = useUploader('listing');
  const saving = useSaveListing(listing);
  const [editedContent, setEditedContent] = useState<ListingContent>();
  const leaveScreen = useDiscardGuard(editedContent !== undefined, () =>
    uploader.discardFiles(editedContent?.files ?? []),
  );
  const isActive = listing.state === 'active';

  function finishSaving(): void {
    showToast(t('listingForm.saved'));
    leaveScreen();
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t(isActive ? 'listingForm.editTitle' : 'listingDetail.seller.relist')} />
      <OfflineBanner detail={t('listingForm.editOfflineDetail')} />
      <ListingForm
        initialContent={{ fields: getListingFields(listing, formatAmountInput), files: listing.photos }}
        currentEndsAtMs={listing.mode === 'auction' ? listing.endsAtMs : undefined}
        submitLabel={isActive ? t('common.save') : undefined}
        isSubmitting={saving.isPending}
        submitError={saving.error ? getErrorMessage(saving.error) : undefined}
        onChange={setEditedContent}
        onSubmit={(content) => saving.mutate(content, { onSuccess: finishSaving })}
      />
    </Screen>
  );
}
