import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createTextSchema } from '@lichthof/domain/core/text';
import { hasOneRoleLeft, type Project, type ProjectSummary } from './projects';

export const PITCH_MIN_LENGTH = 20;
export const PITCH_MAX_LENGTH = 500;

export const applyRequestSchema = z
  .object({ projectId: idSchema, pitch: createTextSchema({ min: PITCH_MIN_LENGTH, max: PITCH_MAX_LENGTH }) })
  .strict();
export type ApplyRequest = z.input<typeof applyRequestSchema>;
export type ApplyResult =
  | (OkResult & { applicationId: string })
  | NotFoundResult
  | { status: 'ownProject' | 'alreadyApplied' | 'projectClosed' | 'blocked' };

export const decisionRequestSchema = z.object({ applicationId: idSchema }).strict();
export type DecisionResult = OkResult | NotFoundResult | { status: 'projectClosed' | 'alreadyDecided' | 'blocked' };

/** The final states of an application. The owner accepts or declines, and the applicant withdraws. */
export const DECISIONS = ['accepted', 'declined', 'withdrawn'] as const;
export type Decision = (typeof DECISIONS)[number];
export type ApplicationState = 'pending' | Decision;

export interface Application {
  id: string;
  projectId: string;
  project: ProjectSummary;
  projectVersion: number;
  ownerId: string;
  applicantId: string;
  applicant: Profile;
  pitch: string;
  state: ApplicationState;
  /** Null until the accepted applicant has been added to the team chat. */
  teamChatId: string | null;
  hidden: boolean;
  createdAtMs: number;
  decidedAtMs: number | null;
}

/** The id admits one application per member and project. */
export function getApplicationId(projectId: string, applicantId: string): string {
  return `${projectId}_${applicantId}`;
}

export function getApplicationProjectId(applicationId: string): string {
  return applicationId.replace(/_.*/, '');
}

/** Returns how much `applications` add to their project's `pendingCount`, which leaves out hidden ones. */
export function countPending(applications: Pick<Application, 'state' | 'hidden'>[]): number {
  return applications.filter(({ state, hidden }) => state === 'pending' && !hidden).length;
}

type Vacancy = Pick<Project, 'status' | 'openRoles' | 'acceptedCount'>;

/** Returns the fields of `project` that an acceptance changes. Filling the last role closes the project. */
export function fillRole(project: Vacancy): Vacancy {
  return {
    status: hasOneRoleLeft(project) ? 'closed' : project.status,
    openRoles: project.openRoles - 1,
    acceptedCount: project.acceptedCount + 1,
  };
}

/** Returns the result of a request that changes nothing, or null if `decision` can be recorded. */
export function checkDecision(
  projectStatus: Project['status'],
  state: ApplicationState,
  decision: Decision,
): DecisionResult | null {
  if (state === decision) return { status: 'ok' };
  if (decision === 'accepted' && projectStatus === 'closed') return { status: 'projectClosed' };
  return state === 'pending' ? null : { status: 'alreadyDecided' };
}
