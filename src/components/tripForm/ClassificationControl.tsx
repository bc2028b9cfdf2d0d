import type { Classification } from '../../domain/records/trip';
import { SegmentedControl } from '../controls/SegmentedControl';
import { CLASSIFICATION_ICONS } from '../trips/tripIcons';

/** In the order of the swipe: personal to the left, business to the right. */
const OPTIONS = [
  { value: 'personal', label: 'Personal', icon: CLASSIFICATION_ICONS.personal, color: 'personal' },
  { value: 'business', label: 'Business', icon: CLASSIFICATION_ICONS.business },
] as const;

interface ClassificationControlProps {
  value: Classification | null;
  onChange: (value: Classification) => void;
}

export function ClassificationControl(props: ClassificationControlProps) {
  return <SegmentedControl label="Classification" options={OPTIONS} {...props} />;
}
