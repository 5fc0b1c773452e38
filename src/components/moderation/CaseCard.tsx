import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ModerationCase } from '@lichthof/domain/moderation/cases';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAge, joinDetails } from '@/i18n/format';
import { ACTION_STYLES } from './actionStyles';
import { CaseActions } from './CaseActions';
import { EvidenceInset } from './ItemInset';

/** Shows the reasons of an open case, and otherwise what is in effect. */
function CaseBadges({
  moderationCase: { action, reasons, activeMeasures },
}: {
  moderationCase: ModerationCase;
}): ReactNode {
  const { t } = useTranslation();
  if (action === null)
    return reasons.map((reason) => (
      <Badge key={reason} icon={Flag} tone="danger" label={t(`moderation.reasons.${reason}`)} />
    ));
  if (action !== 'dismiss' && activeMeasures.length === 0) return <Badge label={t('moderation.case.notInEffect')} />;
  return (action === 'dismiss' ? [action] : activeMeasures).map((name) => (
    <Badge key={name} {...ACTION_STYLES[name]} label={t(`moderation.${name}.state`)} />
  ));
}

export const CaseCard = memo(function CaseCard({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, targetType, state, reportCount, details, explanation, evidence, createdAtMs, decidedAtMs } =
    moderationCase;
  const quotedText = state === 'open' ? details : explanation;
  return (
    <Card>
      <Row wraps style={styles.header}>
        <Row wraps gap={6} style={styles.badges}>
          <CaseBadges moderationCase={moderationCase} />
        </Row>
        <Text variant="caption" color="textTertiary">
          {joinDetails(
            t(`moderation.targetTypes.${targetType}`),
            reportCount > 1 && t('moderation.case.reportCount', { count: reportCount }),
            formatAge(decidedAtMs ?? createdAtMs),
          )}
        </Text>
      </Row>
      <Touchable onPress={() => navigation.navigate('ModerationCase', { caseId: id })}>
        <EvidenceInset evidence={evidence} trailing={<Icon icon={ChevronRight} size={18} color="textTertiary" />} />
      </Touchable>
      {quotedText !== '' && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {t('moderation.quote', { text: quotedText })}
        </Text>
      )}
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
});

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' }, badges: { flexShrink: 1 } });
