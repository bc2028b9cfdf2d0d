import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { AppSwitch } from '../../components/controls/AppSwitch';
import { FieldError } from '../../components/fields/FieldError';
import { formatWeekday } from '../../domain/dates/workweek';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { TimeButton } from './TimeButton';
import type { WorkHoursFormValues } from './workHoursForm';

interface WorkdayFieldProps {
  control: Control<WorkHoursFormValues>;
  weekday: number;
}

export function WorkdayField({ control, weekday }: WorkdayFieldProps) {
  const {
    field: { value: day, onChange },
    fieldState: { error },
  } = useController({ control, name: `workHours.${weekday}` });
  const dayName = formatWeekday(weekday);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, error && styles.containerWithError]}>
      <View style={styles.row}>
        <View style={isLargeText ? styles.stackedContent : styles.content}>
          <AppText aria-hidden variant="bodyStrong" style={styles.dayName}>
            {dayName.slice(0, 3)}
          </AppText>
          {day.enabled ? (
            <>
              <TimeButton
                label={`${dayName} start`}
                value={day.start}
                onChange={(start) => {
                  onChange({ ...day, start });
                }}
              />
              <TimeButton
                label={`${dayName} end`}
                value={day.end}
                onChange={(end) => {
                  onChange({ ...day, end });
                }}
              />
            </>
          ) : (
            <AppText color="textMuted">Day off</AppText>
          )}
        </View>
        <AppSwitch
          label={dayName}
          value={day.enabled}
          onChange={(enabled) => {
            onChange({ ...day, enabled });
          }}
        />
      </View>
      {day.enabled && day.end < day.start && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {`Runs past midnight into ${formatWeekday((weekday + 1) % 7)}`}
        </AppText>
      )}
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  containerWithError: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', paddingVertical: SPACING.sm },
  dayName: { minWidth: '18%' },
  note: { paddingBottom: SPACING.sm },
});
