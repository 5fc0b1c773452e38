import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { fillField, pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';

async function openLocationMenu({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.tab, 'tab');
  await pressExactControl(page, texts.market.filters.location);
}

function openPicker({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.market.filters.otherInstitution);
}

function createSearchScene(name: string, searchText: string): Scene {
  return {
    name,
    login: 'lena',
    async open(context) {
      await openLocationMenu(context);
      await openPicker(context);
      await context.page.getByRole('radio').first().waitFor();
      await fillField(context.page, context.texts.common.search, searchText);
    },
  };
}

export const INSTITUTION_SCENES: Scene[] = [
  createSearchScene('institutions', ''),
  createSearchScene('institutions-longest', 'angewandte Wissenschaften'),
  createSearchScene('institutions-no-match', 'Hogwarts'),
  ...createLoadStateScenes({ name: 'institutions', login: 'lena', prepare: openLocationMenu, open: openPicker }),
];
