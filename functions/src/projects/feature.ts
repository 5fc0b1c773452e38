import type { Feature } from '@lichthof/functions/core/feature';
import { applyToProject } from './applyToProject';
import { acceptApplication, declineApplication, withdrawApplication } from './decisions';
import { createProject, setProjectStatus, updateProject } from './projects';
import { deleteProjectApplications, syncApplications } from './triggers';

export const projectsFeature: Feature = {
  operations: {
    createProject,
    updateProject,
    setProjectStatus,
    applyToProject,
    acceptApplication,
    declineApplication,
    withdrawApplication,
  },
  triggers: {
    onProjectUpdated: { collection: 'projects', event: 'updated', run: syncApplications },
    onProjectDeleted: { collection: 'projects', event: 'deleted', run: deleteProjectApplications },
  },
};
