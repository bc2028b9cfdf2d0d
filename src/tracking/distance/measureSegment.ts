// A chord between sparse fixes is shorter than the road. The turns at its ends show by how much.
import { computeDistanceMeters } from '../../domain/places/geo';
import type { Distance, TrackPoint } from '../../domain/records/trackerState';
import { MOVING_SPEED_MPS } from '../detector/thresholds';
import { computeElapsedSeconds, computeImpliedSpeedMps, computeTurnRadians } from './kinematics';

/** A segment within either limit follows the road, and counts as its haversine length. */
const DENSE_SEGMENT_SECONDS = 15;
const DENSE_SEGMENT_METERS = 90;
/** A segment beyond both limits is a gap: longer than a red light, and a few blocks. */
const GAP_SECONDS = 120;
const GAP_METERS = 250;
/** A longer gap or late start is an estimate in full. An ordinary wake-up takes 300 to 700 m. */
const LONG_GAP_METERS = 1_000;

/** Adds about 55 m for a street corner between fixes that are 300 m apart. */
const SPARSE_TURN_WEIGHT = 2;
/** A gap holds many corners, of which the turns at its ends show only the net effect. */
const GAP_TURN_WEIGHT = 19;
/** The way out of a parking lot and its neighborhood does not grow with the wake-up distance. */
const LATE_START_METERS_PER_RADIAN = 160;
/** Only a gap can hold a loop. Elsewhere, a U-turn adds no more length than a street corner. */
const CORNER_RADIANS = Math.PI / 2;

interface Segment {
  before: TrackPoint | undefined;
  from: TrackPoint;
  to: TrackPoint;
  after: TrackPoint | undefined;
}

export function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return (
    computeElapsedSeconds(from, to) > GAP_SECONDS && computeDistanceMeters(from, to) > GAP_METERS
  );
}

function isLateStart({ before, from, to }: Segment): boolean {
  return !before && from.speedMps === 0 && computeDistanceMeters(from, to) > GAP_METERS;
}

/** A short and slow segment is position noise or a walk, so its direction is not the road's. */
function hasRoadHeading(from: TrackPoint, to: TrackPoint): boolean {
  return (
    computeDistanceMeters(from, to) > DENSE_SEGMENT_METERS ||
    computeImpliedSpeedMps(from, to) >= MOVING_SPEED_MPS
  );
}

/** Returns the mean of the known turns at the ends of the segment, each limited to `maxRadians`. */
function computeMeanTurnRadians({ before, from, to, after }: Segment, maxRadians: number): number {
  const turns: number[] = [];
  if (before && hasRoadHeading(before, from)) turns.push(computeTurnRadians(before, from, to));
  if (after && hasRoadHeading(to, after)) turns.push(computeTurnRadians(from, to, after));
  return turns.reduce((mean, turn) => mean + Math.min(turn, maxRadians) / turns.length, 0);
}

function computeCorrectionMeters(segment: Segment, chordMeters: number): number {
  const { from, to } = segment;
  if (isLateStart(segment)) {
    return LATE_START_METERS_PER_RADIAN * computeMeanTurnRadians(segment, CORNER_RADIANS);
  }
  if (isGap(from, to)) {
    return GAP_TURN_WEIGHT * Math.sqrt(chordMeters) * computeMeanTurnRadians(segment, Math.PI);
  }
  const isDense =
    computeElapsedSeconds(from, to) <= DENSE_SEGMENT_SECONDS || chordMeters <= DENSE_SEGMENT_METERS;
  if (isDense) return 0;
  return (
    SPARSE_TURN_WEIGHT * Math.sqrt(chordMeters) * computeMeanTurnRadians(segment, CORNER_RADIANS)
  );
}

/** Returns the road distance between `from` and `to`. Their neighbors give the headings. */
export function measureSegment(segment: Segment): Distance {
  const { from, to } = segment;
  const chordMeters = computeDistanceMeters(from, to);
  const correctionMeters = computeCorrectionMeters(segment, chordMeters);
  const meters = chordMeters + correctionMeters;
  const isLongGap = chordMeters > LONG_GAP_METERS && (isLateStart(segment) || isGap(from, to));
  return { meters, estimatedMeters: isLongGap ? meters : correctionMeters };
}
