import { getPollsByHashQuery } from '@lichthof/domain/polls/queries';
import { fetchItems } from '@lichthof/functions/core/firestore';
import { html } from '@lichthof/functions/core/html';
import type { PageRenderer } from './page';

const HASH_PATTERN = /^[0-9a-f]{64}$/;

const TEXTS = {
  de: {
    known: {
      title: 'Prüfsumme bestätigt',
      message: 'Diese Prüfsumme gehört zu einer beendeten Umfrage auf Lichthof.',
      hint: 'Vergleich sie mit der Prüfsumme im Dokument. Die Zahlen dort sind unverändert, wenn sie dem Datensatz entsprechen und dessen SHA-256-Prüfsumme dieselbe ist.',
    },
    unknown: {
      title: 'Prüfsumme unbekannt',
      message: 'Auf Lichthof gibt es keine beendete Umfrage mit dieser Prüfsumme.',
      hint: 'Der Link ist unvollständig, das Ergebnis wurde verändert oder die Umfrage wurde gelöscht.',
    },
  },
  en: {
    known: {
      title: 'Hash confirmed',
      message: 'This hash belongs to a closed poll on Lichthof.',
      hint: 'Compare it with the hash in the document. The figures there are unchanged if they match the record and its SHA-256 hash is the same.',
    },
    unknown: {
      title: 'Hash not known',
      message: 'No closed poll on Lichthof has this hash.',
      hint: 'The link is incomplete, the result was altered, or the poll was deleted.',
    },
  },
};

/** Says whether `hash` is the `resultHash` of a poll. The page is public, so it shows nothing of that poll. */
export const renderPollCheckPage: PageRenderer = async ({ firestore }, locale, query) => {
  const hash = typeof query.hash === 'string' ? query.hash.toLowerCase() : '';
  const isWellFormed = HASH_PATTERN.test(hash);
  const isKnown = isWellFormed && (await fetchItems(firestore, getPollsByHashQuery(hash), 1)).length > 0;
  const { title, message, hint } = TEXTS[locale][isKnown ? 'known' : 'unknown'];
  return {
    title,
    content: html`<p>${message}</p>
      <p><code>${isWellFormed ? hash : ''}</code></p>
      <p>${hint}</p>`,
    statusCode: isKnown ? 200 : 404,
  };
};
