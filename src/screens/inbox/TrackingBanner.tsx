import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { IconComponent } from '../../components/content/Icon';
import { Banner } from '../../components/feedback/Banner';
import { PROBLEM_MESSAGES } from '../../components/settings/trackingProblemText';
import {
  type BlockingProblem,
  canDismissBanner,
  findBannerProblem,
  MANUAL_TRACKING_SETTINGS,
} from '../../domain/trackingHealth';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTrackingRemedy } from '../../hooks/useTrackingRemedy';
import { useTrackingSelector } from '../../hooks/useTrackingSelector';
import { updateSettings } from '../../operations/settings/updateSettings';

const HEADINGS: Record<BlockingProblem, { icon: IconComponent; title: string }> = {
  locationServicesOff: { icon: MapPinOff, title: 'Drives aren’t being recorded' },
  locationNotAlways: { icon: MapPinOff, title: 'Drives aren’t being recorded' },
  locationApproximate: { icon: LocateOff, title: 'Drives can’t be measured' },
  storageFailure: { icon: HardDrive, title: 'Drives aren’t being saved' },
  registrationFailure: { icon: TriangleAlert, title: 'Drives aren’t being recorded' },
};

/** Returns the problem that `TrackingBanner` shows, or null if it shows nothing. */
export function useTrackingProblem(): BlockingProblem | null {
  return useTrackingSelector(findBannerProblem);
}

export function TrackingBanner() {
  const problem = useTrackingProblem();
  return problem === null ? null : <ProblemBanner problem={problem} />;
}

const ProblemBanner = observer(function ProblemBanner({ problem }: { problem: BlockingProblem }) {
  const core = useCore();
  const remedy = useTrackingRemedy(problem);
  const dismissal = useAsyncAction(() => updateSettings(core, MANUAL_TRACKING_SETTINGS));
  const isDismissible = useTrackingSelector(canDismissBanner);
  return (
    <Banner
      {...HEADINGS[problem]}
      message={PROBLEM_MESSAGES[problem]}
      action={remedy}
      onDismiss={isDismissible ? dismissal.run : undefined}
    />
  );
});
