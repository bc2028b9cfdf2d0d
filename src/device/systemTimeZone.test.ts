import { changeTimeZone } from '../../test/helpers/changeTimeZone';
import { getUtcOffsetMinutes } from './systemTimeZone';

test.each([
  ['America/Denver', '2027-01-01T03:00:59Z', -420],
  ['America/Denver', '2027-01-01T07:00:00Z', -420],
  ['America/Denver', '2026-07-01T21:30:00Z', -360],
  ['Asia/Kathmandu', '2026-12-31T23:59:00Z', 345],
])('after a move to %s, the offset at %s is %d', (timeZone, instant, expectedMinutes) => {
  changeTimeZone(timeZone);

  expect(getUtcOffsetMinutes(Date.parse(instant))).toBe(expectedMinutes);
});
