import { MESSAGE_MAX_LENGTH } from '@lichthof/domain/chat/messages';
import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { openInbox, openMemberProfile } from '@lichthof/dev/screenshots/steps/accountSteps';
import {
  DIRECT_CHAT_TITLE,
  GROUP_TITLE,
  LONGEST_DIRECT_CHAT_TITLE,
  LONGEST_GROUP_TITLE,
  openChats,
  openGroupChats,
  openRoom,
  writeMessage,
  writeRefusedMessage,
} from '@lichthof/dev/screenshots/steps/chatSteps';
import { fillField, pressControl, pressExactControl } from '@lichthof/dev/screenshots/steps/controls';
import { choosePhoto } from '@lichthof/dev/screenshots/steps/fileSteps';
import { goOffline, stallWrites } from '@lichthof/dev/screenshots/steps/networkSteps';
import { createLongText } from '@lichthof/dev/seed/longestTexts/createLongText';

const LONG_PRESS_MS = 800;
const UNSENT_TEXT = 'Ich bringe das Geld passend mit.';

async function openChatsWithRefusedMessage(
  context: SceneContext,
  title = DIRECT_CHAT_TITLE,
  text = UNSENT_TEXT,
): Promise<void> {
  await openRoom(context, title);
  await writeRefusedMessage(context, text);
  await pressControl(context.page, context.texts.common.back);
}

function openOutbox({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.chat.outbox.link_one);
}

const LIST_SCENES: Scene[] = [
  { name: 'chats', login: 'lena', open: openChats },
  { name: 'chats-empty', login: 'newcomer', open: openChats },
  { name: 'chats-groups-empty', login: 'newcomer', open: openGroupChats },
  { name: 'chats-longest', login: 'longest', open: openChats },
  ...createLoadStateScenes({ name: 'chats', login: 'newcomer', open: openGroupChats, isLive: true }),
  {
    name: 'chats-unsent-offline',
    login: 'lena',
    async open(context) {
      await openChatsWithRefusedMessage(context);
      await goOffline(context.page);
    },
  },
];

const ROOM_SCENES: Scene[] = [
  { name: 'chat-group', login: 'jonas', open: (context) => openRoom(context, GROUP_TITLE) },
  { name: 'chat-longest', login: 'longest', open: (context) => openRoom(context, LONGEST_DIRECT_CHAT_TITLE) },
  {
    name: 'chat-longest-draft',
    login: 'longest',
    async open(context) {
      await openRoom(context, LONGEST_GROUP_TITLE);
      await writeMessage(context, createLongText(MESSAGE_MAX_LENGTH + 1));
    },
  },
  {
    name: 'chat-empty',
    login: 'paul',
    async open(context) {
      const { page, texts } = context;
      await openMemberProfile(context);
      await pressExactControl(page, texts.profile.message);
      await page.getByText(texts.chat.room.emptyTitle).waitFor();
    },
  },
  ...createLoadStateScenes({
    name: 'chat-uncached',
    login: 'jonas',
    prepare: openChats,
    open: ({ page }) => pressControl(page, GROUP_TITLE),
    isLive: true,
  }),
  {
    name: 'chat-offline',
    login: 'lena',
    async open(context) {
      await openRoom(context, DIRECT_CHAT_TITLE);
      await context.page.getByTestId('message-list').locator('img').waitFor();
      await goOffline(context.page);
      await writeMessage(context, 'Ich warte dann im Lichthof.');
    },
  },
  {
    name: 'chat-failed',
    login: 'lena',
    async open(context) {
      await openRoom(context, DIRECT_CHAT_TITLE);
      await writeRefusedMessage(context, UNSENT_TEXT);
    },
  },
  {
    name: 'chat-gone',
    login: 'marc',
    async open(context) {
      const { page, texts } = context;
      await openInbox(context);
      await pressControl(page, /Lerngruppe Thermo II/);
      await page.getByText(texts.chat.room.goneMessage).waitFor();
    },
  },
  {
    name: 'chat-blocked',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openRoom(context, DIRECT_CHAT_TITLE);
      await stallWrites(page);
      await pressControl(page, texts.common.options);
      await pressExactControl(page, texts.blocking.block);
      await page.getByText(texts.blocking.confirmation.message).waitFor();
      await pressExactControl(page, texts.blocking.block);
      await page.getByText(texts.blocking.chat.title).waitFor();
    },
  },
  {
    name: 'chat-options',
    login: 'lena',
    async open(context) {
      await openRoom(context, DIRECT_CHAT_TITLE);
      await pressControl(context.page, context.texts.common.options);
    },
  },
  {
    name: 'chat-message-menu',
    login: 'lena',
    async open(context) {
      await openRoom(context, DIRECT_CHAT_TITLE);
      await context.page.getByText('Ja! Reifen und Bremsen sind ganz neu.').click({ delay: LONG_PRESS_MS });
    },
  },
  {
    name: 'chat-photo',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openRoom(context, DIRECT_CHAT_TITLE);
      await pressControl(page, texts.chat.room.addPhoto);
      await choosePhoto(page, texts.media.sources.library, 'shelf');
      // A press waits until the sheet has stopped moving.
      await pressControl(page, texts.chat.room.caption, 'textbox');
      await fillField(page, texts.chat.room.caption, 'Oder tauschen wir?');
    },
  },
];

const OUTBOX_SCENES: Scene[] = [
  {
    name: 'outbox',
    login: 'lena',
    async open(context) {
      await openChatsWithRefusedMessage(context);
      await openOutbox(context);
    },
  },
  {
    name: 'outbox-longest-offline',
    login: 'longest',
    async open(context) {
      await openChatsWithRefusedMessage(context, LONGEST_GROUP_TITLE, createLongText(MESSAGE_MAX_LENGTH));
      await openOutbox(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'outbox-empty',
    login: 'lena',
    async open(context) {
      await openChatsWithRefusedMessage(context);
      await openOutbox(context);
      await pressControl(context.page, context.texts.common.discard);
    },
  },
];

export const CHAT_SCENES: Scene[] = [...LIST_SCENES, ...ROOM_SCENES, ...OUTBOX_SCENES];
