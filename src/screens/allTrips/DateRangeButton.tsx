import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import type { DateRange } from '../../domain/dates/localDate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { formatRangeLabel } from './formatRangeLabel';

interface DateRangeButtonProps {
  /** Null for all dates. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeButton({ range, onChange }: DateRangeButtonProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = range ? formatRangeLabel(range) : 'All dates';
  return (
    <>
      <Touchable
        aria-label={`Date range, ${label}`}
        onPress={() => {
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Icon icon={Calendar} color="accent" size={16} />
        <AppText variant="bodyStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <DateRangeSheet
        isOpen={isOpen}
        value={range}
        onChange={onChange}
        onClear={() => {
          onChange(null);
        }}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
}));
