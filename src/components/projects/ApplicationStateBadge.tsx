import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApplicationState } from '@lichthof/domain/projects/applications';
import { Badge } from '@/components/ui/Badge';
import type { ToneName } from '@/theme/theme';

const STATE_STYLES: Record<ApplicationState, { icon: LucideIcon; tone: ToneName }> = {
  pending: { icon: Clock, tone: 'caution' },
  accepted: { icon: Check, tone: 'tonal' },
  declined: { icon: X, tone: 'neutral' },
  withdrawn: { icon: Undo, tone: 'neutral' },
};

export function ApplicationStateBadge({ state }: { state: ApplicationState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`projects.states.${state}`)} {...STATE_STYLES[state]} />;
}
