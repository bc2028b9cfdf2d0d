import { getItemAt } from '../../src/domain/arrays';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { computeDistanceMeters, type Position } from '../../src/domain/places/geo';
import type { LocationFix } from '../../src/services/LocationProvider';
import { buildRoadPath, interpolatePosition, offsetPosition } from './buildRoadPath';
import { SAMPLE_PLACES } from './samplePlaces';

const FIX_INTERVAL_MS = 5_000;
const DRIVE_SPEED_MPS = 15;
const WALK_SPEED_MPS = 1.3;
const WALK_RADIUS_METERS = 15;

type TrackStep =
  /** Follows `buildRoadPath`, or the straight line if `isStraight` is true. */
  | { type: 'drive'; to: Position; speedMps?: number; isStraight?: boolean }
  /** `stop` has stationary fixes, `walk` circles a house and returns, `silence` has no fixes. */
  | { type: 'stop' | 'walk' | 'silence'; durationMs: number };

export function buildFix(
  timestamp: number,
  { lat, lng }: Position,
  speed: number | null = 0,
  accuracy: number | null = 5,
): LocationFix {
  return { timestamp, coords: { latitude: lat, longitude: lng, accuracy, speed } };
}

function buildDriveFixes(path: Position[], startTimestamp: number, speedMps: number) {
  const fixes: LocationFix[] = [];
  let segmentStartMs = 0;
  let elapsedMs = FIX_INTERVAL_MS;
  for (const [index, to] of path.slice(1).entries()) {
    const from = getItemAt(path, index);
    const segmentMs = (computeDistanceMeters(from, to) / speedMps) * 1_000;
    for (; elapsedMs < Math.round(segmentStartMs + segmentMs); elapsedMs += FIX_INTERVAL_MS) {
      const position = interpolatePosition(from, to, (elapsedMs - segmentStartMs) / segmentMs);
      fixes.push(buildFix(startTimestamp + elapsedMs, position, speedMps));
    }
    segmentStartMs += segmentMs;
  }
  return [...fixes, buildFix(startTimestamp + elapsedMs, getItemAt(path, -1))];
}

function buildStepFixes(step: TrackStep, from: Position, startTimestamp: number): LocationFix[] {
  if (step.type === 'drive') {
    const path = step.isStraight ? [from, step.to] : buildRoadPath(from, step.to);
    return buildDriveFixes(path, startTimestamp, step.speedMps ?? DRIVE_SPEED_MPS);
  }
  if (step.type === 'silence') return [];
  const fixCount = Math.floor(step.durationMs / FIX_INTERVAL_MS);
  const lapMs = ((2 * Math.PI * WALK_RADIUS_METERS) / WALK_SPEED_MPS) * 1_000;
  const lapCount = Math.max(1, Math.round(step.durationMs / lapMs));
  return Array.from({ length: fixCount }, (_, index) => {
    const timestamp = startTimestamp + (index + 1) * FIX_INTERVAL_MS;
    if (step.type === 'stop') return buildFix(timestamp, from);
    const angleRadians = (2 * Math.PI * lapCount * (index + 1)) / fixCount;
    const northMeters = WALK_RADIUS_METERS * Math.sin(angleRadians);
    const eastMeters = WALK_RADIUS_METERS * (1 - Math.cos(angleRadians));
    return buildFix(timestamp, offsetPosition(from, northMeters, eastMeters), WALK_SPEED_MPS);
  });
}

/** Returns a stationary fix at `start`, then a fix every 5 s through `steps`. */
export function buildTrack(
  start: Position,
  startTimestamp: number,
  steps: readonly TrackStep[],
): LocationFix[] {
  let position = start;
  let timestamp = startTimestamp;
  const fixesByStep = steps.map((step) => {
    const fixes = buildStepFixes(step, position, timestamp);
    if (step.type === 'drive') {
      position = step.to;
      timestamp = getItemAt(fixes, -1).timestamp;
    } else {
      timestamp += step.durationMs;
    }
    return fixes;
  });
  return [buildFix(startTimestamp, start), ...fixesByStep.flat()];
}

/** Returns seven drives in about 3.5 hours: home, six houses with a walk at each, and home again. */
export function buildShowingsTrack(startTimestamp: number): LocationFix[] {
  const { home, alderCourt, birchLane, canyonRoad, doverStreet, eastfieldDrive, fernHollow } =
    SAMPLE_PLACES;
  const houses = [alderCourt, birchLane, canyonRoad, doverStreet, eastfieldDrive, fernHollow];
  const showingSteps = houses.flatMap(({ position }, index): TrackStep[] => [
    { type: 'drive', to: position },
    { type: 'walk', durationMs: (15 + ((index * 7) % 20)) * MINUTE_MS },
  ]);
  return buildTrack(home.position, startTimestamp, [
    ...showingSteps,
    { type: 'drive', to: home.position },
    { type: 'stop', durationMs: 11 * MINUTE_MS },
  ]);
}
