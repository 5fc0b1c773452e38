import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getBidderStatus } from '@lichthof/domain/market/auctions';
import type { Auction } from '@lichthof/domain/market/listings';
import { TextButton } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatDateTime } from '@/i18n/format';
import { formatAmount, formatBidCount, formatPrice, getAuctionPriceLabel } from '@/i18n/marketFormat';
import { useAccount } from '@/queries/accounts/session';
import { useBidHistory, useCloseWhenDue } from '@/queries/market/auctions';
import { createStyles } from '@/theme/theme';
import { PRICE_MAX_FONT_SCALE, BIDDER_STATUS_APPEARANCES } from './appearance';
import { BidRow } from './BidRow';
import { Countdown, VALUE_FADE } from './Countdown';

const PREVIEW_BID_COUNT = 3;

function Outcome({ auction }: { auction: Auction }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const bidderStatus = getBidderStatus(auction, userId);
  if (bidderStatus)
    return (
      <Notice
        {...BIDDER_STATUS_APPEARANCES[bidderStatus]}
        message={t(`auctions.bidderStatusMessages.${bidderStatus}`)}
      />
    );
  if (auction.hidden && auction.state === 'active') return <Notice message={t('auctions.hidden')} />;
  if (auction.state !== 'ended') return null;
  if (auction.winnerId === null) return <Notice message={t('auctions.noWinner')} />;
  return auction.sellerId === userId && <Notice {...BIDDER_STATUS_APPEARANCES.won} message={t('auctions.sold')} />;
}

function BidPreview({ auction }: { auction: Auction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bids = useBidHistory(auction).items.slice(0, PREVIEW_BID_COUNT);
  return (
    <Column>
      <SectionHeader title={formatBidCount(auction)}>
        <Text variant="caption" color="textTertiary">
          {t('auctions.terms', {
            start: formatAmount(auction.startCents),
            increment: formatAmount(auction.incrementCents),
          })}
        </Text>
      </SectionHeader>
      {bids.map((bid) => (
        <BidRow key={bid.id} bid={bid} isHighBid={bid.amountCents === auction.highBidCents} />
      ))}
      {auction.bidCount > PREVIEW_BID_COUNT && (
        <TextButton
          label={t('auctions.showHistory', { count: auction.bidCount })}
          onPress={() => navigation.navigate('BidHistory', { listingId: auction.id })}
        />
      )}
    </Column>
  );
}

/** The live price, countdown and highest bids. */
export function AuctionCard({ auction }: { auction: Auction }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useCloseWhenDue(auction);
  useAnnouncement(`${getAuctionPriceLabel(auction)}: ${formatPrice(auction)}`);
  return (
    <Card style={styles.card}>
      <Row wraps style={styles.summary}>
        <Column accessible>
          <Text variant="caption" color="textTertiary">
            {getAuctionPriceLabel(auction)}
          </Text>
          <Animated.View key={auction.sortCents} entering={VALUE_FADE}>
            <Text variant="display" maxFontSizeMultiplier={PRICE_MAX_FONT_SCALE}>
              {formatPrice(auction)}
            </Text>
          </Animated.View>
        </Column>
        {auction.state === 'active' && (
          <Column gap={4} style={styles.deadline}>
            <Text variant="caption" color="textTertiary">
              {t('auctions.endsAt', { time: formatDateTime(auction.endsAtMs) })}
            </Text>
            <Countdown endsAtMs={auction.endsAtMs} />
          </Column>
        )}
      </Row>
      <Outcome auction={auction} />
      <View style={styles.divider} />
      <BidPreview auction={auction} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: 12 },
  summary: { justifyContent: 'space-between' },
  deadline: { flexShrink: 1, alignItems: 'flex-start' },
  divider: { height: 1, marginHorizontal: -16, backgroundColor: colors.border },
}));
