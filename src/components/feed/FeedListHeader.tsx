import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POST_TYPES, type PostType } from '@lichthof/domain/feed/posts';
import { DraftList } from '@/components/forms/DraftList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { postDrafts } from '@/stores/postDrafts';

interface FeedListHeaderProps {
  type: PostType | undefined;
  tag: string | undefined;
  onTypeChange: (type: PostType | undefined) => void;
  onTagClear: () => void;
}

/** The filter chips and the member's unpublished drafts. */
export function FeedListHeader({ type, tag, onTypeChange, onTagClear }: FeedListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ChipRow>
        {tag !== undefined && (
          <Chip
            label={`#${tag}`}
            accessibilityLabel={t('common.remove', { label: tag })}
            tone="tonal"
            trailingIcon={X}
            onPress={onTagClear}
          />
        )}
        <Chip label={t('common.all')} isSelected={type === undefined} onPress={() => onTypeChange(undefined)} />
        {POST_TYPES.map((postType) => (
          <Chip
            key={postType}
            label={t(`feed.typeFilters.${postType}`)}
            isSelected={postType === type}
            onPress={() => onTypeChange(postType)}
          />
        ))}
      </ChipRow>
      <DraftList store={postDrafts} kind="post" onOpen={(draftId) => navigation.navigate('ComposePost', { draftId })} />
    </>
  );
}
