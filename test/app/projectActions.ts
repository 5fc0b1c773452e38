import { randomUUID } from 'node:crypto';
import type { TestMember } from '@test/http/httpClient';
import { pressControl } from './actions';

export const PITCH = 'I have built a charge controller.';

export async function createProject(owner: TestMember, fields: object = {}) {
  const id = randomUUID();
  await owner.call('createProject', {
    id,
    title: 'Solar bike',
    description: 'A cargo bike.',
    skills: [],
    openRoles: 1,
    ...fields,
  });
  return id;
}

export async function applyToProject(applicant: TestMember, projectId: string): Promise<string> {
  return (await applicant.call('applyToProject', { projectId, pitch: PITCH })).applicationId;
}

export async function openProjectsTab(scope: 'Discover' | 'Mine' | 'Applied') {
  await pressControl(/Projects/, 'tab');
  await pressControl(scope, 'tab');
}

/** Filters by the member's institution, which hides the projects of other tests. */
export async function discoverLocalProjects(member: TestMember) {
  await openProjectsTab('Discover');
  await pressControl(member.institution.shortName);
}
