import { offsetPosition } from '../../dev/fakes/buildRoadPath';
import { buildFix } from '../../dev/fakes/buildTrack';
import { computeDistanceMeters } from '../../src/domain/places/geo';

const GEOFENCE_RADIUS_METERS = 150;
const COARSE_ACCURACY_METERS = 100;
const COARSE_NOISE_METERS = 40;

function getIntervalMs({ mode, batterySaver }) {
  if (mode === 'gps') return batterySaver ? 30_000 : 5_000;
  return batterySaver ? 60_000 : 30_000;
}

function buildCoarseFix(timestamp, position) {
  const northMeters = COARSE_NOISE_METERS * Math.sin(timestamp);
  const eastMeters = COARSE_NOISE_METERS * Math.cos(timestamp);
  return buildFix(
    timestamp,
    offsetPosition(position, northMeters, eastMeters),
    null,
    COARSE_ACCURACY_METERS,
  );
}

/**
 * Moves a phone in the background along `trueFixes`, and delivers only what the current location
 * configuration would. No timer fires. Calls `onStep(fix, mode)` after each fix.
 */
export async function simulatePhone({ services, tracker }, trueFixes, onStep = () => {}) {
  services.lifecycle.enterBackground();
  let deliveredAt = 0;
  let wasInsideGeofence = true;
  for (const fix of trueFixes) {
    const { configuration } = services.location;
    const { mode, geofenceCenter } = configuration;
    const position = { lat: fix.coords.latitude, lng: fix.coords.longitude };
    services.clock.setTimestamp(fix.timestamp);
    services.motion.isMoving = fix.coords.speed > 0;
    const isInsideGeofence =
      !geofenceCenter || computeDistanceMeters(geofenceCenter, position) <= GEOFENCE_RADIUS_METERS;
    if (wasInsideGeofence && !isInsideGeofence) await tracker.handleGeofenceExit();
    wasInsideGeofence = isInsideGeofence;
    if (mode !== 'off' && fix.timestamp - deliveredAt >= getIntervalMs(configuration)) {
      deliveredAt = fix.timestamp;
      await tracker.handleFixes([mode === 'gps' ? fix : buildCoarseFix(fix.timestamp, position)]);
    }
    onStep(fix, services.location.configuration.mode);
  }
}
