import { findInSource } from '../../test/findInSource';
import { i18n } from './i18n';
import { en } from './locales/en';
import { es } from './locales/es';

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function getKeys(catalog) {
  return flattenCatalog(catalog)
    .map(([key]) => key)
    .sort();
}

function getPlaceholders(catalog) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [
      key,
      new Set(text.match(/\{\{(?!count)\w+/g)),
    ]),
  );
}

test('the Spanish and English catalogs have the same keys', () => {
  expect(getKeys(es)).toEqual(getKeys(en));
});

test('each Spanish string has the placeholders of its English string', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

test('every literal key in the source is in the catalog', () => {
  const keys = findInSource(/\bt\(\s*'([\w:.]+)'/g);

  expect(keys.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test.each(['errors', 'fieldErrors'])(
  'each code in %s is translated once',
  section => {
    const codes = Object.values(en).flatMap(namespace =>
      Object.keys(namespace[section] ?? {}),
    );

    expect(
      codes.filter((code, index) => codes.indexOf(code) !== index),
    ).toEqual([]);
  },
);
