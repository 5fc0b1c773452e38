import { expect, it } from 'vitest';
import { getSkillKey, parseSkills, skillsSchema } from './skills';

it('splits at commas and keeps the spelling', () => {
  expect(parseSkills(' C#,  Machine  Learning;,')).toEqual(['C#', 'Machine Learning']);
});

it('keeps the first spelling of a repeated skill', () => {
  expect(skillsSchema.parse(['UX-Design', 'ux design'])).toEqual(['UX-Design']);
});

it('distinguishes skills that differ in a symbol', () => {
  expect(['C', 'C#', 'C++'].map(getSkillKey)).toEqual(['c', 'c#', 'c++']);
});

it.each([
  [Array.from({ length: 11 }, (_, index) => `Skill ${index}`), 'tooManyItems:10'],
  [['a'.repeat(31)], 'tooLong:30'],
])('names the limit that %j exceeds', (skills, expectedMessage) => {
  expect(skillsSchema.safeParse(skills).error?.issues[0]?.message).toBe(expectedMessage);
});
