import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBidderStatus } from '@lichthof/domain/market/auctions';
import type { Auction, Listing } from '@lichthof/domain/market/listings';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatRemainingTime, joinDetails } from '@/i18n/format';
import { formatBidCount, formatPrice, getStateLabel, hasNegotiablePrice } from '@/i18n/marketFormat';
import { useAccount } from '@/queries/accounts/session';
import { useServerTimeValue } from '@/queries/core/serverClock';
import { createStyles, RADII } from '@/theme/theme';
import { FONTS } from '@/theme/typography';
import { MODE_APPEARANCES, PRICE_MAX_FONT_SCALE, BIDDER_STATUS_APPEARANCES } from './appearance';
import { ListingCover } from './ListingCover';

function isOnOffer({ state, hidden }: Listing): boolean {
  return state === 'active' && !hidden;
}

/** Subscribes to the clock itself, so a tick renders this text and not its card. */
function RemainingTime({ endsAtMs }: Pick<Auction, 'endsAtMs'>): ReactNode {
  const { t } = useTranslation();
  const time = useServerTimeValue((nowMs) => nowMs < endsAtMs && formatRemainingTime(endsAtMs - nowMs));
  return (
    <Text variant="captionStrong" color="warning">
      {time ? t('auctions.remaining', { time }) : t('market.states.ended')}
    </Text>
  );
}

function MetaLine({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  if (listing.mode === 'auction' && isOnOffer(listing)) return <RemainingTime endsAtMs={listing.endsAtMs} />;
  return (
    <Text variant="caption" color="textTertiary" numberOfLines={1}>
      {listing.mode === 'swap'
        ? t('market.wants', { wants: listing.wants })
        : joinDetails(t(`market.conditions.${listing.condition}`), listing.city)}
    </Text>
  );
}

function PriceLine({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = listing.mode === 'swap' || listing.sortCents === 0 ? 'primary' : 'textPrimary';
  const negotiableLabel = hasNegotiablePrice(listing) ? t('market.negotiable') : null;
  const detail = listing.mode === 'auction' ? formatBidCount(listing) : negotiableLabel;
  return (
    <Row wraps gap={5} rowGap={0}>
      <Row gap={4} style={styles.priceGroup}>
        {listing.mode !== 'fixed' && <Icon icon={MODE_APPEARANCES[listing.mode].icon} size={16} color={color} />}
        <Text variant="headline" color={color} maxFontSizeMultiplier={PRICE_MAX_FONT_SCALE} style={styles.price}>
          {formatPrice(listing, { isCompact: true })}
        </Text>
      </Row>
      {detail !== null && (
        <Text variant="caption" color="textTertiary" style={styles.priceDetail}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** Shows how the member's own bid stands, or else the state of the listing. */
function PhotoBadge({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const bidderStatus = listing.mode === 'auction' ? getBidderStatus(listing, userId) : null;
  if (bidderStatus)
    return (
      <Badge
        isOnPhoto
        {...BIDDER_STATUS_APPEARANCES[bidderStatus]}
        label={t(`auctions.bidderStatuses.${bidderStatus}`)}
      />
    );
  const stateLabel = getStateLabel(listing);
  return stateLabel !== null && <Badge isOnPhoto label={stateLabel} tone={listing.hidden ? 'danger' : 'surface'} />;
}

/** Fills the width of its parent, which is half a row in a grid. */
export const ListingCard = memo(function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  // `navigate` would replace the open listing when the card is on a detail screen.
  const openListing = (): void => navigation.dispatch(StackActions.push('ListingDetail', { listingId: listing.id }));
  return (
    <Touchable onPress={openListing} style={styles.card}>
      <View>
        <ListingCover listing={listing} style={[styles.photo, !isOnOffer(listing) && styles.closedPhoto]} />
        <Row style={styles.badgeArea}>
          <PhotoBadge listing={listing} />
        </Row>
      </View>
      <Column gap={1} style={styles.texts}>
        <PriceLine listing={listing} />
        <Text variant="bodySmall" numberOfLines={1} style={styles.title}>
          {listing.title}
        </Text>
        <MetaLine listing={listing} />
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { flexGrow: 1, padding: 6, borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.inset },
  closedPhoto: { opacity: 0.55 },
  badgeArea: { position: 'absolute', right: 6, bottom: 6, left: 6 },
  texts: { paddingHorizontal: 4, paddingTop: 8, paddingBottom: 6 },
  priceGroup: { flexShrink: 1 },
  price: { fontFamily: FONTS.extraBold },
  priceDetail: { marginTop: 3 },
  title: { fontFamily: FONTS.semiBold },
}));
