import { findTrackingProblems, type TrackingConditions } from '../domain/trackingHealth';
import { useTrackingSelector } from './useTrackingSelector';

function countProblems(conditions: TrackingConditions): number {
  return findTrackingProblems(conditions).length;
}

/** Returns the number of problems on the Tracking check screen. */
export function useTrackingProblemCount(): number {
  return useTrackingSelector(countProblems);
}
