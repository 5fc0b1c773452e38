import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SearchResult, SearchType } from '@lichthof/domain/search/search';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { useListProps } from '@/components/status/useListProps';
import { SectionHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SearchList } from '@/queries/search/search';
import { SearchResultRow } from './SearchResultRow';

function GroupHeader({ type, onShowAll }: { type: SearchType; onShowAll: (type: SearchType) => void }): ReactNode {
  const { t } = useTranslation();
  const title = t(`search.scopes.${type}`);
  return (
    <SectionHeader title={title}>
      <Touchable
        aria-label={t('search.showAllOf', { scope: title })}
        onPress={() => onShowAll(type)}
        style={styles.showAll}
      >
        <Text variant="label" color="primary">
          {t('search.showAll')}
        </Text>
      </Touchable>
    </SectionHeader>
  );
}

interface SearchResultListProps {
  list: SearchList;
  emptyState: ReactElement;
  onOpenResult: () => void;
  /** Gives each type a header with a link that calls it. */
  onShowAll?: (type: SearchType) => void;
}

export function SearchResultList({ list, emptyState, onOpenResult, onShowAll }: SearchResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const listProps = useListProps(list, { skeleton: <CardRowsSkeleton />, emptyState });
  const contentPadding = useContentPadding();
  useEffect(() => {
    if (list.isOutdated) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.isOutdated]);

  return (
    <FlashList
      ref={listRef}
      {...listProps}
      ItemSeparatorComponent={null}
      getItemType={(result) => result.type}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentPadding, paddingTop: 4 }}
      renderItem={({ item, index }) => {
        const isFirst = list.items[index - 1]?.type !== item.type;
        const isLast = list.items[index + 1]?.type !== item.type;
        return (
          <>
            {isFirst && onShowAll && <GroupHeader type={item.type} onShowAll={onShowAll} />}
            <SearchResultRow result={item} isFirst={isFirst} isLast={isLast} onOpen={onOpenResult} />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ showAll: { minHeight: 48, justifyContent: 'center' } });
