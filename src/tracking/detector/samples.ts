// A sample is an accurate fix that is far enough in time from the last one to estimate its speed.
import { computeDistanceMeters } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { computeElapsedSeconds, computeImpliedSpeedMps } from '../distance/kinematics';
import { MAX_GAP_MS, MAX_SPEED_MPS, MOVING_SPEED_MPS, START_SPEED_MPS } from './thresholds';

/** 5 s, less the jitter of the platform's interval. */
const MIN_SAMPLE_SECONDS = 4.5;
/** Without a reported speed, a sample waits until accuracy / elapsed time falls to this value. */
const MAX_SPEED_ERROR_MPS = 2.5;
/**
 * Consecutive fixes share most of their error, so this fraction of the accuracy radius is subtracted
 * from a displacement. The whole radius is subtracted before a reported speed is overruled.
 */
const CORRELATED_ERROR_FRACTION = 0.5;
/** About 30 s: slow samples that turn out to be part of a drive are added to it afterwards. */
const SAMPLE_HISTORY_COUNT = 6;

/** Returns `point` with its estimated speed, or null if it follows `lastSample` too closely. */
export function createSample(lastSample: TrackPoint | null, point: TrackPoint): TrackPoint | null {
  if (!lastSample) return point;
  const elapsedSeconds = computeElapsedSeconds(lastSample, point);
  const errorMeters = Math.max(lastSample.accuracyMeters, point.accuracyMeters);
  if (elapsedSeconds < MIN_SAMPLE_SECONDS) return null;
  if (point.speedMps === 0 && errorMeters / elapsedSeconds > MAX_SPEED_ERROR_MPS) return null;
  if (!isContinuous(lastSample, point)) return point;
  const marginMeters = errorMeters * (point.speedMps > 0 ? 1 : CORRELATED_ERROR_FRACTION);
  const minSpeedMps = (computeDistanceMeters(lastSample, point) - marginMeters) / elapsedSeconds;
  return { ...point, speedMps: Math.max(point.speedMps, minSpeedMps) };
}

export function recordSample(state: TrackerState, sample: TrackPoint): TrackerState {
  const { lastSample, previousSamples } = state;
  return {
    ...state,
    previousSamples: lastSample
      ? [...previousSamples, lastSample].slice(-SAMPLE_HISTORY_COUNT)
      : [],
    lastSample: sample,
  };
}

export function isMoving(sample: TrackPoint): boolean {
  return sample.speedMps >= MOVING_SPEED_MPS;
}

export function exceedsStartSpeed(sample: TrackPoint | null): boolean {
  return sample !== null && sample.speedMps > START_SPEED_MPS;
}

export function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  return computeImpliedSpeedMps(from, to) <= MAX_SPEED_MPS;
}

function isContinuous(from: TrackPoint, to: TrackPoint): boolean {
  return to.timestamp - from.timestamp <= MAX_GAP_MS && isReachable(from, to);
}

/** Returns true if the time between `from` and `to` was spent driving, and not at a stop. */
export function isDrivenSegment(from: TrackPoint, to: TrackPoint): boolean {
  return isContinuous(from, to) && computeImpliedSpeedMps(from, to) >= START_SPEED_MPS;
}
