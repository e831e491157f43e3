import { getPresetRange, isRangeTooLong, moveRangeEnd } from './exportRange';

const RANGE = { firstDate: '2025-03-01', lastDate: '2025-03-10' };

test('the 30-day preset is today and the 29 dates before it', () => {
  expect(getPresetRange('month', '2025-03-30', RANGE)).toEqual({
    firstDate: '2025-03-01',
    lastDate: '2025-03-30',
  });
});

test('a last date before the first date moves both', () => {
  expect(moveRangeEnd(RANGE, 'lastDate', '2025-02-01')).toEqual({
    firstDate: '2025-02-01',
    lastDate: '2025-02-01',
  });
});

test.each([
  ['pdf', '2024-01-01', false],
  ['pdf', '2023-12-31', true],
  ['csv', '2000-01-01', false],
] as const)('a %s from %s to the end of 2024 is too long: %s', (format, firstDate, expected) => {
  expect(isRangeTooLong({ format, range: { firstDate, lastDate: '2024-12-31' } })).toBe(expected);
});
