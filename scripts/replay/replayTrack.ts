import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { createCore } from '../../src/app/createCore';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { getTripMiles } from '../../src/domain/records/trip';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import type { LocationFix } from '../../src/services/LocationProvider';

const FINAL_DELAY_MS = 60 * MINUTE_MS;

export const replayFileSchema = z.object({
  batterySaver: z.boolean().default(false),
  fixes: z.array(
    z.object({
      timestamp: z.number(),
      deliveredAt: z.number().optional(),
      coords: z.object({
        latitude: z.number(),
        longitude: z.number(),
        accuracy: z.number().nullable().default(null),
        speed: z.number().nullable().default(null),
      }),
    }),
  ),
});

type ReplayFile = z.infer<typeof replayFileSchema>;

/** The phone's task passes all fixes of one delivery to the handler in one call, and so does this. */
function groupIntoBatches(fixes: ReplayFile['fixes']) {
  const batches: { deliveredAt: number; fixes: LocationFix[] }[] = [];
  for (const fix of fixes) {
    const deliveredAt = fix.deliveredAt ?? fix.timestamp;
    const lastBatch = batches.at(-1);
    if (lastBatch?.deliveredAt === deliveredAt) lastBatch.fixes.push(fix);
    else batches.push({ deliveredAt, fixes: [fix] });
  }
  return batches;
}

/** Runs the app's core on an empty in-memory database, and resolves to the trips that it stores. */
export async function replayTrack({ batterySaver, fixes }: ReplayFile) {
  const services = createNodeServices({
    databasePath: ':memory:',
    exportDirectory: join(tmpdir(), 'mileage-replay'),
    timestamp: 0,
  });
  const core = await createCore(services);
  try {
    await updateSettings(core, { autoTracking: true, batterySaver });
    services.lifecycle.enterBackground();
    for (const batch of groupIntoBatches(fixes)) {
      services.clock.setTimestamp(batch.deliveredAt);
      await core.tracker.handleFixes(batch.fixes);
    }
    services.clock.setTimestamp(services.clock.getTimestamp() + FINAL_DELAY_MS);
    await services.lifecycle.enterForeground();
    const { failure } = core.trackerStore;
    if (failure) throw new Error(`the tracker reports a ${failure} failure`);
    const trips = await core.database.trips.findTrips({ order: 'oldestFirst' });
    return trips.map((trip) => ({
      status: trip.status,
      miles: getTripMiles(trip).toFixed(2),
      legCount: trip.legs.length,
      isLowSpeed: trip.isLowSpeed,
    }));
  } finally {
    await core.close();
  }
}
