import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';

/** Returns the values that replace `value`, each in a request of its own. */
export type Mutation = (value: unknown) => unknown[];

const OVERSIZED_TEXT_LENGTH = 10_000;
const OVERSIZED_ITEM_COUNT = 1000;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value) && !Buffer.isBuffer(value);
}

const getTypeName = (value: unknown) => Object.prototype.toString.call(value);

export const changeType: Mutation = (value) =>
  [42, 'text', true, [], {}].filter((candidate) => getTypeName(candidate) !== getTypeName(value));

export const addField: Mutation = (value) => (isRecord(value) ? [{ ...value, role: 'moderator' }] : []);

export const enlargeValue: Mutation = (value) => {
  if (typeof value === 'string') return [value.padEnd(OVERSIZED_TEXT_LENGTH, 'a')];
  if (typeof value === 'number') return [Number.MAX_SAFE_INTEGER];
  if (Buffer.isBuffer(value)) return [Buffer.concat([value], FILE_MAX_BYTE_COUNT + 1)];
  if (!Array.isArray(value)) return [];
  // The strings differ, because some schemas drop duplicates.
  const [item] = value;
  return [
    Array.from({ length: OVERSIZED_ITEM_COUNT }, (_, index) => (typeof item === 'string' ? `${item}${index}` : item)),
  ];
};

/** Applies `mutate` to `value` and to each value nested in it, one at a time. `path` names the one that changed. */
export function createVariants(value: unknown, mutate: Mutation, path = 'request'): { path: string; value: unknown }[] {
  const children = Array.isArray(value) || isRecord(value) ? Object.entries(value) : [];
  const nestedVariants = children.flatMap(([key, child]) =>
    createVariants(child, mutate, `${path}.${key}`).map((variant) => ({
      path: variant.path,
      value: Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: variant.value }),
    })),
  );
  return [...mutate(value).map((replacement) => ({ path, value: replacement })), ...nestedVariants];
}
