import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogEntry, ModerationCase } from '@lichthof/domain/moderation/cases';
import { Card, SectionHeader } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { useCaseLog } from '@/queries/moderation/moderation';
import { useProfile } from '@/queries/profile/profiles';
import { ACTION_STYLES } from './actionStyles';

function LogRow({ entry: { action, moderatorId, createdAtMs } }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const moderator = useProfile(moderatorId);
  return (
    <Row gap={12}>
      <IconTile {...ACTION_STYLES[action]} size={36} isRound />
      <Column fills>
        <Text variant="label">{t(`moderation.${action}.state`)}</Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails(moderator?.displayName, formatDateTime(createdAtMs))}
        </Text>
      </Column>
    </Row>
  );
}

export function CaseLog({ moderationCase: { id, explanation } }: { moderationCase: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const entries = useCaseLog(id);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('moderation.case.log')} />
      <Card>
        {entries.map((entry) => (
          <LogRow key={entry.id} entry={entry} />
        ))}
        {explanation !== '' && (
          <Text variant="bodySmall" color="textSecondary" selectable>
            {t('moderation.quote', { text: explanation })}
          </Text>
        )}
      </Card>
    </>
  );
}
