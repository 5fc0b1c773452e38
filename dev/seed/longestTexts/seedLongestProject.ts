import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import { PITCH_MAX_LENGTH } from '@lichthof/domain/projects/applications';
import { OPEN_ROLES_MAX, PROJECT_DESCRIPTION_MAX_LENGTH } from '@lichthof/domain/projects/projects';
import { SKILL_MAX_COUNT, SKILL_MAX_LENGTH } from '@lichthof/domain/projects/skills';
import { DAY_MINUTES, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { seedProject } from '@lichthof/dev/seed/seedProjects';
import { createLongText } from './createLongText';

const AGE_MINUTES = 12 * DAY_MINUTES;

export async function seedLongestProject(context: SeedContext): Promise<void> {
  await seedProject(context, {
    owner: 'longest',
    ageMinutes: AGE_MINUTES,
    fields: {
      title: createLongText(TITLE_MAX_LENGTH, 'Längstes Projekt'),
      description: createLongText(PROJECT_DESCRIPTION_MAX_LENGTH),
      skills: Array.from({ length: SKILL_MAX_COUNT }, (_, index) => createLongText(SKILL_MAX_LENGTH, String(index))),
      openRoles: OPEN_ROLES_MAX,
    },
    applications: [{ applicant: 'longestPartner', pitch: createLongText(PITCH_MAX_LENGTH) }],
  });
}
