import type { LucideIcon } from 'lucide-react-native';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { PostType } from '@lichthof/domain/feed/posts';
import type { TintName } from '@/theme/colors';

export const POST_TYPE_STYLES: Record<PostType, { icon: LucideIcon; tone: TintName }> = {
  question: { icon: CircleHelp, tone: 'blue' },
  work: { icon: PenTool, tone: 'violet' },
  idea: { icon: Lightbulb, tone: 'amber' },
};
