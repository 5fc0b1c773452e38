import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPendingTarget } from '@lichthof/domain/sharing/shareLinks';
import { Notice } from '@/components/ui/Notice';
import { usePendingLinkStore } from '@/stores/pendingLink';

/** Tells a visitor who opened a share link why the app asks for a sign-in. */
export function PendingLinkNotice(): ReactNode {
  const { t } = useTranslation();
  const target = usePendingLinkStore((state) => getPendingTarget(state.link, Date.now()));
  return target && <Notice tone="tonal" icon={Link} message={t(`sharing.signInFirst.${target.type}`)} />;
}
