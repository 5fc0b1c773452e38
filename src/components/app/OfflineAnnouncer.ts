import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsOffline } from '@/queries/core/connectivity';

/** Announces a lost connection once, however many mounted screens show an `OfflineBanner`. */
export function OfflineAnnouncer(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOffline() ? t('common.offline.title') : null);
  return null;
}
