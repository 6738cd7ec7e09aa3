import { addMonths, monthGrid, weekOf } from '@/domain/calendar';

test('paging crosses the year and February', () => {
  expect([addMonths('2027-01', -1), addMonths('2027-01', 1), addMonths('2027-03', -1)]).toEqual([
    '2026-12',
    '2027-02',
    '2027-02',
  ]);
});

test('a Sunday ends its week', () => {
  expect(weekOf('2027-01-03')).toEqual({ first: '2026-12-28', last: '2027-01-03' });
});

test.each([
  ['2027-02', 1, 4, 0],
  ['2027-02', 0, 5, 1],
  ['2027-01', 0, 6, 5],
  ['2027-01', 6, 6, 6],
])(
  '%s from weekday %i has %i rows and starts in column %i',
  (month, firstWeekday, rows, column) => {
    const grid = monthGrid(month, firstWeekday);
    expect([grid.length, grid[0].indexOf(`${month}-01`)]).toEqual([rows, column]);
  },
);
