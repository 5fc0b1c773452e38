import { rebuildSearchIndex } from '@lichthof/functions/search/indexing';
import { connectOperatorFirestore } from './lib/operatorFirestore';
import { runScript } from './lib/runScript';

runScript(async () => {
  const itemCount = await rebuildSearchIndex(connectOperatorFirestore());
  console.log(`Synced the search index with ${itemCount} items.`);
});
