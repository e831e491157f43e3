import { getBreathingCue } from './breathing';

test.each([
  ['longExhale', 4, 'exhale', 6],
  ['box', 13, 'holdEmpty', 3],
  ['fourSevenEight', 10, 'holdFull', 1],
  ['fourSevenEight', 19, 'inhale', 4],
])('%s at %d s is %s for %d s more', (patternId, elapsedSec, action, remainingSec) => {
  expect(getBreathingCue(patternId, 1, elapsedSec)).toMatchObject({ action, remainingSec });
});

test('ends after the breath that passes the chosen duration', () => {
  expect(getBreathingCue('fourSevenEight', 1, 75).action).toBe('exhale');
  expect(getBreathingCue('fourSevenEight', 1, 76)).toBeNull();
});
