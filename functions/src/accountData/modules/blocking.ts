import type { Block } from '@lichthof/domain/blocking/blocks';
import { createDeleteAllStep, createExportSection, type DataModule } from '@lichthof/functions/accountData/dataModule';

export const blockingData: DataModule = {
  exportSections: { blocks: createExportSection<Block>('ownBlocks', ['blockedId']) },
  deletionSteps: [createDeleteAllStep('ownBlocks'), createDeleteAllStep('receivedBlocks')],
};
