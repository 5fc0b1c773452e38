import type { ApplyRequest, Decision } from '@lichthof/domain/projects/applications';
import type {
  CreateProjectRequest,
  SetProjectStatusRequest,
  UpdateProjectRequest,
} from '@lichthof/domain/projects/projects';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

const DECISION_FUNCTION_NAMES: Record<Decision, string> = {
  accepted: 'acceptApplication',
  declined: 'declineApplication',
  withdrawn: 'withdrawApplication',
};

export async function createProject(backend: Backend, request: CreateProjectRequest): Promise<void> {
  await callFunction(backend, 'createProject', request);
}

export async function updateProject(backend: Backend, request: UpdateProjectRequest): Promise<void> {
  await callFunction(backend, 'updateProject', request);
}

export async function setProjectStatus(backend: Backend, request: SetProjectStatusRequest): Promise<void> {
  await callFunction(backend, 'setProjectStatus', request);
}

export async function applyToProject(backend: Backend, request: ApplyRequest): Promise<void> {
  await callFunction(backend, 'applyToProject', request);
}

export async function decideApplication(backend: Backend, applicationId: string, decision: Decision): Promise<void> {
  await callFunction(backend, DECISION_FUNCTION_NAMES[decision], { applicationId });
}
