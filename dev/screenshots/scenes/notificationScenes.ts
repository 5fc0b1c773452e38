import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import { pressControl, type Scene, type SceneContext } from '@lichthof/dev/screenshots/scene';

function openInbox({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, new RegExp(`^${texts.notifications.title}`));
}

export const NOTIFICATION_SCENES: Scene[] = [
  { name: 'notifications', login: 'lena', open: openInbox },
  { name: 'notifications-empty', login: 'newcomer', open: openInbox },
  { name: 'notifications-longest', login: 'longestPartner', open: openInbox },
  ...createLoadStateScenes({ name: 'notifications', login: 'newcomer', open: openInbox, isLive: true }),
];
