import type { ComponentProps, ReactNode } from 'react';
import { getTargetOwnerId, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { createReportAction } from './reportAction';

interface ReportButtonProps extends Pick<ComponentProps<typeof IconButton>, 'tone'> {
  target: ReportTarget;
}

/** Opens the report sheet for an item that has no menu. It renders nothing for the member's own item. */
export function ReportButton({ target, tone }: ReportButtonProps): ReactNode {
  const userId = useAccount().id;
  if (getTargetOwnerId(target, userId) === userId) return null;
  const { icon, label, onPress } = createReportAction(target);
  return <IconButton icon={icon} label={label} tone={tone} onPress={onPress} />;
}
