import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Car from 'lucide-react-native/icons/car';
import House from 'lucide-react-native/icons/house';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { IconComponent } from '../../src/components/content/Icon';
import type { Preview } from '../Preview';

export interface PanelAction {
  label: string;
  icon: IconComponent;
  /** Resolves to the message that the panel shows. */
  run(preview: Preview): Promise<string>;
}

export const DRIVE_ACTIONS: PanelAction[] = [
  {
    label: 'Simulate a drive',
    icon: Car,
    async run({ simulator }) {
      await simulator.simulateDrive();
      return 'Parked. Swipe the trip right for business or left for personal.';
    },
  },
  {
    label: 'Simulate a day of showings',
    icon: House,
    async run({ simulator }) {
      await simulator.simulateShowings();
      return 'Showed six houses and drove home. One swipe classifies the tour.';
    },
  },
  {
    label: 'Tap the latest reminder',
    icon: Bell,
    run: async (preview) => `Tapped “${await preview.tapNotification()}”.`,
  },
];

export const DATA_ACTIONS: PanelAction[] = [
  {
    label: 'Load a sample year',
    icon: CalendarRange,
    async run(preview) {
      const tripCount = await preview.loadSampleYear();
      if (tripCount === 0) return 'The sample year is already loaded.';
      return `Added ${tripCount.toLocaleString()} trips from the last 12 months.`;
    },
  },
  {
    label: 'Reset to a fresh install',
    icon: RotateCcw,
    async run(preview) {
      await preview.resetApp();
      return 'Restarting…';
    },
  },
];
