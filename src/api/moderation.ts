import type {
  ResolveReportRequest,
  RevertMeasureRequest,
  RevertMeasureResult,
} from '@lichthof/domain/moderation/cases';
import type { CreateReportRequest } from '@lichthof/domain/moderation/reports';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';

export async function createReport(backend: Backend, request: CreateReportRequest): Promise<void> {
  await callFunction(backend, 'createReport', request);
}

export async function resolveReport(backend: Backend, request: ResolveReportRequest): Promise<void> {
  await callFunction(backend, 'resolveReport', request);
}

export function revertMeasure(backend: Backend, request: RevertMeasureRequest): Promise<{ isStillSuspended: boolean }> {
  return callFunction<RevertMeasureResult>(backend, 'revertMeasure', request);
}
