import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { ShortcutButton } from './ShortcutButton';
import { TrackingRow } from './TrackingRow';
import { YearDeduction } from './YearDeduction';

export function InboxHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const hasIcons = !useIsNarrowScreen();
  const createRouteHandler = (name: 'Settings' | 'AllTrips' | 'Reports' | 'ManualTrip') => () => {
    navigation.navigate(name);
  };
  return (
    <View>
      <View style={[styles.overscrollFill, { top: -height, height }]} />
      <View style={styles.header}>
        <View style={styles.figureRow}>
          <YearDeduction />
          <IconButton
            icon={Settings}
            label="Settings"
            color="headerText"
            background="headerRaised"
            onPress={createRouteHandler('Settings')}
          />
        </View>
        <View style={styles.trackingRow}>
          <TrackingRow />
        </View>
        <View style={styles.shortcuts}>
          <ShortcutButton
            label="All Trips"
            icon={hasIcons ? List : null}
            onPress={createRouteHandler('AllTrips')}
          />
          <ShortcutButton
            label="Reports"
            icon={hasIcons ? FileText : null}
            onPress={createRouteHandler('Reports')}
          />
          <ShortcutButton
            label="Manual trip"
            icon={Plus}
            isPrimary
            onPress={createRouteHandler('ManualTrip')}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Covers the gap that iOS opens above the header when the list is pulled down.
  overscrollFill: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.header },
  header: {
    gap: 6,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  figureRow: { flexDirection: 'row', paddingLeft: SPACING.xs },
  trackingRow: { paddingLeft: SPACING.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
