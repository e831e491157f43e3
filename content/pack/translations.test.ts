import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from './testBuilders';
import { loadTranslations } from './translations';

function loadCsv(text) {
  const filePath = path.join(createTemporaryDirectory(), 'rain.csv');
  writeFileSync(filePath, text);
  return loadTranslations(filePath);
}

test('names the file, key and language of a missing text', () => {
  const getTitles = loadCsv('name,en,es,fr,de,it,ja\nlight,Rain,Lluvia,,Regen,Pioggia,雨\n');
  expect(() => getTitles('light')).toThrow('rain.csv: "light" has no text in fr');
});

test('rejects a row with an unquoted comma', () => {
  expect(() =>
    loadCsv('name,en,es,fr,de,it,ja\nlight,Rain,Lluvia, suave,Pluie,Regen,Pioggia,雨\n'),
  ).toThrow('rain.csv: "light": Too many fields');
});

test('reads a file that a spreadsheet saved with a BOM, semicolons and CRLF', () => {
  const getTitles = loadCsv(
    '\uFEFFname;en;es;fr;de;it;ja\r\nlight;Rain;Lluvia;Pluie;Regen;Pioggia;雨\r\n',
  );
  expect(getTitles('light').ja).toBe('雨');
});
