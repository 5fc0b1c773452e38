import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene } from '@lichthof/dev/screenshots/scene';
import { openSettings } from '@lichthof/dev/screenshots/steps/accountSteps';
import { pressControl } from '@lichthof/dev/screenshots/steps/controls';

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', login: 'lena', open: openSettings },
  {
    name: 'settings-theme',
    login: 'lena',
    async open(context) {
      await openSettings(context);
      await pressControl(context.page, context.texts.settings.theme);
    },
  },
  {
    name: 'settings-sign-out',
    login: 'lena',
    async open(context) {
      await openSettings(context);
      await pressControl(context.page, context.texts.settings.signOut.label);
    },
  },
  { name: 'settings-longest', login: 'longest', open: openSettings },
  ...createLoadStateScenes({ name: 'settings', login: 'lena', open: openSettings, isLive: true }),
];
