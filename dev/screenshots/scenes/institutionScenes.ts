import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import { fillField, pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';

async function openLocationMenu({ page, texts }: SceneContext): Promise<void> {
  await pressControl(page, texts.market.tab, 'tab');
  await pressControl(page, new RegExp(`^${texts.market.filters.location}$`));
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
