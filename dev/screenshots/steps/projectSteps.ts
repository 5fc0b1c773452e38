import type { SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl } from './controls';

export type ProjectScope = 'discover' | 'mine' | 'applied';

export async function openProjects({ page, texts }: SceneContext, scope: ProjectScope = 'discover'): Promise<void> {
  await pressControl(page, texts.projects.tab, 'tab');
  await pressControl(page, texts.projects.scopes[scope], 'tab');
}
