import { describe } from 'vitest';
import { setUpRules } from '@test/backend/rulesEnvironment';

const COLLECTIONS = [
  'crashReports',
  'emailAddresses',
  'media',
  'pushReceipts',
  'pushTokens',
  'rateCounters',
  'searchIndex',
  'signInChallenges',
  'tombstones',
];
const rules = setUpRules(
  Object.fromEntries(COLLECTIONS.map((name) => [`${name}/owner`, { ownerId: 'owner', userId: 'owner' }])),
);

describe.each(COLLECTIONS)('%s', (name) => {
  rules.testReaders(`${name}/owner`, []);
  rules.testServerOnlyWrites(`${name}/owner`);
});
