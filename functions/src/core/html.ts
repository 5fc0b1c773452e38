import escapeHtml from 'escape-html';

/** Markup that is safe to insert into a document. */
export interface Html {
  markup: string;
}

function toMarkup(value: string | Html | Html[]): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
