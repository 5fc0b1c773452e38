import { createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { MEMBER_REFERENCES, type MemberReferenceName } from './memberReferences';

export function getMemberDocumentsQuery(referenceName: MemberReferenceName, userId: string): QuerySpec {
  const [collection, field, operator = '=='] = MEMBER_REFERENCES[referenceName];
  return createFieldQuery(collection, field, operator, userId);
}

export function getAccountDeletionsQuery(requestedUntilMs: number): QuerySpec {
  return createFieldQuery('accountDeletions', 'requestedAtMs', '<=', requestedUntilMs);
}
