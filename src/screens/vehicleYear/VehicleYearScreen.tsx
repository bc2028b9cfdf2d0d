import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { YesNoQuestion } from '../../components/fields/YesNoQuestion';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { saveVehicleYear } from '../../operations/settings/editVehicles';
import { getInitialValues, vehicleYearFormSchema } from './vehicleYearForm';

const QUESTIONS = [
  { name: 'isAvailableOffDuty', text: '45 · Was it available for personal use off duty?' },
  {
    name: 'hasOtherVehicle',
    text: '46 · Do you or your spouse have another vehicle for personal use?',
  },
  { name: 'hasEvidence', text: '47a · Do you have evidence for your deduction, such as this log?' },
  { name: 'isEvidenceWritten', text: '47b · Is the evidence written?' },
] as const;

export function VehicleYearScreen({ navigation, route }: ScreenProps<'VehicleYear'>) {
  const core = useCore();
  const { vehicleId, year } = route.params;
  const vehicle = core.settingsStore.vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) throw new Error(`vehicleId ${vehicleId} does not exist`);
  const form = useForm({
    resolver: zodResolver(vehicleYearFormSchema),
    defaultValues: getInitialValues(vehicle, year),
  });
  const { control } = form;
  const { submitForm, isSaving } = useFormSubmit(form, (values) =>
    saveVehicleYear(core, vehicle, values),
  );
  const title = `${year} · ${vehicle.name}`;
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <FormScreen footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}>
      <Section
        title="Odometer"
        footnote="Bought or sold it this year? Use that day’s reading. Service receipts often show the odometer."
      >
        <ListCard>
          <TextField
            control={control}
            name="startOdometerMiles"
            label="Jan 1"
            placeholder="Start of year"
            unit="mi"
            inputMode="decimal"
            returnKeyType="next"
          />
          <TextField
            control={control}
            name="endOdometerMiles"
            label="Dec 31"
            placeholder="End of year"
            unit="mi"
            inputMode="decimal"
          />
        </ListCard>
      </Section>
      <Section title="Schedule C, Part IV">
        {QUESTIONS.map(({ name, text }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <YesNoQuestion question={text} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
