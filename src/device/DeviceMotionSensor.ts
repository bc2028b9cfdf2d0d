import * as Location from 'expo-location';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Logger } from '../services/Logger';
import type { MotionSensor } from '../services/MotionSensor';

const SAMPLE_DURATION_MS = 2_000;
/** Android 12 and later limit the rate to this without `HIGH_SAMPLING_RATE_SENSORS`. */
const SAMPLE_INTERVAL_MS = 200;
/** A starting value, between the sensor noise of a phone at rest and road vibration. */
const MIN_MOVEMENT_RANGE_G = 0.05;

export class DeviceMotionSensor implements MotionSensor {
  private readonly lifecycle: AppLifecycle;
  private readonly logger: Logger;

  constructor(lifecycle: AppLifecycle, logger: Logger) {
    this.lifecycle = lifecycle;
    this.logger = logger;
  }

  async watchAutomotiveActivity(listener: () => Promise<void>): Promise<() => void> {
    const logFailure = (error: unknown): void => {
      this.logger.logError('motion activity watch failed', error);
    };
    const handleActivity = (activity: Location.MotionActivityObject): void => {
      if (isDriving(activity)) listener().catch(logFailure);
    };
    // On iOS, a watch without permission shows the system prompt with no explanation before it.
    const { granted } = await Location.getMotionActivityPermissionsAsync();
    const subscription = granted
      ? await Location.watchMotionActivityAsync(handleActivity, logFailure)
      : null;
    return () => {
      subscription?.remove();
    };
  }

  async detectMovement(): Promise<boolean> {
    // Android sends no readings in the background, so sampling would only delay the task.
    if (Platform.OS === 'android' && !this.lifecycle.isForeground()) return false;
    const magnitudesG: number[] = [];
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) => {
      magnitudesG.push(Math.hypot(x, y, z));
    });
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_DURATION_MS));
    subscription.remove();
    if (magnitudesG.length === 0) return false;
    return Math.max(...magnitudesG) - Math.min(...magnitudesG) >= MIN_MOVEMENT_RANGE_G;
  }
}

/** Ignores the activity's `timestamp`, which on iOS is its start and can be hours old. */
function isDriving({ activities }: Location.MotionActivityObject): boolean {
  const { automotive, stationary } = activities;
  // iOS reports both activities for a phone in a car that is not moving.
  return (
    automotive.detected &&
    !stationary.detected &&
    automotive.confidence !== Location.MotionActivityConfidence.Low
  );
}
