import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function HiddenNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="danger" icon={EyeOff} message={t('moderation.hide.notice')} />;
}
