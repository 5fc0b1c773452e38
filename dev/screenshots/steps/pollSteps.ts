import type { SceneContext } from '@lichthof/dev/screenshots/scene';
import { pressControl } from './controls';

export const LIBRARY_POLL = /Wie lange soll die Bib/;
export const LONGEST_POLL = /Längste Umfrage/;

export function openPolls({ page, texts }: SceneContext): Promise<void> {
  return pressControl(page, texts.polls.tab, 'tab');
}

export async function openPoll(context: SceneContext, question: RegExp): Promise<void> {
  await openPolls(context);
  await pressControl(context.page, question);
}
