import { findMixNameProblem, normalizeMixName } from './mixName';

it('trims and collapses pasted white space', () => {
  expect(normalizeMixName('  Rainy\n  night ')).toBe('Rainy night');
});

it('refuses a name of only spaces', () => {
  expect(findMixNameProblem('   ')).toBe('empty');
});

it('accepts 40 characters of which some are emoji', () => {
  expect(findMixNameProblem(`${'a'.repeat(38)}🌧️👨‍👩‍👧`)).toBeNull();
});

it('refuses 41 characters', () => {
  expect(findMixNameProblem('a'.repeat(41))).toBe('tooLong');
});
