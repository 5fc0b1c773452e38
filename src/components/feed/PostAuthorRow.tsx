import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@lichthof/domain/feed/posts';
import { AuthorRow } from '@/components/members/AuthorRow';
import { Badge } from '@/components/ui/Badge';
import { formatAge, joinDetails } from '@/i18n/format';
import { useAccount } from '@/queries/accounts/session';
import { POST_TYPE_STYLES } from './postTypes';

export function PostAuthorRow({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { author } = post;
  const isOtherInstitution = post.institutionId !== useAccount().institutionId;
  const details = joinDetails(
    isOtherInstitution && author.institution.shortName,
    formatAge(post.createdAtMs),
    post.editedAtMs !== null && t('common.edited'),
  );
  const badge = <Badge {...POST_TYPE_STYLES[post.type]} label={t(`feed.types.${post.type}`)} />;
  return <AuthorRow profile={author} details={details} badge={badge} />;
}
