import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getFirstName } from '@lichthof/domain/accounts/users';
import type { Auction, Listing } from '@lichthof/domain/market/listings';
import { AuthorRow } from '@/components/members/AuthorRow';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { Badge } from '@/components/ui/Badge';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatAge, joinDetails } from '@/i18n/format';
import { formatPrice, getStateLabel, hasNegotiablePrice } from '@/i18n/marketFormat';
import { useAccount } from '@/queries/accounts/session';
import { useSellerListings } from '@/queries/market/listings';
import { createStyles, GUTTER } from '@/theme/theme';
import { CATEGORY_APPEARANCES, MODE_APPEARANCES, PRICE_MAX_FONT_SCALE } from './appearance';
import { AuctionCard } from './AuctionCard';
import { ListingCard } from './ListingCard';
import { GALLERY_OVERLAP } from './ListingGallery';

const MORE_LISTINGS_MAX_COUNT = 6;

function ListingBadges({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { mode, category, condition } = listing;
  const stateLabel = getStateLabel(listing);
  return (
    <Row wraps gap={6}>
      {stateLabel !== null && <Badge label={stateLabel} tone={listing.hidden ? 'danger' : 'accent'} />}
      <Badge {...MODE_APPEARANCES[mode]} label={t(`market.modes.${mode}`)} />
      <Badge {...CATEGORY_APPEARANCES[category]} label={t(`market.categories.${category}`)} />
      <Badge tone="surface" label={t('listingDetail.condition', { condition: t(`market.conditions.${condition}`) })} />
    </Row>
  );
}

function TermsCard({ listing }: { listing: Exclude<Listing, Auction> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSwap = listing.mode === 'swap';
  const priceLabel = t(hasNegotiablePrice(listing) ? 'listingDetail.negotiablePrice' : 'listingDetail.price');
  return (
    <Card accessible style={styles.termsCard}>
      <Text variant="caption" color="textTertiary">
        {isSwap ? t('listingDetail.wants') : priceLabel}
      </Text>
      <Text variant={isSwap ? 'headline' : 'display'} maxFontSizeMultiplier={isSwap ? undefined : PRICE_MAX_FONT_SCALE}>
        {isSwap ? listing.wants : formatPrice(listing)}
      </Text>
    </Card>
  );
}

function SellerCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { seller, description, city, createdAtMs } = listing;
  return (
    <Card>
      <AuthorRow profile={seller} details={seller.institution.shortName} />
      {description !== '' && <LinkedText text={description} color="textSecondary" selectable />}
      <Row gap={6}>
        <Icon icon={MapPin} size={16} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {joinDetails(t('listingDetail.collection', { city }), formatAge(createdAtMs))}
        </Text>
      </Row>
    </Card>
  );
}

function MoreFromSeller({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const otherListings = useSellerListings(listing.sellerId).items.filter(({ id }) => id !== listing.id);
  if (otherListings.length === 0) return null;
  return (
    <Column gap={4} style={styles.more}>
      <SectionHeader title={t('listingDetail.moreFromSeller', { name: getFirstName(listing.seller.displayName) })} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {otherListings.slice(0, MORE_LISTINGS_MAX_COUNT).map((otherListing) => (
          <View key={otherListing.id} style={styles.carouselCard}>
            <ListingCard listing={otherListing} />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

/** Everything on the detail screen below the gallery. */
export function ListingArticle({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isSeller = useAccount().id === listing.sellerId;
  return (
    <Column gap={12} style={useStyles().article}>
      <Column gap={8}>
        <Text variant="title2" role="heading" selectable>
          {listing.title}
        </Text>
        <ListingBadges listing={listing} />
      </Column>
      {listing.hidden && <HiddenNotice />}
      {listing.mode === 'auction' ? <AuctionCard auction={listing} /> : <TermsCard listing={listing} />}
      <SellerCard listing={listing} />
      {!isSeller && <Notice tone="surface" icon={Handshake} message={t('listingDetail.handover')} />}
      <MoreFromSeller listing={listing} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  article: {
    marginTop: -GALLERY_OVERLAP,
    padding: GUTTER,
    paddingTop: 20,
    borderTopLeftRadius: GALLERY_OVERLAP,
    borderTopRightRadius: GALLERY_OVERLAP,
    backgroundColor: colors.background,
  },
  termsCard: { gap: 2 },
  more: { marginTop: 8 },
  carousel: { marginHorizontal: -GUTTER },
  carouselContent: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 12 },
  carouselCard: { width: 164 },
}));
