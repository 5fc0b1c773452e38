import { randomUUID } from 'node:crypto';
import { applyToProject } from '@lichthof/functions/projects/applyToProject';
import { acceptApplication } from '@lichthof/functions/projects/decisions';
import { createProject } from '@lichthof/functions/projects/projects';
import { syncApplications } from '@lichthof/functions/projects/triggers';
import { requireOk } from './actors';
import { SAMPLE_PROJECTS, type SampleProject } from './sampleProjects';
import { backdateServices, type SeedContext } from './seedContext';

/** Returns the id of the project. */
export async function seedProject({ services, members }: SeedContext, sample: SampleProject): Promise<string> {
  const projectId = sample.id ?? randomUUID();
  const owner = members[sample.owner];
  await requireOk(
    createProject(backdateServices(services, sample.ageMinutes), owner, { ...sample.fields, id: projectId }),
  );

  for (const [index, { applicant, pitch, isAccepted }] of sample.applications.entries()) {
    const earlierServices = backdateServices(services, Math.round(sample.ageMinutes / (index + 1.5)));
    const { applicationId } = await requireOk(
      applyToProject(earlierServices, members[applicant], { projectId, pitch }),
    );
    if (!isAccepted) continue;
    await requireOk(acceptApplication(earlierServices, owner, { applicationId }));
    // The trigger does the same, but at the current time and possibly after the seed has finished.
    await syncApplications(earlierServices, projectId);
  }
  return projectId;
}

export async function seedProjects(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_PROJECTS) await seedProject(context, sample);
}
