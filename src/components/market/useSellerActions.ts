import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { getAllowedActions, type ListingAction } from '@lichthof/domain/market/listingActions';
import { getEditRefusal, getOpenBidderIds, type Listing } from '@lichthof/domain/market/listings';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { useChangeListingState, useDeleteListing } from '@/queries/market/listings';
import { showConfirmation, type MenuAction } from '@/stores/overlays';
import { showToast } from '@/stores/toast';

const ACTION_ICONS = { markSold: CircleCheck, reserve: Bookmark, release: BookmarkX, withdraw: CircleOff };

export interface SellerAction extends MenuAction {
  name: ListingAction | 'edit' | 'relist' | 'delete';
  isBusy?: boolean;
}

/** Returns what the seller can do with `listing` in its current state. */
export function useSellerActions(listing: Listing): SellerAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: changeState, isPending, variables: pendingAction } = useChangeListingState(listing.id);
  const { mutate: deleteListing } = useDeleteListing(listing.id, leaveDeletedListing);
  const hasBidders = getOpenBidderIds(listing).length > 0;
  const openForm = (): void => navigation.navigate('EditListing', { listing });

  function applyAction(action: ListingAction): void {
    changeState(action, { onSuccess: () => showToast(t(`listingDetail.seller.results.${action}`)) });
  }

  function requestAction(action: ListingAction): void {
    if (!hasBidders) return applyAction(action);
    showConfirmation({
      title: t('listingDetail.seller.withdrawTitle'),
      message: t('listingDetail.seller.biddersMessage'),
      confirmLabel: t('listingDetail.seller.actions.withdraw'),
      isDestructive: true,
      onConfirm: () => applyAction(action),
    });
  }

  function leaveDeletedListing(): void {
    showToast(t('listingDetail.seller.deleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const deleteAction: SellerAction = {
    name: 'delete',
    ...createDeleteAction({
      title: t('listingDetail.seller.deleteTitle'),
      message: t(hasBidders ? 'listingDetail.seller.biddersMessage' : 'listingDetail.seller.deleteMessage'),
      onConfirm: () => deleteListing(),
    }),
  };
  if (listing.hidden) return [deleteAction];

  const actions = getAllowedActions(listing).map((name): SellerAction => ({
    name,
    label: t(`listingDetail.seller.actions.${name}`),
    icon: ACTION_ICONS[name],
    isBusy: isPending && pendingAction === name,
    onPress: () => requestAction(name),
  }));
  if (!getEditRefusal(listing))
    actions.unshift({ name: 'edit', label: t('common.edit'), icon: Pencil, onPress: openForm });
  if (listing.state !== 'active')
    actions.push({ name: 'relist', label: t('listingDetail.seller.relist'), icon: RotateCw, onPress: openForm });
  return [...actions, deleteAction];
}
