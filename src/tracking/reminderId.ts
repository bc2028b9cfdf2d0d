/** Returns the id of the notification that asks the user to classify `tripId`. */
export function getReminderId(tripId: string): string {
  return `trip-${tripId}`;
}
