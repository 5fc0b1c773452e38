const WORDS =
  'Wahrscheinlichkeitstheorie Übungsgruppenanmeldung für Wirtschaftsingenieurwesen und Bundesausbildungsförderungsgesetz mit ' +
  'Prüfungsvorbereitung im Wintersemester ';

/** Returns exactly `length` characters of long German words. It starts with `prefix`, by which a scene finds it. */
export function createLongText(length: number, prefix = ''): string {
  return `${prefix} `
    .trimStart()
    .padEnd(length - 1, WORDS)
    .concat('e');
}
