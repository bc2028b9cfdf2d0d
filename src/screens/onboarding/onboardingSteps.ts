import Activity from 'lucide-react-native/icons/activity';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Navigation from 'lucide-react-native/icons/navigation';
import Pointer from 'lucide-react-native/icons/pointer';
import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { IconComponent } from '../../components/content/Icon';
import { SYSTEM_LABELS } from '../../components/settings/trackingProblemText';
import type { OnboardingStepId } from '../../domain/onboarding';
import { AlwaysIllustration } from './illustrations/AlwaysIllustration';
import { LocationIllustration } from './illustrations/LocationIllustration';
import { MotionIllustration } from './illustrations/MotionIllustration';
import { NotificationIllustration } from './illustrations/NotificationIllustration';
import { PrivacyIllustration } from './illustrations/PrivacyIllustration';
import { StopNamesIllustration } from './illustrations/StopNamesIllustration';
import { WelcomeIllustration } from './illustrations/WelcomeIllustration';

export interface OnboardingStep {
  Illustration: ComponentType;
  title: string;
  points: { icon: IconComponent; title: string; detail: string }[];
}

const MAP_PROVIDER = Platform.OS === 'android' ? 'Google' : 'Apple';

export const ONBOARDING_STEPS: Record<OnboardingStepId, OnboardingStep> = {
  welcome: {
    Illustration: WelcomeIllustration,
    title: 'Every showing,\nevery mile, deducted.',
    points: [
      { icon: Navigation, title: 'Just drive', detail: 'Trips record themselves.' },
      {
        icon: MoveHorizontal,
        title: 'Swipe to sort',
        detail: 'Right for business, left for personal.',
      },
      { icon: Lock, title: 'Stored only on this phone', detail: 'No account. No ads. Free.' },
    ],
  },
  privacy: {
    Illustration: PrivacyIllustration,
    title: 'Your log stays\non this phone.',
    points: [
      {
        icon: CloudOff,
        title: 'Never uploaded',
        detail: 'Your trips and clients aren’t sent to us, or saved in your phone’s cloud backup.',
      },
      {
        icon: HardDriveDownload,
        title: 'Your backup is the only copy',
        detail: 'If you lose this phone, you’ll need it. Make one in Settings. We’ll remind you.',
      },
    ],
  },
  foregroundLocation: {
    Illustration: LocationIllustration,
    title: 'Your location\nmeasures the miles.',
    points: [
      {
        icon: Route,
        title: 'The route you really drove',
        detail: 'Each trip gets its date, stops and miles, with nothing to write down.',
      },
      {
        icon: Pointer,
        title: `Choose ${SYSTEM_LABELS.whileUsing}`,
        detail: 'Your phone asks next. Keep the location precise, so your miles are too.',
      },
    ],
  },
  backgroundLocation: {
    Illustration: AlwaysIllustration,
    title: 'Keep your phone\nin your pocket.',
    points: [
      {
        icon: CarFront,
        title: 'Turn on auto-tracking',
        detail: 'It uses your location to log drives, even when the app is closed.',
      },
      {
        icon: Pointer,
        title: `Choose ${SYSTEM_LABELS.alwaysInPrompt}`,
        detail: 'Your phone asks next.',
      },
      {
        icon: BatteryMedium,
        title: 'Saves power when parked',
        detail: 'GPS turns off between drives.',
      },
    ],
  },
  motion: {
    Illustration: MotionIllustration,
    title: 'Catch the start\nof the drive.',
    points: [
      {
        icon: Activity,
        title: 'Allow motion access',
        detail: 'Your phone can tell when you’re in a moving car, so recording can start sooner.',
      },
      {
        icon: Lock,
        title: 'No fitness data is kept',
        detail: 'The app doesn’t read your steps or workouts.',
      },
    ],
  },
  notifications: {
    Illustration: NotificationIllustration,
    title: 'Sort each trip\nwhile it’s fresh.',
    points: [
      {
        icon: Bell,
        title: 'A reminder after you park',
        detail: 'Choose Business or Personal right from it.',
      },
      {
        icon: TriangleAlert,
        title: 'A warning if tracking stops',
        detail: 'So you find out in days, not at tax time.',
      },
    ],
  },
  stopNames: {
    Illustration: StopNamesIllustration,
    title: 'Fill in the address\nof each stop?',
    points: [
      {
        icon: Send,
        title: `${MAP_PROVIDER} looks it up`,
        detail: `Each new stop’s location is sent to ${MAP_PROVIDER}. Nothing else from your log is.`,
      },
      {
        icon: MapPin,
        title: 'Or name stops yourself',
        detail: 'Change this later in Settings.',
      },
    ],
  },
};
