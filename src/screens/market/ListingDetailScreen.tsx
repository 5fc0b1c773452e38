import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Listing } from '@lichthof/domain/market/listings';
import { Screen } from '@/components/layout/Screen';
import { TOP_BAR_HEIGHT, TopBar } from '@/components/layout/TopBar';
import { BuyerBar } from '@/components/market/BuyerBar';
import { ListingArticle } from '@/components/market/ListingArticle';
import { GALLERY_OVERLAP, ListingGallery, useGalleryHeight } from '@/components/market/ListingGallery';
import { SellerBar } from '@/components/market/SellerBar';
import { useSellerActions } from '@/components/market/useSellerActions';
import { ReportButton } from '@/components/moderation/ReportButton';
import { SaveListingButton } from '@/components/saved/HeartButton';
import { ShareButton } from '@/components/sharing/ShareButton';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/queries/accounts/session';
import { useListing } from '@/queries/market/listings';
import type { ScreenProps } from '@/screens/screenProps';
import { showActionMenu } from '@/stores/overlays';
import { createStyles, useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

function ListingDetail({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSeller = useAccount().id === listing.sellerId;
  const sellerActions = useSellerActions(listing);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const galleryEndOffset = useGalleryHeight() - GALLERY_OVERLAP - TOP_BAR_HEIGHT - insets.top;
  const openMenu = (): void => showActionMenu({ title: listing.title, actions: sellerActions });

  return (
    <Screen hasHeaderGradient>
      {isFocused && <StatusBar style={isDark && isPastGallery ? 'light' : 'dark'} />}
      <View style={[styles.header, { paddingTop: insets.top }, isPastGallery && styles.opaqueHeader]}>
        <TopBar
          quickActions={
            <>
              {!isSeller && <SaveListingButton listingId={listing.id} />}
              <ShareButton type="listing" item={listing} />
            </>
          }
          trailing={
            isSeller ? (
              <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
            ) : (
              <ReportButton target={{ type: 'listing', item: listing }} />
            )
          }
        >
          {isPastGallery && (
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              {listing.title}
            </Text>
          )}
        </TopBar>
        <OfflineBanner />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsPastGallery(nativeEvent.contentOffset.y >= galleryEndOffset)}
      >
        <ListingGallery photos={listing.photos} />
        <ListingArticle listing={listing} />
      </ScrollView>
      {isSeller ? <SellerBar listing={listing} actions={sellerActions} /> : <BuyerBar listing={listing} />}
    </Screen>
  );
}

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactNode {
  const { t } = useTranslation();
  const listing = useListing(route.params.listingId);
  if (listing) return <ListingDetail key={listing.id} listing={listing} />;
  return (
    <Screen>
      <TopBar title={t('listingDetail.title')} />
      <DocumentStatus document={listing} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: { backgroundColor: colors.background },
}));
