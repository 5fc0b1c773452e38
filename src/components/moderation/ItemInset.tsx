import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence } from '@lichthof/domain/moderation/reports';
import { isImage } from '@lichthof/domain/media/media';
import { MediaImage } from '@/components/media/MediaImage';
import { Avatar } from '@/components/members/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';
import { createStyles, RADII } from '@/theme/theme';

interface ItemInsetProps {
  owner: Evidence['owner'];
  title: string;
  text: string;
  coverKey: string | null;
  trailing?: ReactNode;
}

/** Names a reported item of any type. */
export function ItemInset({ owner, title, text, coverKey, trailing }: ItemInsetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownerName = owner?.displayName !== title && owner?.displayName;
  return (
    <Row gap={12} style={styles.inset}>
      {coverKey === null ? (
        owner && <Avatar profile={{ ...owner, avatarKey: null }} size={40} />
      ) : (
        <MediaImage mediaKey={coverKey} style={styles.cover} />
      )}
      <Column fills gap={2}>
        <Text variant={title ? 'label' : 'bodySmall'} numberOfLines={3}>
          {title || text || t('moderation.photo')}
        </Text>
        {owner && (
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {joinDetails(ownerName, owner.institutionName)}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function EvidenceInset({ evidence, trailing }: { evidence: Evidence | null; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (!evidence)
    return <ItemInset owner={null} title="" text={t('moderation.case.purged')} coverKey={null} trailing={trailing} />;
  const { owner, title, text, files } = evidence;
  return (
    <ItemInset
      owner={owner}
      title={title}
      text={text}
      coverKey={files.find(isImage)?.key ?? null}
      trailing={trailing}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  inset: {
    minHeight: 64,
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: RADII.inset,
    backgroundColor: colors.surfaceMuted,
  },
  cover: { width: 64, height: 48, borderRadius: RADII.tag },
}));
