/** The documents that the app links to. */
export const LEGAL_DOCUMENT_IDS = ['imprint', 'privacy', 'terms'] as const;
/** The app stores also require a public page on account deletion. */
export const PUBLIC_DOCUMENT_IDS = [...LEGAL_DOCUMENT_IDS, 'account-deletion'] as const;
export type LegalDocumentId = (typeof PUBLIC_DOCUMENT_IDS)[number];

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
