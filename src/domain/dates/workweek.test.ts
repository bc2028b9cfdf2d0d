import { DEFAULT_SETTINGS } from '../records/settings';
import { formatWorkHours } from './workweek';

function createWorkHours(enabledWeekdays) {
  return DEFAULT_SETTINGS.workHours.map((day) => ({
    ...day,
    enabled: enabledWeekdays.includes(day.weekday),
  }));
}

test.each([
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat, 9:00 AM – 5:00 PM'],
  [[5, 6, 0], 'Fri–Sun, 9:00 AM – 5:00 PM'],
  [[1, 3, 4], 'Mon, Wed, Thu, 9:00 AM – 5:00 PM'],
  [[], 'No workdays set'],
])('formats weekdays %j as %s', (enabledWeekdays, expected) => {
  expect(formatWorkHours(createWorkHours(enabledWeekdays))).toBe(expected);
});

test('omits the hours when they differ between workdays', () => {
  const workHours = createWorkHours([1, 2]);
  workHours[2].end = '12:00';

  expect(formatWorkHours(workHours)).toBe('Mon, Tue, hours vary');
});
