import { decodePhases } from './decoder';

const LIGHT_SCORES = [0, 0, 1, 0];

it('removes a change that gains less than its two penalties', () => {
  expect(decodePhases([LIGHT_SCORES, [0.4, 0, 0, 0], LIGHT_SCORES], 0.25)).toEqual([
    'light',
    'light',
    'light',
  ]);
});

it('keeps a change that gains more than its two penalties', () => {
  expect(decodePhases([LIGHT_SCORES, [0.6, 0, 0, 0], LIGHT_SCORES], 0.25)).toEqual([
    'light',
    'awake',
    'light',
  ]);
});
