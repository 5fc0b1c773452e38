import { GROUP_NAME_MAX_LENGTH } from '@lichthof/domain/chat/groups';
import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { GROUP_TITLE, LONGEST_GROUP_TITLE, openGroupChats, openRoom } from '@lichthof/dev/screenshots/steps/chatSteps';
import { fillField, findControl, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { createLongText } from '@lichthof/dev/seed/longestTexts/createLongText';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

async function openGroupDetail(context: SceneContext, title = GROUP_TITLE): Promise<void> {
  await openRoom(context, title);
  await pressControl(context.page, title);
}

async function openNewGroup(context: SceneContext): Promise<void> {
  await openGroupChats(context);
  await pressControl(context.page, context.texts.chat.group.new);
}

export const CHAT_GROUP_SCENES: Scene[] = [
  { name: 'group-detail', login: 'lena', open: openGroupDetail },
  { name: 'group-detail-longest', login: 'longest', open: (context) => openGroupDetail(context, LONGEST_GROUP_TITLE) },
  ...createLoadStateScenes({
    name: 'group-detail',
    login: 'jonas',
    prepare: (context) => openRoom(context, GROUP_TITLE),
    open: ({ page }) => pressControl(page, GROUP_TITLE),
    isLive: true,
  }),
  {
    name: 'group-rename',
    login: 'longest',
    async open(context) {
      await openGroupDetail(context, LONGEST_GROUP_TITLE);
      await pressControl(context.page, context.texts.chat.group.rename);
    },
  },
  {
    name: 'group-leave',
    login: 'lena',
    async open(context) {
      await openGroupDetail(context);
      await pressControl(context.page, context.texts.chat.group.leave);
    },
  },
  {
    name: 'group-add-members',
    login: 'lena',
    async open(context) {
      await openGroupDetail(context);
      await pressControl(context.page, context.texts.chat.group.addMembers);
      await pressControl(context.page, TEST_LOGINS.mira.displayName, 'checkbox');
    },
  },
  {
    name: 'group-new',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openNewGroup(context);
      await fillField(page, texts.chat.group.name, 'Mensa um zwölf');
      await pressControl(page, TEST_LOGINS.mira.displayName, 'checkbox');
      await pressControl(page, TEST_LOGINS.jonas.displayName, 'checkbox');
    },
  },
  { name: 'group-new-empty', login: 'newcomer', open: openNewGroup },
  {
    name: 'group-new-longest-error',
    login: 'longest',
    async open(context) {
      const { page, texts } = context;
      await openNewGroup(context);
      await fillField(page, texts.chat.group.name, createLongText(GROUP_NAME_MAX_LENGTH + 1));
      await pressControl(page, texts.chat.group.create);
    },
  },
  ...createLoadStateScenes({
    name: 'group-new',
    login: 'newcomer',
    async prepare(context) {
      await openGroupChats(context);
      await findControl(context.page, context.texts.chat.group.new).waitFor();
    },
    open: ({ page, texts }) => pressControl(page, texts.chat.group.new),
    isLive: true,
  }),
];
