import { createDefaultSchedule, shiftEndTime } from './tripSchedule';

test('the default schedule starts on the previous day just after midnight', () => {
  const timeZone = { getUtcOffsetMinutes: () => -360 };

  expect(createDefaultSchedule(Date.parse('2026-03-11T00:12:00-06:00'), timeZone)).toEqual({
    date: '2026-03-10',
    startTime: '23:40',
    endTime: '00:10',
  });
});

describe('shiftEndTime', () => {
  test('keeps the duration', () => {
    expect(shiftEndTime({ startTime: '10:00', endTime: '10:45' }, '23:30')).toBe('00:15');
  });

  test('keeps an end time that was chosen ahead of the start time', () => {
    expect(shiftEndTime({ startTime: '14:30', endTime: '09:25' }, '09:00')).toBe('09:25');
  });

  test('does not invent an end time for a trip without times', () => {
    expect(shiftEndTime({ startTime: null, endTime: null }, '09:00')).toBeNull();
  });
});
