import { LANGUAGES } from '@/types/profile';

import { i18n } from '.';
import { RESOURCES } from './resources';

/** The sorted placeholders of each text, by its dotted key. */
function listPlaceholders(node, path = []) {
  if (typeof node === 'string')
    return [[path.join('.'), [...new Set(node.match(/{{.+?}}/g))].sort()]];
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, [...path, key]));
}

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every English key and placeholder',
  (language) => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const expectedEntries = listPlaceholders(RESOURCES.en).filter(
      ([key]) => hasSingular || !key.endsWith('_one'),
    );

    expect(Object.fromEntries(listPlaceholders(RESOURCES[language]))).toEqual(
      Object.fromEntries(expectedEntries),
    );
  },
);

it.each([
  ['en', 0, '0 sounds'],
  ['fr', 0, '0 son'],
  ['es', 2, '2 sonidos'],
])('chooses the %s plural form for %d', (lng, count, expectedText) => {
  expect(i18n.t('player.soundCount', { lng, count })).toBe(expectedText);
});

it.each(LANGUAGES)('%s allows no line break between a number and its unit', (language) => {
  expect(JSON.stringify(RESOURCES[language]).match(/(\d|}}) (h|min|s|dB|MB|Mo)[ ".,]/g)).toBeNull();
});

// The article depends on the hour: "a la 1:30" but "a las 2:30", "all’1:30" but "alle 2:30".
it.each([
  ['es', /\blas? {{\w+}}/gi],
  ['it', /\b(al|dal|del)?le {{\w+}}/gi],
])('%s has no article directly before a time placeholder', (language, pattern) => {
  expect(JSON.stringify(RESOURCES[language]).match(pattern)).toBeNull();
});

it('separates two sentences with one period after "a.m."', () => {
  expect(i18n.t('home.notices.interrupted.message', { lng: 'en', time: '3:00 a.m.' })).toBe(
    'Moonwake was closed at 3:00 a.m. Everything up to then is saved.',
  );
});
