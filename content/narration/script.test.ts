import { expect, test } from 'vitest';

import { parseScript } from './script';

const FILE_PATH = 'en/en-lake.md';
const FIELDS = {
  title: 'The Lake',
  kind: 'story',
  category: 'nature',
  summary: 'A lake at dusk.',
  voice: 'male',
  premium: false,
  coverDescription: 'A lake.',
};

function buildMarkdown({ body = 'It is late.', ...fields } = {}) {
  const lines = Object.entries({ ...FIELDS, ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return ['---', ...lines, '---', '', body, ''].join('\n');
}

test('takes the id and language from the file path', () => {
  expect(parseScript(FILE_PATH, buildMarkdown())).toMatchObject({ id: 'en-lake', language: 'en' });
});

test('attaches a pause mark to the preceding paragraph', () => {
  const markdown = buildMarkdown({ body: 'Lie down. Breathe.\n\n[pause 8]\n\nRest.' });
  expect(parseScript(FILE_PATH, markdown).paragraphs).toEqual([
    { sentences: ['Lie down.', 'Breathe.'], pauseAfterSec: 8 },
    { sentences: ['Rest.'] },
  ]);
});

test('accepts a byte order mark, CRLF and wrapped lines', () => {
  const markdown = buildMarkdown({ body: 'It is\nlate. \n\nRest.' }).replaceAll('\n', '\r\n');
  expect(parseScript(FILE_PATH, `\uFEFF${markdown}`).paragraphs).toEqual([
    { sentences: ['It is late.'] },
    { sentences: ['Rest.'] },
  ]);
});

test.each([
  [{ title: undefined }, 'field "title" is missing'],
  [{ premium: 'maybe' }, 'field "premium" is "maybe"'],
  [{ category: 'breath' }, 'field "category" is "breath"'],
  [{ kind: 'kidsStory', category: 'home' }, 'field "ageRange"'],
  [{ series: 'Lakes' }, 'field "position"'],
  [{ voice: undefined }, 'field "voice"'],
  [{ narrator: 'Nobody' }, 'Unrecognized key: "narrator"'],
  [{ title: 'Lake: A Story' }, 'incomplete explicit mapping pair'],
  [{ body: '' }, 'the script has no text'],
  [{ body: 'Rest.\n\n[pause 31]' }, 'invalid pause mark "[pause 31]"'],
  [{ body: '[pause 5]\n\nRest.' }, 'pause mark "[pause 5]" must follow a paragraph'],
  [{ body: 'Rest. [pause 5]' }, 'unsupported character "["'],
])('names the file and the cause for %j', (fields, message) => {
  expect(() => parseScript(FILE_PATH, buildMarkdown(fields))).toThrow(`en/en-lake.md: ${message}`);
});

test('rejects a sentence that is too long for the player', () => {
  const markdown = buildMarkdown({ body: 'a'.repeat(201) });
  expect(() => parseScript(FILE_PATH, markdown)).toThrow('sentence exceeds 200 characters');
});

test('rejects a file in the directory of another language', () => {
  expect(() => parseScript('fr/en-lake.md', buildMarkdown())).toThrow('must start with "fr-"');
});
