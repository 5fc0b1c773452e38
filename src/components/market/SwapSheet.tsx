import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MESSAGE_MAX_LENGTH, messageTextSchema } from '@lichthof/domain/chat/messages';
import type { Listing } from '@lichthof/domain/market/listings';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { SelectionMark } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getValidationMessage } from '@/i18n/errorMessages';
import { formatPrice } from '@/i18n/marketFormat';
import { useAccount } from '@/queries/accounts/session';
import { useOpenDirectConversation } from '@/queries/chat/conversations';
import { useSellerListings } from '@/queries/market/listings';
import { queueMessage } from '@/stores/outbox';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { ListingInset } from './ListingInset';

interface SwapSheetProps {
  listing: Extract<Listing, { mode: 'swap' }>;
  onClose: () => void;
}

/** Sends a proposal as a chat message. A message carries one card, so an offered listing follows in a second. */
export function SwapSheet({ listing, onClose }: SwapSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownListings = useSellerListings(useAccount().id).items;
  const { mutate: openConversation, isPending } = useOpenDirectConversation();
  const draftKey = `swap/${listing.id}`;
  const text = useTextDraft(draftKey)?.text ?? '';
  const [offer, setOffer] = useState<Listing | null>(null);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    saveTextDraft(draftKey, nextText);
    setError(undefined);
  }

  function queueProposal(conversationId: string): void {
    if (!queueMessage({ conversationId, text, contextRef: { type: 'listing', id: listing.id } })) return;
    if (offer)
      queueMessage({
        conversationId,
        text: t('listingDetail.swap.offer'),
        contextRef: { type: 'listing', id: offer.id },
      });
    saveTextDraft(draftKey, '');
    onClose();
    navigation.navigate('ChatRoom', { conversationId });
  }

  function submitProposal(): void {
    const result = messageTextSchema.safeParse(text);
    if (result.success) openConversation({ userId: listing.sellerId }, { onSuccess: queueProposal });
    else setError(getValidationMessage(result.error.issues[0]?.message));
  }

  return (
    <Sheet title={t('listingDetail.swap.propose')} onClose={onClose}>
      <ListingInset listing={listing} details={t('market.wants', { wants: listing.wants })} />
      <TextField
        label={t('listingDetail.swap.message')}
        placeholder={t('listingDetail.swap.placeholder')}
        value={text}
        onChangeText={changeText}
        error={error}
        characterLimit={MESSAGE_MAX_LENGTH}
        multiline
      />
      {ownListings.length > 0 && <SectionHeader title={t('listingDetail.swap.ownListing')} />}
      {ownListings.map((ownListing) => {
        const isSelected = ownListing.id === offer?.id;
        return (
          <Touchable
            key={ownListing.id}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => setOffer(isSelected ? null : ownListing)}
          >
            <ListingInset listing={ownListing} details={formatPrice(ownListing)}>
              <SelectionMark isSelected={isSelected} />
            </ListingInset>
          </Touchable>
        );
      })}
      <Button label={t('listingDetail.swap.submit')} isBusy={isPending} onPress={submitProposal} />
    </Sheet>
  );
}
