import { createFormatter } from './formatter';

function buildFormatter(languageTag, uses24HourClock = null) {
  const settings = { languageTags: [languageTag], uses24HourClock, firstWeekday: 1 };
  return createFormatter('en', settings, 'Europe/Berlin');
}

const TIME = Date.parse('2025-01-10T22:05Z');

it('follows the locale when the phone has no clock preference', () => {
  expect(buildFormatter('en-US').formatTime(TIME)).toMatch(/^11:05\sPM$/);
});

it("follows the phone's 24-hour setting over the locale", () => {
  expect(buildFormatter('en-US', true).formatTime(TIME)).toBe('23:05');
});

it('shows a night in the time zone where it was recorded', () => {
  expect(buildFormatter('en-GB').formatTime(TIME, 'Asia/Tokyo')).toBe('07:05');
});

it.each([
  [45, '45\u00a0min'],
  [480, '8\u00a0h'],
  [442, '7\u00a0h 22\u00a0min'],
  [119.6, '2\u00a0h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(buildFormatter('en-GB').formatDuration(minutes)).toBe(expected);
});

it('allows a line break in a date range only at its dash', () => {
  const range = { firstDate: '2025-01-10', lastDate: '2025-01-11' };

  expect(buildFormatter('en-GB').formatDateRange(range, 'weekdayDayMonth').split(' ')).toHaveLength(
    3,
  );
});
