import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene } from '@lichthof/dev/screenshots/scene';
import { openInbox } from '@lichthof/dev/screenshots/steps/accountSteps';

export const NOTIFICATION_SCENES: Scene[] = [
  { name: 'notifications', login: 'lena', open: openInbox },
  { name: 'notifications-empty', login: 'newcomer', open: openInbox },
  { name: 'notifications-longest', login: 'longestPartner', open: openInbox },
  ...createLoadStateScenes({ name: 'notifications', login: 'newcomer', open: openInbox, isLive: true }),
];
