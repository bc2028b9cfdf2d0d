import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { FigureRow } from '../../components/content/FigureRow';
import { Icon } from '../../components/content/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { buildChartBars, type ChartBar } from '../../domain/reports/chartBars';
import type { Report } from '../../domain/reports/report';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

const PLOT_HEIGHT = 84;
/** Larger axis labels would overlap. The expanded figures scale without a limit. */
const MAX_AXIS_FONT_SCALE = 1.15;

/** A bar chart that expands to list the figure of each bar. */
export function ReportChart({ report }: { report: Report }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const bars = buildChartBars(report);
  const title = `Totals by ${report.timeline.unit}`;
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        style={styles.chart}
        onPress={() => {
          setIsExpanded(!isExpanded);
        }}
      >
        <View style={styles.columns}>
          {bars.map((bar) => (
            <BarColumn key={bar.label} bar={bar} isBusiness={report.totals.businessTripCount > 0} />
          ))}
        </View>
        <View style={styles.titleRow}>
          <AppText variant="captionStrong" color="accent">
            {title}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" size={16} />
        </View>
      </Touchable>
      {isExpanded &&
        bars
          .filter((bar) => bar.fraction > 0)
          .map((bar) => <FigureRow key={bar.label} label={bar.label} value={bar.valueText} />)}
    </>
  );
}

function BarColumn({ bar, isBusiness }: { bar: ChartBar; isBusiness: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.plot}>
        <View
          style={[
            styles.bar,
            { height: bar.fraction * PLOT_HEIGHT },
            !isBusiness && styles.nonBusinessBar,
            bar.fraction === 0 && styles.emptyBar,
          ]}
        />
      </View>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        style={styles.axisLabel}
      >
        {bar.axisLabel}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.sm, paddingTop: SPACING.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  plot: { height: PLOT_HEIGHT, width: '74%', maxWidth: 48, justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 7, backgroundColor: colors.accent },
  nonBusinessBar: { backgroundColor: colors.personal },
  emptyBar: { backgroundColor: colors.border },
  // Wider than a column, because a dense axis labels only some of them.
  axisLabel: { width: 42 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
