import { getItemAt } from '../../domain/arrays';
import type { LegSnapshot, TrackPoint, TripDraft } from '../../domain/records/trackerState';
import { getPosition } from '../distance/kinematics';
import { advanceOdometer, EMPTY_ODOMETER, readOdometer } from '../distance/odometer';
import { simplifyRoute } from '../distance/simplifyRoute';
import { addLeg, createRecordedLeg } from '../recordedTrip';
import { resolveStop } from '../resolveStop';
import type { TrackerDependencies } from '../TrackerDependencies';

async function loadPath(
  { database }: TrackerDependencies,
  snapshot: LegSnapshot,
  excluded: LegSnapshot | null,
): Promise<TrackPoint[]> {
  const chunks = await database.pointChunks.findChunks(snapshot.legId);
  const path = [...chunks.flatMap((chunk) => chunk.points), snapshot.endPoint];
  if (excluded?.legId !== snapshot.legId) return path;
  const startPoint = excluded.endPoint;
  return [startPoint, ...path.filter((point) => point.timestamp > startPoint.timestamp)];
}

/** Measures a closed leg from its stored points, saves its route, and adds it to `draft`. */
export async function saveLeg(
  dependencies: TrackerDependencies,
  draft: TripDraft,
  snapshot: LegSnapshot,
): Promise<TripDraft> {
  const path = await loadPath(dependencies, snapshot, draft.excludedSnapshot);
  const startPoint = getItemAt(path, 0);
  const { endPoint } = snapshot;
  const distance = readOdometer(path.reduce(advanceOdometer, EMPTY_ODOMETER), endPoint);
  const leg = createRecordedLeg(startPoint, endPoint, distance);
  const nextDraft = { ...draft, lastSnapshot: snapshot };
  if (!leg) return nextDraft;
  await dependencies.database.routes.saveRoute({ id: leg.id, points: simplifyRoute(path) });
  const start = await resolveStop(dependencies, getPosition(startPoint));
  const end = await resolveStop(dependencies, getPosition(endPoint));
  return addLeg(nextDraft, { ...leg, start, end }, snapshot.isLowSpeed);
}
