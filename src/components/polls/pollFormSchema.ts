import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';
import type { Deadline } from '@lichthof/domain/core/deadline';
import { pollFieldsSchema, type PollOption } from '@lichthof/domain/polls/polls';

const OPTION_ID_LENGTH = 8;

export const pollFormSchema = pollFieldsSchema.omit({ closesAtMs: true }).extend({ deadline: z.custom<Deadline>() });
export type PollFormValues = z.infer<typeof pollFormSchema>;

export function createEmptyOption(): PollOption {
  return { id: randomUUID().slice(0, OPTION_ID_LENGTH), label: '' };
}
