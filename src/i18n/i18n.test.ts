import { i18n } from './i18n';
import { getTranslations } from './translations';

function getPlaceholders(texts: unknown): unknown {
  if (typeof texts === 'string') return [...new Set(texts.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts as object).map(([key, value]) => [key, getPlaceholders(value)]));
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(getTranslations('en'))).toEqual(getPlaceholders(getTranslations('de')));
});

it('selects plural forms without a native Intl.PluralRules', () => {
  const translate = i18n.getFixedT('de');
  expect([1, 2].map((count) => translate('feed.comments.count', { count }))).toEqual(['1 Kommentar', '2 Kommentare']);
});

it('interpolates markup and placeholders literally', () => {
  const name = '<b>x</b> {{count}} $t(common.back)';
  expect(i18n.t('feed.greeting', { name })).toBe(`Hello, ${name}`);
});
