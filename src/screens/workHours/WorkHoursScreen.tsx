import { zodResolver } from '@hookform/resolvers/zod';
import Copy from 'lucide-react-native/icons/copy';
import { useForm, useWatch } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { AutoClassifyBanner } from '../../components/settings/AutoClassifyBanner';
import { getItemAt } from '../../domain/arrays';
import {
  formatWeekday,
  getWorkdays,
  hasUniformHours,
  WEEKDAYS_FROM_MONDAY,
} from '../../domain/dates/workweek';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { updateSettings } from '../../operations/settings/updateSettings';
import { WorkdayField } from './WorkdayField';
import { workHoursFormSchema } from './workHoursForm';

export function WorkHoursScreen() {
  const core = useCore();
  const form = useForm({
    resolver: zodResolver(workHoursFormSchema),
    defaultValues: { workHours: core.settingsStore.settings.workHours },
  });
  const { submitForm, isSaving } = useFormSubmit(form, (values) => updateSettings(core, values));
  const workdays = getWorkdays(useWatch({ control: form.control, name: 'workHours' }));

  function copyFirstWorkdayHours(): void {
    const { start, end } = getItemAt(workdays, 0);
    for (const day of workdays) {
      form.setValue(`workHours.${day.weekday}`, { ...day, start, end }, { shouldDirty: true });
    }
  }

  return (
    <FormScreen footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}>
      <AutoClassifyBanner message="Trips in these hours will still wait in your Inbox." />
      <Section footnote="A new trip that starts in these hours is marked business. You can always change it.">
        <ListCard>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <WorkdayField key={weekday} control={form.control} weekday={weekday} />
          ))}
        </ListCard>
      </Section>
      {!hasUniformHours(workdays) && (
        <Button
          label={`Use ${formatWeekday(getItemAt(workdays, 0).weekday)}’s hours for all`}
          icon={Copy}
          variant="soft"
          size="regular"
          onPress={copyFirstWorkdayHours}
        />
      )}
    </FormScreen>
  );
}
