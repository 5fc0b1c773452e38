import institutionTable from '@data/institutions.json';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';
import { importInstitutions } from '@lichthof/functions/accounts/importInstitutions';
import type { Services } from '@lichthof/functions/services/services';
import { createMember } from './actors';
import { seedLongestTexts } from './longestTexts/seedLongestTexts';
import { seedAccountData } from './seedAccountData';
import { seedBlocks } from './seedBlocks';
import { seedChats } from './seedChats';
import { backdateServices, DAY_MINUTES, type SeedContext } from './seedContext';
import { seedFeed } from './seedFeed';
import { seedMarket } from './seedMarket';
import { seedModeration } from './seedModeration';
import { seedNotifications } from './seedNotifications';
import { seedPolls } from './seedPolls';
import { seedProjects } from './seedProjects';
import { seedSaved } from './seedSaved';

const MEMBERSHIP_AGE_MINUTES = 30 * DAY_MINUTES;

export async function isSeeded({ firestore }: Services): Promise<boolean> {
  return !(await firestore.collection('users').limit(1).get()).empty;
}

/** Fills an empty backend through the real handlers. */
export async function seedCampus(services: Services): Promise<SeedContext> {
  await importInstitutions(services.firestore, institutionTable);
  const memberEntries = [];
  for (const [name, login] of Object.entries(TEST_LOGINS)) {
    memberEntries.push([name, await createMember(backdateServices(services, MEMBERSHIP_AGE_MINUTES), login)]);
  }
  const context: SeedContext = { services, members: Object.fromEntries(memberEntries) };
  await seedFeed(context);
  await seedMarket(context);
  await seedSaved(context);
  await seedChats(context);
  await seedAccountData(context);
  await seedPolls(context);
  await seedProjects(context);
  await seedModeration(context);
  await seedNotifications(context);
  await seedLongestTexts(context);
  await seedBlocks(context);
  return context;
}
