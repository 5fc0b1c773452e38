import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Undo from 'lucide-react-native/icons/undo-2';
import type { LoggedAction } from '@lichthof/domain/moderation/cases';
import type { ToneName } from '@/theme/theme';

export const ACTION_STYLES: Record<LoggedAction, { icon: LucideIcon; tone: ToneName }> = {
  dismiss: { icon: Check, tone: 'neutral' },
  hide: { icon: EyeOff, tone: 'caution' },
  suspend: { icon: ShieldBan, tone: 'danger' },
  restore: { icon: Undo, tone: 'tonal' },
  liftSuspension: { icon: Undo, tone: 'tonal' },
};
