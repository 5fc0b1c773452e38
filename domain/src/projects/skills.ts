import { z } from 'zod/v3';
import { createLineSchema, normalizeLine, splitList } from '@lichthof/domain/core/text';
import { encodeValidationError } from '@lichthof/domain/core/validation';

export const SKILL_MAX_COUNT = 10;
export const SKILL_MAX_LENGTH = 30;

/** Returns the form in which skills are compared, so that `UX-Design` and `ux design` are one skill. */
export function getSkillKey(skill: string): string {
  return normalizeLine(skill).toLowerCase().replace(/[\s-]/g, '');
}

/** Keeps the first spelling of each skill. */
export function removeDuplicateSkills(skills: string[]): string[] {
  const keys = skills.map(getSkillKey);
  return skills.filter((skill, index) => keys.indexOf(getSkillKey(skill)) === index);
}

/** Splits typed text such as `C#, UX-Design` into skills. Unlike a tag, a skill keeps its spelling. */
export function parseSkills(text: string): string[] {
  return splitList(text);
}

export const skillSchema = createLineSchema({ min: 1, max: SKILL_MAX_LENGTH });

export const skillsSchema = z
  .array(skillSchema)
  .transform(removeDuplicateSkills)
  .refine((skills) => skills.length <= SKILL_MAX_COUNT, encodeValidationError('tooManyItems', SKILL_MAX_COUNT));
