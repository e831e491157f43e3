import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { loadTitles } from './titles';
import { createTemporaryDirectory } from '../pack/testBuilders';

function loadCsv(text) {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'rain.csv'), text);
  return loadTitles('rain', directory);
}

test('names the file, sound and language of a missing title', () => {
  const getTitles = loadCsv('name,en,es,fr,de,it,ja\nlight,Rain,Lluvia,,Regen,Pioggia,雨\n');
  expect(() => getTitles('light')).toThrow('rain.csv: sound "light" has no title in fr');
});

test('reads a file that a spreadsheet saved with a BOM, semicolons and CRLF', () => {
  const getTitles = loadCsv(
    '\uFEFFname;en;es;fr;de;it;ja\r\nlight;Rain;Lluvia;Pluie;Regen;Pioggia;雨\r\n',
  );
  expect(getTitles('light').ja).toBe('雨');
});
