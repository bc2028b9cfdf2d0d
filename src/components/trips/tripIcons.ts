import Briefcase from 'lucide-react-native/icons/briefcase';
import CarFront from 'lucide-react-native/icons/car-front';
import Import from 'lucide-react-native/icons/import';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import User from 'lucide-react-native/icons/user';

/** Shown in place of the route of a trip that has none. */
export const SOURCE_ICONS = { auto: CarFront, manual: PencilLine, import: Import };

export const CLASSIFICATION_ICONS = { business: Briefcase, personal: User };
