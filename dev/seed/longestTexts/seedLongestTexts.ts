import { backdateServices, DAY_MINUTES, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { seedLongestCases } from './seedLongestCases';
import { seedLongestChats } from './seedLongestChats';
import { seedLongestListings } from './seedLongestListings';
import { seedLongestPolls } from './seedLongestPolls';
import { seedLongestPost } from './seedLongestPost';
import { seedLongestProject } from './seedLongestProject';

// Old enough to follow the sample content in the lists of all universities.
const AGE_MINUTES = 10 * DAY_MINUTES;

/** Creates content with every field at its limit, owned by the logins `longest` and `longestPartner`. */
export async function seedLongestTexts(context: SeedContext): Promise<void> {
  await seedLongestListings(context);
  await seedLongestProject(context);
  const backdatedContext = { ...context, services: backdateServices(context.services, AGE_MINUTES) };
  await seedLongestPolls(backdatedContext);
  await seedLongestCases(backdatedContext);
  await seedLongestChats(backdatedContext);
  await seedLongestPost(backdatedContext);
}
