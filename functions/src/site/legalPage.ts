import { getLegalDocument } from '@lichthof/domain/legal/legalDocuments';
import type { LegalDocumentId } from '@lichthof/domain/legal/types';
import { html } from '@lichthof/functions/core/html';
import type { PageRenderer } from './page';

export function createLegalPageRenderer(id: LegalDocumentId): PageRenderer {
  return ({ site }, locale) => {
    const { title, sections } = getLegalDocument(id, locale, site.operator);
    const content = sections.map(
      ({ heading, text }) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    );
    return { title, content: html`${content}` };
  };
}
