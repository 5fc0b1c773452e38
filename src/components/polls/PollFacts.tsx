import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '@lichthof/domain/polls/polls';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/i18n/format';

function FactRow({ icon, label, value }: { icon: LucideIcon; label: string; value: string }): ReactNode {
  return (
    <Row gap={12} accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color="textTertiary" />
      </View>
      <Row fills wraps style={styles.texts}>
        <Text variant="bodySmall" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Row>
    </Row>
  );
}

export function PollFacts({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pollId, options, anonymous, multi } = poll;
  const audience = poll.visibility === 'all' ? t('common.allInstitutions') : poll.institution.shortName;
  return (
    <ListGroup>
      {!anonymous && (
        <ListRow
          icon={Users}
          tone="rose"
          label={t('polls.voters.title')}
          onPress={() => navigation.navigate('PollVoters', { pollId, options })}
        />
      )}
      {poll.state === 'open' && (
        <FactRow icon={CalendarClock} label={t('polls.facts.closes')} value={formatDateTime(poll.closesAtMs)} />
      )}
      <FactRow icon={Landmark} label={t('polls.facts.visibility')} value={audience} />
      <FactRow
        icon={ListChecks}
        label={t('polls.facts.choice')}
        value={t(multi ? 'polls.facts.multipleChoice' : 'polls.facts.singleChoice')}
      />
      <FactRow
        icon={anonymous ? EyeOff : Eye}
        label={t('polls.facts.voting')}
        value={t(anonymous ? 'polls.facts.anonymous' : 'polls.facts.named')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: 8 },
  icon: { width: 32, alignItems: 'center' },
  texts: { justifyContent: 'space-between', rowGap: 0 },
});
