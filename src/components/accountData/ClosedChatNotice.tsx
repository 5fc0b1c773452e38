import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/layout/ActionBar';
import { Notice } from '@/components/ui/Notice';

/** Replaces the composer in the direct chat with a deleted account. */
export function ClosedChatNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <Notice message={t('accountData.closedChat')} />
    </ActionBar>
  );
}
