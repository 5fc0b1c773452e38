import type { SceneContext } from '@lichthof/dev/screenshots/scene';
import { fillField, findControl, pressControl, pressExactControl } from './controls';

export const DIRECT_CHAT_TITLE = /^Tarek Haddad · /;
export const GROUP_TITLE = /^Lerngruppe Thermo II · /;
export const LONGEST_DIRECT_CHAT_TITLE = /^Wolfgang-Amadeus .* · /;
export const LONGEST_GROUP_TITLE = /^Längste Gruppe .* · /;

export function openChats({ page }: SceneContext): Promise<void> {
  return pressControl(page, /Chats/, 'tab');
}

export async function openGroupChats(context: SceneContext): Promise<void> {
  await openChats(context);
  await pressControl(context.page, context.texts.chat.filters.group, 'tab');
}

/** Opens a room from the chat list and waits for its messages. */
export async function openRoom(context: SceneContext, title: RegExp): Promise<void> {
  await openChats(context);
  await pressControl(context.page, title);
  await context.page.getByTestId('message-list').waitFor();
}

export async function writeMessage({ page, texts }: SceneContext, text: string): Promise<void> {
  await fillField(page, texts.chat.room.placeholder, text);
  await pressExactControl(page, texts.common.send);
}

/** Sends `text` in the open room and answers the request with a refusal. */
export async function writeRefusedMessage(context: SceneContext, text: string): Promise<void> {
  const { page, texts } = context;
  await page.route('**/sendMessage', (route) => route.fulfill({ json: { result: { status: 'blocked' } } }));
  await writeMessage(context, text);
  await findControl(page, texts.common.retry).waitFor();
}
