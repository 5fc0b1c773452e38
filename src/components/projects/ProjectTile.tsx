import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CodeXml from 'lucide-react-native/icons/code-xml';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import Rocket from 'lucide-react-native/icons/rocket';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { ProjectSummary } from '@lichthof/domain/projects/projects';
import { IconTile } from '@/components/ui/Icon';
import { getTintName } from '@/theme/colors';

/** German and English word stems. The first matching pattern applies. */
const SKILL_ICONS: [pattern: RegExp, icon: LucideIcon][] = [
  [/script|python|java|react|software|programm|coding|backend|frontend|\bweb|\bapps?\b|^c(#|\+\+)$/i, CodeXml],
  [/ele[ck]tr|\bcad\b|mechani|robot|hardware|konstruktion|holz|wood/i, Wrench],
  [/design|\bu[xi]\b|gra(f|ph)i[ck]|illustr|figma/i, Palette],
  [/audio|podcast|schnitt|musi[ck]|video|film|interview/i, Mic],
  [/dat(a|en)|statisti|mathe|analy|finan/i, ChartColumn],
  [/\blab(or)?\b|chemi|bio|physi[ck]|forschung|research/i, FlaskConical],
  [/marketing|social|event|organis|kommunikation|communication/i, Megaphone],
];

export function ProjectTile({ project, size = 48 }: { project: ProjectSummary; size?: number }): ReactNode {
  const [firstSkill = ''] = project.skills;
  const icon = SKILL_ICONS.find(([pattern]) => pattern.test(firstSkill))?.[1] ?? Rocket;
  return <IconTile icon={icon} size={size} tone={getTintName(project.id)} />;
}
