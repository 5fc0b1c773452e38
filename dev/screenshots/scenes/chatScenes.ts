import {
  chooseFile,
  fillField,
  goOffline,
  pressControl,
  type Scene,
  type SceneContext,
} from '@lichthof/dev/screenshots/scene';
import { renderIllustration } from '@lichthof/dev/seed/sampleFiles';

const DIRECT_CHAT_TITLE = /^Tarek Haddad · /;
const GROUP_TITLE = /^Lerngruppe Thermo II · /;

function openChats({ page }: SceneContext): Promise<void> {
  return pressControl(page, /Chats/, 'tab');
}

async function openRoom(context: SceneContext, title: RegExp): Promise<void> {
  await openChats(context);
  await pressControl(context.page, title);
  await context.page
    .getByRole('heading', { name: new RegExp(`${context.texts.chat.room.today}|${context.texts.chat.room.yesterday}`) })
    .first()
    .waitFor();
}

async function writeMessage({ page, texts }: SceneContext, text: string): Promise<void> {
  await fillField(page, texts.chat.room.placeholder, text);
  await pressControl(page, new RegExp(`^${texts.common.send}$`));
}

export const CHAT_SCENES: Scene[] = [
  { name: 'chats', login: 'lena', open: openChats },
  { name: 'chats-empty', login: 'moderator', open: openChats },
  { name: 'chat-group', login: 'jonas', open: (context) => openRoom(context, GROUP_TITLE) },
  {
    name: 'chat-offline',
    login: 'lena',
    async open(context) {
      await openRoom(context, DIRECT_CHAT_TITLE);
      await goOffline(context.page);
      await writeMessage(context, 'Ich warte dann im Lichthof.');
    },
  },
  {
    name: 'chat-failed',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openRoom(context, DIRECT_CHAT_TITLE);
      await page.route('**/sendMessage', (route) => route.abort());
      await writeMessage(context, 'Ich bringe das Geld passend mit.');
      await page.getByRole('button', { name: texts.common.retry }).waitFor();
    },
  },
  {
    name: 'chat-photo',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openRoom(context, DIRECT_CHAT_TITLE);
      await pressControl(page, texts.chat.room.addPhoto);
      await chooseFile(page, texts.media.sources.library, {
        name: 'regal.jpg',
        mimeType: 'image/jpeg',
        buffer: await renderIllustration('shelf'),
      });
      await fillField(page, texts.chat.room.caption, 'Oder tauschen wir?');
    },
  },
  {
    name: 'chat-group-detail',
    login: 'lena',
    async open(context) {
      await openRoom(context, GROUP_TITLE);
      await pressControl(context.page, GROUP_TITLE);
    },
  },
  {
    name: 'chat-new-group',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openChats(context);
      await pressControl(page, texts.chat.group.new);
      await fillField(page, texts.chat.group.name, 'Mensa um zwölf');
      await pressControl(page, 'Mira Schneider', 'checkbox');
      await pressControl(page, 'Jonas Weber', 'checkbox');
    },
  },
];
