export const LEGAL_DOCUMENT_IDS = ['imprint', 'privacy', 'terms'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface Operator {
  name: string;
  address: string;
  email: string;
}

export interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export type LegalDocuments = Record<LegalDocumentId, LegalDocument>;
