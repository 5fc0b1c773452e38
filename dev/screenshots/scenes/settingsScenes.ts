import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import { openSettings, type Scene } from '@lichthof/dev/screenshots/scene';

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings-longest', login: 'longest', open: openSettings },
  ...createLoadStateScenes({ name: 'settings', login: 'lena', open: openSettings, isLive: true }),
];
