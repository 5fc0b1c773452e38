import { z } from 'zod/v3';
import { getPublicProfile, type Profile, type User } from '@lichthof/domain/accounts/users';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import { createTextSchema, titleSchema } from '@lichthof/domain/core/text';
import { encodeValidationError } from '@lichthof/domain/core/validation';
import { getSkillKey, skillsSchema } from './skills';

export const PROJECT_DESCRIPTION_MAX_LENGTH = 5000;
export const OPEN_ROLES_MAX = 20;

const rangeError = encodeValidationError('outOfRange', OPEN_ROLES_MAX);
const openRolesSchema = z.number().int(rangeError).min(1, rangeError).max(OPEN_ROLES_MAX, rangeError);

export const projectFieldsSchema = z.object({
  title: titleSchema,
  description: createTextSchema({ min: 1, max: PROJECT_DESCRIPTION_MAX_LENGTH }),
  skills: skillsSchema,
  openRoles: openRolesSchema,
});
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export const createProjectRequestSchema = projectFieldsSchema.extend({ id: newIdSchema }).strict();
export type CreateProjectRequest = z.input<typeof createProjectRequestSchema>;

/** Without `openRoles` the stored number stays, so an edit of the text cannot undo a simultaneous acceptance. */
export const updateProjectRequestSchema = projectFieldsSchema
  .extend({ projectId: idSchema, openRoles: openRolesSchema.optional() })
  .strict();
export type UpdateProjectRequest = z.input<typeof updateProjectRequestSchema>;

export const setProjectStatusRequestSchema = z.discriminatedUnion('status', [
  z.object({ projectId: idSchema, status: z.literal('closed') }).strict(),
  z.object({ projectId: idSchema, status: z.literal('open'), openRoles: openRolesSchema }).strict(),
]);
export type SetProjectStatusRequest = z.input<typeof setProjectStatusRequestSchema>;

export interface Project extends ProjectFields {
  id: string;
  ownerId: string;
  owner: Profile;
  institutionId: string;
  skillKeys: string[];
  status: 'open' | 'closed';
  pendingCount: number;
  acceptedCount: number;
  /** Null until the first accepted applicant has been added to the team chat. */
  teamChatId: string | null;
  /** Increases with each edit, hiding and restoring. It identifies the applications whose `ProjectSummary` is outdated. */
  version: number;
  hidden: boolean;
  createdAtMs: number;
  editedAtMs: number | null;
}

/** Returns an open project without applications. */
export function buildProject(fields: ProjectFields & { id: string }, owner: User, createdAtMs: number): Project {
  return {
    ...fields,
    ownerId: owner.id,
    owner: getPublicProfile(owner),
    institutionId: owner.institutionId,
    skillKeys: fields.skills.map(getSkillKey),
    status: 'open',
    pendingCount: 0,
    acceptedCount: 0,
    teamChatId: null,
    version: 1,
    hidden: false,
    createdAtMs,
    editedAtMs: null,
  };
}

/** The copy that an application embeds, so that a list of applications is one query. */
export type ProjectSummary = Pick<Project, 'id' | 'title' | 'skills'>;

/** The summary of a hidden project has an empty title and no skills. */
export function getProjectSummary({ id, title, skills, hidden }: Project): ProjectSummary {
  return hidden ? { id, title: '', skills: [] } : { id, title, skills };
}

/** The prefix makes the id invalid for `createGroup`, so no member can create this conversation first. */
export function getTeamChatId(projectId: string): string {
  return `team-${projectId}`;
}

export function hasOneRoleLeft({ status, openRoles }: Pick<Project, 'status' | 'openRoles'>): boolean {
  return status === 'open' && openRoles === 1;
}
