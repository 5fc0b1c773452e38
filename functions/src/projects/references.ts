import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Application } from '@lichthof/domain/projects/applications';
import type { Project } from '@lichthof/domain/projects/projects';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export function getProjectRef(firestore: Firestore, projectId: string): DocumentReference<Project> {
  return getDocumentRef(firestore, 'projects', projectId);
}

export function getApplicationRef(firestore: Firestore, applicationId: string): DocumentReference<Application> {
  return getDocumentRef(firestore, 'applications', applicationId);
}
