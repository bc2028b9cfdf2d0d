import { Platform } from 'react-native';
import type { TrackingProblem } from '../../domain/trackingHealth';

const isAndroid = Platform.OS === 'android';

/** The system's own names for its choices. */
export const SYSTEM_LABELS = isAndroid
  ? {
      whileUsing: '“While using the app”',
      alwaysInPrompt: '“Allow all the time”',
      alwaysInSettings: '“Allow all the time”',
      precise: '“Use precise location”',
    }
  : {
      whileUsing: '“Allow While Using App”',
      alwaysInPrompt: '“Change to Always Allow”',
      alwaysInSettings: 'Always',
      precise: 'Precise Location',
    };

/** What each problem costs and how to solve it. */
export const PROBLEM_MESSAGES: Record<TrackingProblem, string> = {
  locationServicesOff: isAndroid
    ? 'Location is off for this phone. Turn it on so trips are logged.'
    : 'Location Services is off for this phone. Turn it on in Settings, under Privacy & Security.',
  locationNotAlways: `Set location access to ${SYSTEM_LABELS.alwaysInSettings} so trips are logged while the app is closed.`,
  locationApproximate: `An approximate location can’t measure miles. Turn on ${SYSTEM_LABELS.precise} for this app.`,
  storageFailure: 'Your phone may be out of storage. Free up some space so new trips are saved.',
  registrationFailure:
    'Tracking couldn’t start. Try again, and restart your phone if that doesn’t help.',
  noSignal:
    'Drives may have been missed. Restart tracking, and don’t close this app from the app switcher.',
  autoTrackingOff: 'Drives are recorded only when you tap Start now.',
  batteryOptimized:
    'Your phone may stop tracking to save power. Find this app in the list and choose “Unrestricted” or “Don’t optimize”.',
  motionOff: 'Drives are detected by speed alone, so recording may start a little later.',
  notificationsOff: 'You won’t be reminded about new trips, or warned if tracking stops.',
  notificationFailure: 'Drives are still recorded, but you may not be reminded to classify them.',
};
