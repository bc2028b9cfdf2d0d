import { buildRoadTrack, driveTo } from '../../test/helpers/trackSteps';
import { replayFileSchema, replayTrack } from './replayTrack';

const FIXES = buildRoadTrack([driveTo(2_000)]);
const EXPECTED_TRIPS = [{ status: 'unclassified', miles: '1.24', legCount: 1, isLowSpeed: false }];

test('reports the trips of a file that has only fixes and unknown keys', async () => {
  const file = replayFileSchema.parse({ fixes: FIXES, source: 'generated' });

  expect(await replayTrack(file)).toEqual(EXPECTED_TRIPS);
});

test('delivers fixes with the same deliveredAt as one batch', async () => {
  const deliveredAt = FIXES.at(-1).timestamp;
  const fixes = FIXES.toReversed().map((fix) => ({ ...fix, deliveredAt }));

  expect(await replayTrack(replayFileSchema.parse({ fixes }))).toEqual(EXPECTED_TRIPS);
});
