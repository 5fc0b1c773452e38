import { testQueryIndexes } from '@test/backend/queryIndexes';
import { MEMBER_REFERENCES, type MemberReferenceName } from './memberReferences';
import * as queries from './queries';

const referenceNames = Object.keys(MEMBER_REFERENCES) as MemberReferenceName[];

testQueryIndexes(queries, {
  getMemberDocumentsQuery: referenceNames.map((name) => [name, 'user']),
  getAccountDeletionsQuery: [[0]],
});
