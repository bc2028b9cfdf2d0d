import { createDrivingState, reduceFixes } from '../../../test/helpers/runDetector';
import { buildRoadFix, TRACK_START } from '../../../test/helpers/trackSteps';

function getLastMovingSeconds(state) {
  return (state.trip.lastMovingAt - TRACK_START) / 1_000;
}

test.each([
  [1.9, 0],
  [2, 5],
])('after a fix at %d m/s, the last movement is at %d s', (speed, expectedSeconds) => {
  const state = reduceFixes(createDrivingState(), [buildRoadFix(5, 10, speed)]);

  expect(getLastMovingSeconds(state)).toBe(expectedSeconds);
});

test.each([
  ['one', [3, 1], 0],
  ['two', [3, 3], 15],
])(
  'after a pause, %s slow moving fixes (%j m/s) put the last movement at %d s',
  (_, speeds, expectedSeconds) => {
    const fixes = [0.1, ...speeds].map((speed, index) =>
      buildRoadFix(5 * (index + 1), 15 * index + 1, speed),
    );

    expect(getLastMovingSeconds(reduceFixes(createDrivingState(), fixes))).toBe(expectedSeconds);
  },
);

test.each([
  { seconds: 240, speedMps: 3.9, isContinued: false },
  { seconds: 240, speedMps: 4.1, isContinued: true },
  { seconds: 240, speedMps: 69.9, isContinued: true },
  { seconds: 240, speedMps: 70.1, isContinued: false },
  { seconds: 900, speedMps: 15, isContinued: true },
  { seconds: 901, speedMps: 15, isContinued: false },
])(
  'a gap of $seconds s at $speedMps m/s continues the leg: $isContinued',
  ({ seconds, speedMps, isContinued }) => {
    const state = reduceFixes(
      createDrivingState(),
      [seconds, seconds + 5].map((elapsed) => buildRoadFix(elapsed, elapsed * speedMps, speedMps)),
    );

    const isSameLeg = state.leg?.id === createDrivingState().leg.id;
    expect(isSameLeg && getLastMovingSeconds(state) > seconds).toBe(isContinued);
  },
);

test.each([
  { speedMps: 29, isHeld: false },
  { speedMps: 31, isHeld: true },
  { speedMps: -12, isHeld: false },
  { speedMps: -14, isHeld: true },
])('after 15 m/s, a step at $speedMps m/s awaits the next fix: $isHeld', ({ speedMps, isHeld }) => {
  const state = reduceFixes(createDrivingState(), [buildRoadFix(5, 5 * speedMps, 15)]);

  expect(state.leg.unconfirmedPoint !== null).toBe(isHeld);
});

test('a repeated position with a reported speed is not movement', () => {
  expect(getLastMovingSeconds(reduceFixes(createDrivingState(), [buildRoadFix(5, 0, 15)]))).toBe(0);
});

test.each([
  { batterySaver: false, seconds: 4.5, meters: 10.1, isStored: true },
  { batterySaver: false, seconds: 4.4, meters: 60, isStored: false },
  { batterySaver: false, seconds: 5, meters: 9.9, isStored: false },
  { batterySaver: true, seconds: 27, meters: 101, isStored: true },
  { batterySaver: true, seconds: 26, meters: 400, isStored: false },
  { batterySaver: true, seconds: 30, meters: 99, isStored: false },
])('spacing of stored points: %j', ({ batterySaver, seconds, meters, isStored }) => {
  const fix = buildRoadFix(seconds, meters, 15);

  const state = reduceFixes(createDrivingState(), [fix], { batterySaver });

  expect(state.leg.openChunk.points.at(-1).timestamp).toBe(isStored ? fix.timestamp : TRACK_START);
});
