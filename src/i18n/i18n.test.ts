import { getTranslations } from './translations';

function getPlaceholders(texts: unknown): unknown {
  if (typeof texts === 'string') return [...new Set(texts.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts as object).map(([key, value]) => [key, getPlaceholders(value)]));
}

/** Loads the module as on Hermes, which has no Intl.PluralRules. */
function loadI18n() {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  return (require('./i18n') as typeof import('./i18n')).i18n;
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(getTranslations('en'))).toEqual(getPlaceholders(getTranslations('de')));
});

it('selects plural forms without a native Intl.PluralRules', () => {
  const translate = loadI18n().getFixedT('de');
  expect([1, 2].map((count) => translate('feed.comments.count', { count }))).toEqual(['1 Kommentar', '2 Kommentare']);
});

it('interpolates markup and placeholders literally', () => {
  const name = '<b>x</b> {{count}} $t(common.back)';
  expect(loadI18n().t('feed.greeting', { name })).toBe(`Hello, ${name}`);
});
