import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Bid } from '@lichthof/domain/market/auctions';
import { Avatar } from '@/components/members/Avatar';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatAge } from '@/i18n/format';
import { formatAmount } from '@/i18n/marketFormat';
import { useAccount } from '@/queries/accounts/session';
import { useServerTimeValue } from '@/queries/core/serverClock';
import { useIsBlocked } from '@/stores/blocks';

export const BidRow = memo(function BidRow({ bid, isHighBid }: { bid: Bid; isHighBid: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOwnBid = useAccount().id === bid.bidderId;
  const isBlocked = useIsBlocked(bid.bidderId);
  const bidder = isBlocked ? { id: bid.id, displayName: t('auctions.blockedBidder'), avatarKey: null } : bid.bidder;
  const age = useServerTimeValue((nowMs) => formatAge(bid.createdAtMs, nowMs));
  return (
    <Row accessible gap={10} style={styles.row}>
      <Avatar profile={bidder} size={28} />
      <Row fills wraps rowGap={0}>
        <Text variant="label" numberOfLines={1}>
          {isOwnBid ? t('auctions.ownBid') : bidder.displayName}
        </Text>
        <Text variant="caption" color="textTertiary">
          {age}
        </Text>
      </Row>
      <Text
        variant={isHighBid ? 'label' : 'bodySmall'}
        color={isHighBid ? 'primary' : 'textSecondary'}
        style={styles.amount}
      >
        {formatAmount(bid.amountCents)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 38, paddingVertical: 2 },
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
