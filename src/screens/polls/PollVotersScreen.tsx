import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { SelectField } from '@/components/forms/SelectField';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { MemberSummary } from '@/components/members/MemberSummary';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { Card } from '@/components/ui/Card';
import { CardRow, getRowPosition, type RowPosition } from '@/components/ui/CardRow';
import { Touchable } from '@/components/ui/Touchable';
import { useOptionVotes } from '@/queries/polls/votes';
import type { ScreenProps } from '@/screens/screenProps';
import { showChoiceMenu } from '@/stores/overlays';

function VoterRow({ voter, ...position }: RowPosition & { voter: Profile }): ReactNode {
  const navigation = useNavigation();
  return (
    <CardRow {...position}>
      <Touchable role="link" onPress={() => navigation.navigate('MemberProfile', { userId: voter.id })}>
        <MemberSummary profile={voter} />
      </Touchable>
    </CardRow>
  );
}

export function PollVotersScreen({ route }: ScreenProps<'PollVoters'>): ReactNode {
  const { pollId, options } = route.params;
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [option, setOption] = useState(options[0]);
  const votes = useOptionVotes(pollId, option?.id ?? '');
  const listProps = useListProps(votes, {
    skeleton: <CardRowsSkeleton />,
    emptyState: (
      <StatusMessage icon={Users} title={t('polls.voters.emptyTitle')} message={t('polls.voters.emptyMessage')} />
    ),
  });

  function chooseOption(): void {
    showChoiceMenu({
      title: t('polls.voters.option'),
      values: options,
      selectedValue: option,
      getLabel: ({ label }) => label,
      onSelect: setOption,
    });
  }

  return (
    <Screen>
      <TopBar title={t('polls.voters.title')} />
      <OfflineBanner />
      <FlashList
        {...listProps}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Card style={styles.optionCard}>
            <SelectField label={t('polls.voters.option')} valueLabel={option?.label ?? ''} onPress={chooseOption} />
          </Card>
        }
        renderItem={({ item, index }) => <VoterRow voter={item.voter} {...getRowPosition(index, votes.items.length)} />}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ optionCard: { marginTop: 4, marginBottom: 12, padding: 8 } });
