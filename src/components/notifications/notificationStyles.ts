import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Rocket from 'lucide-react-native/icons/rocket';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { NotificationType } from '@lichthof/domain/notifications/notifications';
import type { PushCategory } from '@lichthof/domain/notifications/settings';
import { ACTION_STYLES } from '@/components/moderation/actionStyles';
import type { ToneName } from '@/theme/theme';

interface IconStyle {
  icon: LucideIcon;
  tone: ToneName;
}

export const CATEGORY_STYLES: Record<PushCategory, IconStyle> = {
  messages: { icon: MessageCircle, tone: 'tonal' },
  auctions: { icon: Gavel, tone: 'amber' },
  savedSearches: { icon: Search, tone: 'rose' },
  comments: { icon: MessageSquare, tone: 'blue' },
  projectsAndPolls: { icon: Rocket, tone: 'teal' },
};

export const NOTIFICATION_STYLES: Record<NotificationType, IconStyle> = {
  commentAdded: { icon: MessageSquare, tone: 'blue' },
  commentMarkedHelpful: { icon: CircleCheck, tone: 'tonal' },
  addedToGroup: { icon: Users, tone: 'violet' },
  outbid: { icon: Gavel, tone: 'amber' },
  auctionWon: { icon: Trophy, tone: 'tonal' },
  auctionSold: { icon: Gavel, tone: 'tonal' },
  auctionUnsold: { icon: Gavel, tone: 'neutral' },
  auctionWithdrawn: { icon: Gavel, tone: 'neutral' },
  savedSearchMatched: { icon: Search, tone: 'rose' },
  applicationReceived: { icon: Rocket, tone: 'teal' },
  applicationAccepted: { icon: Rocket, tone: 'tonal' },
  applicationDeclined: { icon: Rocket, tone: 'neutral' },
  applicationWithdrawn: { icon: Rocket, tone: 'neutral' },
  pollClosed: { icon: ChartPie, tone: 'rose' },
  contentHidden: ACTION_STYLES.hide,
  contentRestored: ACTION_STYLES.restore,
  accountSuspended: ACTION_STYLES.suspend,
  suspensionLifted: ACTION_STYLES.liftSuspension,
  reportResolved: { icon: ShieldCheck, tone: 'tonal' },
};
