// Every time in this file is in epoch milliseconds.
import { z } from 'zod';
import { idSchema, positionSchema } from './fieldSchemas';
import { tripSchema } from './trip';

const trackPointSchema = positionSchema.extend({
  timestamp: z.int(),
  /** 0 if unknown. */
  accuracyMeters: z.number(),
  /** 0 if unknown. The detector replaces it with its own estimate before it stores the point. */
  speedMps: z.number(),
});

export const pointChunkSchema = z.object({
  legId: idSchema,
  chunkIndex: z.int().min(0),
  points: z.array(trackPointSchema),
});

const distanceSchema = z.object({ meters: z.number(), estimatedMeters: z.number() });

const odometerSchema = z.object({
  /** Every segment but the last, whose correction depends on the next point. */
  settledDistance: distanceSchema,
  /** The last three points, oldest first. */
  recentPoints: z.array(trackPointSchema),
});

/** A leg that a fix can still continue. */
const activeLegSchema = z.object({
  id: idSchema,
  /** True after the stop timeout. A fix that shows that the car kept moving reopens the leg. */
  isClosed: z.boolean(),
  startPoint: trackPointSchema,
  /** Where the leg ends if the car moves no further. */
  endPoint: trackPointSchema,
  /** The points after the last full chunk. */
  openChunk: pointChunkSchema,
  odometer: odometerSchema,
  carSpeedSampleCount: z.int(),
  /** True if Start now, automotive activity or a gap at car speed shows that this is a drive. */
  isConfirmedDrive: z.boolean(),
  /** A possible outlier, until the next fix confirms or contradicts it. */
  unconfirmedPoint: trackPointSchema.nullable(),
});

const legSnapshotSchema = z.object({
  legId: idSchema,
  endPoint: trackPointSchema,
  meters: z.number(),
  isLowSpeed: z.boolean(),
});

const pendingWriteSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveChunk'), chunk: pointChunkSchema }),
  z.object({ type: z.literal('deleteChunks'), legId: idSchema }),
  z.object({ type: z.literal('saveLeg'), snapshot: legSnapshotSchema }),
  z.object({ type: z.literal('reopenTrip') }),
  z.object({ type: z.literal('endTrip') }),
]);

/** What the applied writes have made of the current trip. The detector never reads it. */
const tripDraftSchema = z.object({
  legs: z.array(tripSchema.shape.legs.element),
  /** False while the trip is below `minTripMiles`. */
  isSaved: z.boolean(),
  isLowSpeed: z.boolean(),
  lastSnapshot: legSnapshotSchema.nullable(),
  /** The part of a leg that belongs to an earlier trip, which the user edited or deleted. */
  excludedSnapshot: legSnapshotSchema.nullable(),
});

export const trackerStateSchema = z.object({
  phase: z.enum(['idle', 'armed', 'driving', 'stopped']),
  /** Null while auto-tracking is off or lacks permission. */
  autoTrackingSince: z.number().nullable(),
  /** True from Start now until that trip ends. */
  isManualRecording: z.boolean(),
  /** Set by Start now or automotive activity. The first movement then opens a leg. */
  startRequest: z.object({ requestedAt: z.number(), expiresAt: z.number() }).nullable(),
  lastSignalAt: z.number().nullable(),
  /** A fix at or before this time is a duplicate, or predates tracking. */
  lastFixAt: z.number(),
  /** The latest accurate fix whose speed was estimated. */
  lastSample: trackPointSchema.nullable(),
  /** A few samples before `lastSample`, oldest first. */
  previousSamples: z.array(trackPointSchema),
  /** The end of the last leg, or the first accurate fix since tracking began. */
  parkedPoint: trackPointSchema.nullable(),
  /** The last position to which the phone was followed at walking speed or less. */
  pedestrianPoint: trackPointSchema.nullable(),
  geofenceCenter: positionSchema.nullable(),
  /** The latest period in which GPS was turned on to check for a drive. */
  gpsCheck: z.object({ startedAt: z.number(), isActive: z.boolean() }).nullable(),
  trip: z
    .object({
      lastMovingAt: z.number(),
      /** The clock time at which the fix of `lastMovingAt` was delivered. */
      movementDeliveredAt: z.number(),
      previousLegsMeters: z.number(),
    })
    .nullable(),
  leg: activeLegSchema.nullable(),
  pendingWrites: z.array(pendingWriteSchema),
  draft: tripDraftSchema,
  /** Trips that were saved with `autoNameStops` on and are waiting for the geocoder. */
  unnamedTripIds: z.array(idSchema),
});

export type TrackPoint = z.infer<typeof trackPointSchema>;
export type PointChunk = z.infer<typeof pointChunkSchema>;
export type Distance = z.infer<typeof distanceSchema>;
export type Odometer = z.infer<typeof odometerSchema>;
export type ActiveLeg = z.infer<typeof activeLegSchema>;
export type LegSnapshot = z.infer<typeof legSnapshotSchema>;
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type TripDraft = z.infer<typeof tripDraftSchema>;
export type TrackerState = z.infer<typeof trackerStateSchema>;

export const EMPTY_TRIP_DRAFT: TripDraft = {
  legs: [],
  isSaved: false,
  isLowSpeed: true,
  lastSnapshot: null,
  excludedSnapshot: null,
};

export const INITIAL_TRACKER_STATE: TrackerState = {
  phase: 'idle',
  autoTrackingSince: null,
  isManualRecording: false,
  startRequest: null,
  lastSignalAt: null,
  lastFixAt: 0,
  lastSample: null,
  previousSamples: [],
  parkedPoint: null,
  pedestrianPoint: null,
  geofenceCenter: null,
  gpsCheck: null,
  trip: null,
  leg: null,
  pendingWrites: [],
  draft: EMPTY_TRIP_DRAFT,
  unnamedTripIds: [],
};
