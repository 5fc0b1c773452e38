import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';

export interface ProfileTabProps {
  profile: Profile;
  /** The profile card and the tab control, which scroll with the list. */
  header: ReactElement;
}

interface ProfileListProps<Item>
  extends ProfileTabProps, Pick<FlashListProps<Item>, 'renderItem' | 'numColumns' | 'ItemSeparatorComponent'> {
  list: ListState<Item>;
  emptyIcon: LucideIcon;
  emptyTitle: string;
  skeleton?: ReactElement;
}

/** The content of one profile tab, in every state. */
export function ProfileList<Item extends { id: string }>(props: ProfileListProps<Item>): ReactNode {
  const {
    profile,
    header,
    list,
    emptyIcon,
    emptyTitle,
    skeleton = <CardListSkeleton count={2} />,
    ...rowProps
  } = props;
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const isOwn = profile.id === useAccount().id;
  const emptyMessage = isOwn
    ? t('profile.ownEmptyMessage')
    : t('profile.emptyMessage', { name: getFirstName(profile.displayName) });
  const listProps = useListProps(list, {
    skeleton,
    emptyState: <StatusMessage icon={emptyIcon} title={emptyTitle} message={emptyMessage} />,
  });
  return (
    <FlashList
      {...listProps}
      {...rowProps}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}
