import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createBlankFields } from '@lichthof/domain/market/listingForm';
import type { ListingCategory } from '@lichthof/domain/market/listings';
import { usePausedDraft } from '@/components/forms/usePausedDraft';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ListingForm } from '@/components/market/ListingForm';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useAccount } from '@/queries/accounts/session';
import { useRequestPushPermission } from '@/queries/notifications/push';
import type { ScreenProps } from '@/screens/screenProps';
import { listingDrafts, type ListingContent } from '@/stores/listingDrafts';
import { showToast } from '@/stores/toast';

type OpenDraft = ListingContent & { id: string };

function createBlankDraft(city: string, category?: ListingCategory | null): OpenDraft {
  return { id: randomUUID(), fields: createBlankFields(city, category), files: [] };
}

function openDraft(draftId: string | undefined, defaultCity: string): OpenDraft {
  const storedDraft = draftId === undefined ? listingDrafts.findUnfinishedDraft() : listingDrafts.getDraft(draftId);
  return storedDraft ?? createBlankDraft(defaultCity);
}

/** Saves every change to a draft. Publishing queues that draft, and the market shows its progress. */
export function CreateListingScreen({ route, navigation }: ScreenProps<'CreateListing'>): ReactNode {
  const { t } = useTranslation();
  const { institution } = useAccount();
  const requestPushPermission = useRequestPushPermission();
  const [draft, setDraft] = useState(() => openDraft(route.params?.draftId, institution.city));
  usePausedDraft(listingDrafts, draft.id);

  function queueListing(content: ListingContent): void {
    listingDrafts.queueDraft(draft.id, content);
    requestPushPermission();
  }

  function publishAndLeave(content: ListingContent): void {
    queueListing(content);
    navigation.goBack();
  }

  function publishAndContinue(content: ListingContent): void {
    queueListing(content);
    setDraft(createBlankDraft(content.fields.city, content.fields.category));
    showToast(t('listingForm.queued'));
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t('listingForm.newTitle')} />
      <OfflineBanner detail={t('listingForm.offlineDetail')} />
      <ListingForm
        key={draft.id}
        initialContent={draft}
        onChange={(content) => listingDrafts.saveDraft(draft.id, content)}
        onSubmit={publishAndLeave}
        onSubmitAndContinue={publishAndContinue}
      />
    </Screen>
  );
}
