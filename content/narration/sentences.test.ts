import { expect, test } from 'vitest';

import { splitSentences } from './sentences';

test.each([
  ['en', ['“Is it late?” she asked.', '“It is.”', 'They slept.']],
  ['es', ['«Buenas noches».', '¿Sabes qué era?', 'Él dormía.']],
  ['fr', ['« Déjà ? » demanda la girafe.', '« Oui. »', 'À demain !']],
  ['fr', ['«\u00a0Tu dors\u00a0?\u00a0»', 'Il dort.']],
  ['de', ['„Ein was?“, fragte Merle.', '„Eben.“', 'Über Nacht schneite es.']],
  ['it', ['«È tua?»', 'È mia.']],
])('splits a paragraph in %s around its quotations', (language, sentences) => {
  expect(splitSentences(sentences.join(' '), language)).toEqual(sentences);
});

test('splits Japanese only outside corner brackets', () => {
  expect(splitSentences('夜です。「ねたの？」と、ききました。おやすみ。', 'ja')).toEqual([
    '夜です。',
    '「ねたの？」と、ききました。',
    'おやすみ。',
  ]);
});
