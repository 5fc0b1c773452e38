import { getBlockId } from '@lichthof/domain/core/ids';
import type { TestLoginName } from '@lichthof/dev/testLogins';
import type { SeedContext } from './seedContext';

const BLOCKS: [blocker: TestLoginName, blocked: TestLoginName][] = [
  ['hannah', 'paul'],
  ['sophie', 'longestPartner'],
];

/** No function writes a block, so this stores what the blocker's app would. */
export async function seedBlocks({ services: { firestore }, members }: SeedContext): Promise<void> {
  for (const [blocker, blocked] of BLOCKS) {
    const block = { userId: members[blocker].userId, blockedId: members[blocked].userId };
    await firestore.collection('blocks').doc(getBlockId(block.userId, block.blockedId)).set(block);
  }
}
