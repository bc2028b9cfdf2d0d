import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../app/AppContext';
import { formatRelativeDate, formatTimeOfDay } from '../../domain/dates/formatDate';
import { shiftLocalDate, type TimeOfDay } from '../../domain/dates/localDate';
import { isOvernight, shiftEndTime, type TripSchedule } from '../../domain/trips/tripSchedule';
import { getToday } from '../../operations/currentTime';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';
import { Touchable } from '../controls/Touchable';
import { FieldError } from '../fields/FieldError';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';

const PICKER_TITLES = { date: 'Date', startTime: 'Start', endTime: 'End' };
const INITIAL_PICKER_TIME = '12:00';

/** The date and times of the enclosing form's `schedule`. */
export function ScheduleFields() {
  const { DateTimePicker, clock } = useServices();
  const { control, trigger } = useFormContext<{ schedule: TripSchedule }>();
  const { field, fieldState } = useController({ control, name: 'schedule' });
  const [pickedPart, setPickedPart] = useState<keyof TripSchedule | null>(null);
  const schedule = field.value;
  const today = getToday(clock);
  const recentDates = [today, shiftLocalDate(today, -1)];
  const isRecentDate = recentDates.includes(schedule.date);

  function openPicker(part: keyof TripSchedule): void {
    Keyboard.dismiss();
    setPickedPart(part);
  }

  function setPart(part: keyof TripSchedule, value: string): void {
    const endTime = part === 'startTime' ? shiftEndTime(schedule, value) : schedule.endTime;
    setPickedPart(null);
    field.onChange({ ...schedule, endTime, [part]: value });
    void trigger('schedule');
  }

  return (
    <Section
      title="When"
      footnote={isOvernight(schedule) && !fieldState.error ? 'Ends the next day.' : undefined}
    >
      <ChipGroup>
        {recentDates.map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            isSelected={date === schedule.date}
            onPress={() => {
              setPart('date', date);
            }}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isRecentDate ? 'Pick a date' : formatRelativeDate(schedule.date, today)}
          isSelected={!isRecentDate}
          onPress={() => {
            openPicker('date');
          }}
        />
      </ChipGroup>
      <Card style={styles.times}>
        {(['startTime', 'endTime'] as const).map((part) => (
          <TimeButton
            key={part}
            label={PICKER_TITLES[part]}
            time={schedule[part]}
            onPress={() => {
              openPicker(part);
            }}
          />
        ))}
      </Card>
      <FieldError message={fieldState.error?.message} />
      {pickedPart !== null && (
        <DateTimePicker
          {...(pickedPart === 'date' ? { mode: 'date', maximumDate: today } : { mode: 'time' })}
          title={PICKER_TITLES[pickedPart]}
          value={schedule[pickedPart] ?? schedule.startTime ?? INITIAL_PICKER_TIME}
          onConfirm={(value) => {
            setPart(pickedPart, value);
          }}
          onCancel={() => {
            setPickedPart(null);
          }}
        />
      )}
    </Section>
  );
}

interface TimeButtonProps {
  label: string;
  time: TimeOfDay | null;
  onPress: () => void;
}

function TimeButton({ label, time, onPress }: TimeButtonProps) {
  const timeText = time === null ? 'Add time' : formatTimeOfDay(time);
  return (
    <Touchable aria-label={`${label}, ${timeText}`} onPress={onPress} style={styles.timeButton}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyMedium" color={time === null ? 'accent' : 'text'}>
        {timeText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    marginTop: SPACING.xs,
    padding: 0,
  },
  timeButton: {
    flexGrow: 1,
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: SPACING.lg,
  },
});
