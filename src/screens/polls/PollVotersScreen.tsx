import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NamedVote } from '@lichthof/domain/polls/votes';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { AuthorRow } from '@/components/members/AuthorRow';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useOptionVotes } from '@/queries/polls/votes';
import type { ScreenProps } from '@/screens/screenProps';
import { GUTTER, RADII } from '@/theme/theme';

const SKELETON_ROW_COUNT = 4;

const renderVote: ListRenderItem<NamedVote> = ({ item: { voter } }) => (
  <Card>
    <AuthorRow profile={voter} details={voter.institution.shortName} />
  </Card>
);

function VotersSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBar key={index} height={68} radius={RADII.card} />
      ))}
    </Skeleton>
  );
}

export function PollVotersScreen({ route }: ScreenProps<'PollVoters'>): ReactNode {
  const { pollId, options } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const [optionId, setOptionId] = useState(options[0]?.id ?? '');
  const listProps = useListProps(useOptionVotes(pollId, optionId), {
    skeleton: <VotersSkeleton />,
    emptyState: (
      <StatusMessage icon={Users} title={t('polls.voters.emptyTitle')} message={t('polls.voters.emptyMessage')} />
    ),
  });
  return (
    <Screen>
      <TopBar title={t('polls.voters.title')} />
      <OfflineBanner />
      <View style={styles.options}>
        <ChipRow>
          {options.map(({ id, label }) => (
            <Chip key={id} label={label} isSelected={id === optionId} onPress={() => setOptionId(id)} />
          ))}
        </ChipRow>
      </View>
      <FlashList
        {...listProps}
        renderItem={renderVote}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 } });
