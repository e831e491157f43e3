import { getCalendarWeek, isWeekend, listDates } from './calendar';

it('lists dates across a leap day', () => {
  expect(listDates({ firstDate: '2024-02-28', lastDate: '2024-03-01' })).toEqual([
    '2024-02-28',
    '2024-02-29',
    '2024-03-01',
  ]);
});

it.each([
  [1, '2025-03-03', '2025-03-09'],
  [6, '2025-03-08', '2025-03-14'],
  [7, '2025-03-09', '2025-03-15'],
])('starts the calendar week on ISO weekday %i', (firstWeekday, firstDate, lastDate) => {
  expect(getCalendarWeek('2025-03-09', firstWeekday)).toEqual({ firstDate, lastDate });
});

it('counts Saturday and Sunday as the weekend', () => {
  const dates = listDates({ firstDate: '2025-03-07', lastDate: '2025-03-10' });

  expect(dates.filter(isWeekend)).toEqual(['2025-03-08', '2025-03-09']);
});
