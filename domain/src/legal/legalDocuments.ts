import type { Locale } from '@lichthof/domain/core/locale';
import { getGermanLegalDocuments } from './germanTexts';
import { getEnglishLegalDocuments } from './englishTexts';
import type { LegalDocument, LegalDocumentId, Operator } from './types';

/** Recorded with each member's acceptance. Change it together with the terms. */
export const TERMS_VERSION = '2027-01';

export function getLegalDocument(id: LegalDocumentId, locale: Locale, operator: Operator): LegalDocument {
  const documents = locale === 'de' ? getGermanLegalDocuments(operator) : getEnglishLegalDocuments(operator);
  return documents[id];
}
