import { getItemAt } from '../../domain/arrays';
import { computeDistanceMeters } from '../../domain/places/geo';
import type { ActiveLeg, LegSnapshot, TrackPoint } from '../../domain/records/trackerState';
import { computeElapsedSeconds, computeImpliedSpeedMps } from '../distance/kinematics';
import { isGap } from '../distance/measureSegment';
import { advanceOdometer, EMPTY_ODOMETER, readOdometer } from '../distance/odometer';
import { getLegId } from '../recordingIds';

// The minimum spacing of stored points. The intervals allow for 10% of jitter in 5 s and 30 s.
const STANDARD_SPACING = { seconds: 4.5, meters: 10 };
const BATTERY_SAVER_SPACING = { seconds: 27, meters: 100 };

/** 20 mph: the limit of an e-bike, and below that of a residential street. */
const CAR_SPEED_MPS = 9;
/** One sample at car speed can be position noise. */
const MIN_CAR_SPEED_SAMPLE_COUNT = 2;

export function createActiveLeg(startPoint: TrackPoint, isConfirmedDrive: boolean): ActiveLeg {
  const id = getLegId(startPoint.timestamp);
  return {
    id,
    isClosed: false,
    startPoint,
    endPoint: startPoint,
    openChunk: { legId: id, chunkIndex: 0, points: [startPoint] },
    odometer: advanceOdometer(EMPTY_ODOMETER, startPoint),
    carSpeedSampleCount: 0,
    isConfirmedDrive,
    unconfirmedPoint: null,
  };
}

/** Makes `point` the end of `leg`, and stores it if it is far enough from the last stored point. */
export function appendPoint(leg: ActiveLeg, point: TrackPoint, batterySaver: boolean): ActiveLeg {
  const { recentPoints } = leg.odometer;
  // The first fix is kept in battery saver too, because it tells a late start from a covered one.
  const spacing =
    batterySaver && recentPoints.length > 1 ? BATTERY_SAVER_SPACING : STANDARD_SPACING;
  const lastStoredPoint = getItemAt(recentPoints, -1);
  const isStored =
    computeElapsedSeconds(lastStoredPoint, point) >= spacing.seconds &&
    computeDistanceMeters(lastStoredPoint, point) >= spacing.meters;
  if (!isStored) return { ...leg, endPoint: point };
  return {
    ...leg,
    endPoint: point,
    openChunk: { ...leg.openChunk, points: [...leg.openChunk.points, point] },
    odometer: advanceOdometer(leg.odometer, point),
  };
}

/** Adds the speed of `sample`, which follows `from`, to the evidence that `leg` is a drive. */
export function recordSpeed(leg: ActiveLeg, from: TrackPoint, sample: TrackPoint): ActiveLeg {
  if (sample.speedMps < CAR_SPEED_MPS) return leg;
  // The mean speed across a gap is not noise.
  const isSustained = isGap(from, sample) && computeImpliedSpeedMps(from, sample) >= CAR_SPEED_MPS;
  return {
    ...leg,
    carSpeedSampleCount: leg.carSpeedSampleCount + 1,
    isConfirmedDrive: leg.isConfirmedDrive || isSustained,
  };
}

/** Returns `leg` as it is saved if the car moves no further. */
export function getLegSnapshot(leg: ActiveLeg): LegSnapshot {
  return {
    legId: leg.id,
    endPoint: leg.endPoint,
    meters: readOdometer(leg.odometer, leg.endPoint).meters,
    isLowSpeed: !leg.isConfirmedDrive && leg.carSpeedSampleCount < MIN_CAR_SPEED_SAMPLE_COUNT,
  };
}
