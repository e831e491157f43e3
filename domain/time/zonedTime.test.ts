import { findNextOccurrence, getLocalDate } from './zonedTime';

function findNextInBerlin(time, after) {
  return new Date(findNextOccurrence(time, Date.parse(after), 'Europe/Berlin')).toISOString();
}

describe('findNextOccurrence', () => {
  it('is 6 hours from 01:30 to 08:30 on the night that the clocks go forward', () => {
    expect(findNextInBerlin('08:30', '2023-03-26T01:30+01:00')).toBe('2023-03-26T06:30:00.000Z');
  });

  it('follows the clock changes of the year 2055', () => {
    expect(findNextInBerlin('07:00', '2055-03-27T23:00+01:00')).toBe('2055-03-28T05:00:00.000Z');
  });

  it('is tomorrow when the time has just been reached', () => {
    expect(findNextInBerlin('07:00', '2025-01-10T07:00+01:00')).toBe('2025-01-11T06:00:00.000Z');
  });

  it('moves a skipped time forward', () => {
    expect(findNextInBerlin('02:30', '2023-03-25T23:00+01:00')).toBe('2023-03-26T01:30:00.000Z');
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(findNextInBerlin('02:30', '2024-10-26T23:00+02:00')).toBe('2024-10-27T00:30:00.000Z');
  });
});

describe('getLocalDate', () => {
  it('follows the time zone across midnight', () => {
    expect(getLocalDate(Date.parse('2025-01-10T18:45Z'), 'Asia/Kolkata')).toBe('2025-01-11');
  });
});
