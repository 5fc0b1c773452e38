import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DraftList } from '@/components/forms/DraftList';
import { listingDrafts } from '@/stores/listingDrafts';

export function ListingDraftList(): ReactNode {
  const navigation = useNavigation();
  return (
    <DraftList
      store={listingDrafts}
      kind="listing"
      onOpen={(draftId) => navigation.navigate('CreateListing', { draftId })}
    />
  );
}
