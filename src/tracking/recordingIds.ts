// Ids derive from the first point, so that a repeated write replaces its own record.

export function getLegId(startTimestamp: number): string {
  return `leg-${startTimestamp}`;
}

export function getTripId(startTimestamp: number): string {
  return `auto-${startTimestamp}`;
}
