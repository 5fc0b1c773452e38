type Fields = Record<string, unknown>;

const TIME_FIELD_PATTERN = /AtMs$/;

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Maps a domain field name to its Firestore name: `createdAtMs` is stored as the timestamp `createdAt`. */
export function getStoredFieldName(field: string): string {
  return field.replace(TIME_FIELD_PATTERN, 'At');
}

export function toStoredValue(field: string, value: unknown): unknown {
  // Both Firestore SDKs write a Date as a timestamp.
  return TIME_FIELD_PATTERN.test(field) && typeof value === 'number' ? new Date(value) : value;
}

/** Converts each top-level `…AtMs` field to a `…At` timestamp. */
export function toStoredFields(fields: object): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [getStoredFieldName(field), toStoredValue(field, value)]),
  );
}

/** Converts each top-level `…At` timestamp to a `…AtMs` number and adds the document id. */
export function fromStoredFields<Item>(id: string, fields: Fields): Item {
  const entries = Object.entries(fields).map(([field, value]) =>
    field.endsWith('At') ? [`${field}Ms`, isTimestamp(value) ? value.toMillis() : value] : [field, value],
  );
  return { ...Object.fromEntries(entries), id } as Item;
}
