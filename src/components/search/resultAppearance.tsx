import { StackActions, type StackActionType } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import type { Listing } from '@lichthof/domain/market/listings';
import type { SearchItem } from '@lichthof/domain/search/search';
import { POST_TYPE_STYLES } from '@/components/feed/postTypes';
import { COVER_THUMBNAIL_STYLE, ListingCover } from '@/components/market/ListingCover';
import { Avatar } from '@/components/members/Avatar';
import { formatOwner, formatVacancy } from '@/components/projects/projectLabels';
import { ProjectTile } from '@/components/projects/ProjectTile';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAge, joinDetails } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { formatBidCount, formatPrice, getStateLabel } from '@/i18n/marketFormat';

const TILE_SIZE = 40;

interface ResultAppearance {
  leading: ReactNode;
  leadingWidth: number;
  details: string;
  trailing?: ReactNode;
  openAction: StackActionType;
}

function formatListingDetails(listing: Listing): string {
  const status =
    listing.mode === 'auction' ? formatBidCount(listing) : i18n.t(`market.conditions.${listing.condition}`);
  return joinDetails(getStateLabel(listing) ?? status, listing.city);
}

export function getResultAppearance({ type, item }: SearchItem): ResultAppearance {
  switch (type) {
    case 'post':
      return {
        leading: <IconTile {...POST_TYPE_STYLES[item.type]} size={TILE_SIZE} />,
        leadingWidth: TILE_SIZE,
        details: joinDetails(item.author.displayName, i18n.t('search.commentCount', { count: item.commentCount })),
        openAction: StackActions.push('PostDetail', { postId: item.id }),
      };
    case 'listing':
      return {
        leading: <ListingCover listing={item} />,
        leadingWidth: COVER_THUMBNAIL_STYLE.width,
        details: formatListingDetails(item),
        trailing: <Text variant="sectionTitle">{formatPrice(item, { isCompact: true })}</Text>,
        openAction: StackActions.push('ListingDetail', { listingId: item.id }),
      };
    case 'project':
      return {
        leading: <ProjectTile project={item} size={TILE_SIZE} />,
        leadingWidth: TILE_SIZE,
        details: formatOwner(item),
        trailing: <Badge label={formatVacancy(item)} tone={item.status === 'open' ? 'tonal' : 'neutral'} />,
        openAction: StackActions.push('ProjectDetail', { projectId: item.id }),
      };
    case 'poll':
      return {
        leading: <IconTile icon={ChartPie} tone="rose" size={TILE_SIZE} />,
        leadingWidth: TILE_SIZE,
        details: joinDetails(
          i18n.t(`polls.scopes.${item.state}`),
          item.institution.shortName,
          formatAge(item.createdAtMs),
        ),
        openAction: StackActions.push('PollDetail', { pollId: item.id }),
      };
    case 'user':
      return {
        leading: <Avatar profile={item} size={TILE_SIZE} />,
        leadingWidth: TILE_SIZE,
        details: joinDetails(item.program, item.institution.shortName),
        openAction: StackActions.push('MemberProfile', { userId: item.id }),
      };
  }
}
