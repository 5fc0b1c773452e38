import type { ReactNode } from 'react';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { useOwnApplication } from '@/queries/projects/applications';
import { ApplicationStatusCard } from './ApplicationStatusCard';

/** A hidden project can be restored, so its applicants can still withdraw. */
export function GoneProjectView({ projectId }: { projectId: string }): ReactNode {
  const application = useOwnApplication(projectId);
  const header = application?.state === 'pending' && <ApplicationStatusCard application={application} />;
  return <DocumentStatus document={null} header={header} />;
}
