import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, { getBlocksQuery: [['lena']] });
