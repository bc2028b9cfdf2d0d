// Tracks on one straight road that runs north from the sample home, so distances are exact.
import { offsetPosition } from '../../dev/fakes/buildRoadPath';
import { buildFix, buildTrack } from '../../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { MINUTE_MS } from '../../src/domain/dates/localDate';

/** Tuesday, March 10, 2026, 4:00 PM at UTC-6: one hour after the test clock's initial time. */
export const TRACK_START = Date.parse('2026-03-10T16:00:00-06:00');

export function getRoadPosition(meters) {
  return offsetPosition(SAMPLE_PLACES.home.position, meters);
}

export function driveTo(meters, speedMps = 15) {
  return { type: 'drive', to: getRoadPosition(meters), speedMps, isStraight: true };
}

export function stopForMinutes(minutes) {
  return { type: 'stop', durationMs: minutes * MINUTE_MS };
}

export function walkForMinutes(minutes) {
  return { type: 'walk', durationMs: minutes * MINUTE_MS };
}

export function buildRoadTrack(steps, startTimestamp = TRACK_START, startMeters = 0) {
  return buildTrack(getRoadPosition(startMeters), startTimestamp, steps);
}

/** Returns a fix `seconds` after `TRACK_START`, `meters` along the road. */
export function buildRoadFix(seconds, meters, speed = 0, accuracy = 5) {
  return buildFix(TRACK_START + seconds * 1_000, getRoadPosition(meters), speed, accuracy);
}

export function replaceCoords(fixes, coords) {
  return fixes.map((fix) => ({ ...fix, coords: { ...fix.coords, ...coords } }));
}

/** Keeps one of `fixes` in 30 s, as battery saver does on Android. */
export function downsampleFixes(fixes) {
  return fixes.filter((_, index) => index % 6 === 0);
}
