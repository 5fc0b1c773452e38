import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { formatNotification } from '@lichthof/domain/notifications/texts';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { StatementCard } from '@/components/moderation/StatementCard';
import { NOTIFICATION_STYLES } from '@/components/notifications/notificationStyles';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { getLocale } from '@/i18n/i18n';
import { useNotice } from '@/queries/moderation/moderation';
import type { ScreenProps } from '@/screens/screenProps';

function NoticeContent({ notice }: { notice: InboxEntry }): ReactNode {
  const { title, body } = formatNotification(notice, getLocale());
  return (
    <ScreenScrollView>
      <StatusMessage icon={NOTIFICATION_STYLES[notice.type].icon} title={title} message={body} />
      <StatementCard
        excerpt={notice.title ?? undefined}
        explanation={'explanation' in notice ? notice.explanation : undefined}
        contactEmail={'contactEmail' in notice ? notice.contactEmail : undefined}
      />
      <LegalLinks />
    </ScreenScrollView>
  );
}

/** Shows a decision to the affected member or to a reporter. */
export function ModerationNoticeScreen({ route }: ScreenProps<'ModerationNotice'>): ReactNode {
  const { t } = useTranslation();
  const notice = useNotice(route.params.notificationId);
  return (
    <Screen>
      <TopBar title={t('moderation.title')} />
      <OfflineBanner />
      {notice ? <NoticeContent notice={notice} /> : <DocumentStatus document={notice} />}
    </Screen>
  );
}
