import Flag from 'lucide-react-native/icons/flag';
import type { ReportTarget } from '@lichthof/domain/moderation/targets';
import { i18n } from '@/i18n/i18n';
import { showReportSheet } from '@/stores/moderationSheet';
import type { MenuAction } from '@/stores/overlays';

export function createReportAction(target: ReportTarget): Required<Omit<MenuAction, 'isSelected'>> {
  return {
    label: i18n.t(`moderation.report.titles.${target.type}`),
    icon: Flag,
    isDestructive: true,
    onPress: () => showReportSheet(target),
  };
}
