import fc from 'fast-check';
import { assertProperty } from '@test/randomness';
import {
  failOutboxMessage,
  getNextMessages,
  queueMessage,
  removeOutboxMessage,
  retryOutboxMessage,
  useOutboxStore,
} from './outbox';

const CONVERSATION_IDS = ['a', 'b', 'c'];

/** What a member expects of one conversation, as texts. */
interface Model {
  waiting: string[];
  failed: string[];
}

const getMessages = () => useOutboxStore.getState().messages;
const findMessage = (text: string | undefined) => getMessages().find((message) => message.text === text);

/** Each step changes the model and the outbox in the same way. */
const STEPS: Record<string, (model: Model, conversationId: string, newText: string) => unknown> = {
  queue(model, conversationId, text) {
    model.waiting.push(text);
    queueMessage({ conversationId, text });
  },
  deliver(model) {
    const message = findMessage(model.waiting.shift());
    if (message) removeOutboxMessage(message.id);
  },
  fail(model) {
    const message = findMessage(model.waiting[0]);
    model.failed.push(...model.waiting.splice(0, 1));
    if (message) failOutboxMessage(message.id, null);
  },
  retry(model) {
    const message = findMessage(model.failed[0]);
    model.waiting.push(...model.failed.splice(0, 1));
    if (message) retryOutboxMessage(message);
  },
  async restart() {
    const { storage, name = '' } = useOutboxStore.persist.getOptions();
    const storedValue = await storage!.getItem(name);
    useOutboxStore.setState({ messages: [] });
    await storage!.setItem(name, storedValue!);
    await useOutboxStore.persist.rehydrate();
  },
};

const anySteps = fc.array(
  fc.tuple(fc.constantFrom('queue', ...Object.keys(STEPS)), fc.constantFrom(...CONVERSATION_IDS)),
  { maxLength: 40, size: 'max' },
);

function assertAfterEveryStep(assertModels: (models: Model[]) => void) {
  return assertProperty(
    fc.asyncProperty(anySteps, async (steps) => {
      useOutboxStore.setState({ messages: [] });
      const models = new Map(CONVERSATION_IDS.map((id): [string, Model] => [id, { waiting: [], failed: [] }]));
      for (const [index, [name, conversationId]] of steps.entries()) {
        await STEPS[name]!(models.get(conversationId)!, conversationId, `text ${index}`);
        assertModels([...models.values()]);
      }
    }),
  );
}

const getSortedTexts = (messages: { text?: string }[]) => messages.map(({ text }) => text).sort();

it('always offers the longest-waiting message of each conversation', async () => {
  await assertAfterEveryStep((models) => {
    const expectedTexts = models.flatMap(({ waiting }) => waiting.slice(0, 1));
    expect(getSortedTexts(getNextMessages(getMessages()))).toEqual(expectedTexts.sort());
  });
});

it('always holds each undelivered message once', async () => {
  await assertAfterEveryStep((models) => {
    const expectedTexts = models.flatMap(({ waiting, failed }) => [...waiting, ...failed]);
    expect(getSortedTexts(getMessages())).toEqual(expectedTexts.sort());
  });
});
