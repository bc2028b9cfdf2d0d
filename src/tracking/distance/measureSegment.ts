import { computeDistanceMeters } from '../../domain/geo';
import type { Distance, TrackPoint } from '../../domain/trackerState';
import { computeElapsedSeconds, computeTurnRadians } from './kinematics';

/** A segment within either limit follows the road, and counts as its haversine length. */
const DENSE_SEGMENT_SECONDS = 15;
const DENSE_SEGMENT_METERS = 90;

/** A segment beyond both limits is a gap: twice the battery saver interval, and a few blocks. */
const GAP_SECONDS = 60;
const GAP_METERS = 250;

/** Road length per straight-line length, from the parked position to a late first fix. */
const LATE_START_FACTOR = 1.18;
/** A circular arc is longer than its chord by turn² / 24. */
const ARC_TURN_WEIGHT = 1 / 24;
/** A street corner adds a length that depends on the size of a block, and not on the speed. */
const CORNER_METERS_PER_SQUARED_RADIAN = 30;
/** A road bends inside a gap even when the headings at both ends agree. */
const GAP_BASE_FACTOR = 1.05;
const GAP_TURN_WEIGHT = 0.4;
/** Limits the correction of a U-turn, whose length the headings do not determine. */
const MAX_CORRECTION_FACTOR = 1.6;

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

function computeCorrectionFactor({ before, from, to, after }: Segment): number {
  const startTurnRadians = before ? computeTurnRadians(before, from, to) : 0;
  const endTurnRadians = after ? computeTurnRadians(from, to, after) : 0;
  const knownTurnCount = before && after ? 2 : 1;
  const squaredTurn = ((startTurnRadians + endTurnRadians) / knownTurnCount) ** 2;
  const cornerWeight = CORNER_METERS_PER_SQUARED_RADIAN / computeDistanceMeters(from, to);
  const factor = isGap(from, to)
    ? GAP_BASE_FACTOR + GAP_TURN_WEIGHT * squaredTurn
    : 1 + (ARC_TURN_WEIGHT + cornerWeight) * squaredTurn;
  return Math.min(factor, MAX_CORRECTION_FACTOR);
}

/** Returns the road distance between `from` and `to`. Their neighbors give the headings. */
export function measureSegment(segment: Segment): Distance {
  const { before, from, to } = segment;
  const chordMeters = computeDistanceMeters(from, to);
  const startsParked = !before && from.speedMps === 0;
  if (startsParked && chordMeters > GAP_METERS) {
    // No fix covers this part of the drive, so all of it is an estimate.
    const meters = chordMeters * LATE_START_FACTOR;
    return { meters, estimatedMeters: meters };
  }
  const isDense =
    computeElapsedSeconds(from, to) <= DENSE_SEGMENT_SECONDS || chordMeters <= DENSE_SEGMENT_METERS;
  const meters = isDense ? chordMeters : chordMeters * computeCorrectionFactor(segment);
  return { meters, estimatedMeters: meters - chordMeters };
}
