import Activity from 'lucide-react-native/icons/activity';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from '../../components/content/Icon';
import type { TrackingProblem } from '../../domain/trackingHealth';
import type { PermissionSnapshot } from '../../services/Permissions';

export const PROBLEM_HEADINGS: Record<TrackingProblem, { icon: IconComponent; title: string }> = {
  locationServicesOff: { icon: Navigation, title: 'Location services are off' },
  locationNotAlways: { icon: MapPin, title: 'Location isn’t always allowed' },
  locationApproximate: { icon: LocateFixed, title: 'Precise location is off' },
  storageFailure: { icon: HardDrive, title: 'Drives aren’t being saved' },
  registrationFailure: { icon: TriangleAlert, title: 'Tracking couldn’t start' },
  noSignal: { icon: Radio, title: 'No recent signal' },
  autoTrackingOff: { icon: CarFront, title: 'Auto-tracking is off' },
  batteryOptimized: { icon: BatteryMedium, title: 'Battery optimization is on' },
  motionOff: { icon: Activity, title: 'Motion access is off' },
  notificationsOff: { icon: Bell, title: 'Notifications are off' },
  notificationFailure: { icon: Bell, title: 'Reminders aren’t working' },
};

export interface PassedCheck {
  /** The check passes in the absence of this problem. */
  problem: TrackingProblem;
  title: string;
  isApplicable?: (permissions: PermissionSnapshot) => boolean;
}

const CHECKS: readonly PassedCheck[] = [
  { problem: 'locationServicesOff', title: 'Location services are on' },
  { problem: 'locationNotAlways', title: 'Location is always allowed' },
  {
    problem: 'locationApproximate',
    title: 'Precise location is on',
    isApplicable: (permissions) => permissions.foregroundLocation === 'granted',
  },
  { problem: 'motionOff', title: 'Motion access is on' },
  { problem: 'notificationsOff', title: 'Notifications are on' },
  {
    problem: 'batteryOptimized',
    title: 'Battery optimization is off',
    isApplicable: (permissions) => permissions.isBatteryOptimized !== null,
  },
];

export function findPassedChecks(
  permissions: PermissionSnapshot,
  problems: readonly TrackingProblem[],
): PassedCheck[] {
  return CHECKS.filter(
    ({ problem, isApplicable }) =>
      !problems.includes(problem) && (isApplicable?.(permissions) ?? true),
  );
}
