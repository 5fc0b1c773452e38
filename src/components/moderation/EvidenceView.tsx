import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence } from '@lichthof/domain/moderation/reports';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Avatar } from '@/components/members/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** Shows a copy in full. Links stay plain text, because a reported link is likely to be harmful. */
export function EvidenceView({ evidence: { owner, title, text, files } }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={12}>
        {owner && <Avatar profile={{ ...owner, avatarKey: null }} />}
        <Column fills>
          <Text variant="label">{owner?.displayName ?? t('blocking.unknownMember')}</Text>
          {owner && (
            <Text variant="caption" color="textTertiary">
              {owner.institutionName}
            </Text>
          )}
        </Column>
      </Row>
      {title !== '' && (
        <Text variant="headline" selectable>
          {title}
        </Text>
      )}
      {text !== '' && (
        <Text color="textSecondary" selectable>
          {text}
        </Text>
      )}
      <AttachmentList attachments={files} />
    </>
  );
}
