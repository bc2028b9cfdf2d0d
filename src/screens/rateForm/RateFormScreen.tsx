import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FigureField } from '../../components/fields/FigureField';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { IrsRatesLink } from '../../components/settings/IrsRatesLink';
import { formatDate } from '../../domain/dates/formatDate';
import { getYear, getYearRange, type LocalDate } from '../../domain/dates/localDate';
import { centsPerMileField } from '../../domain/forms/formFields';
import type { RatePeriod } from '../../domain/records/ratePeriod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { saveRate } from '../../operations/settings/editRates';
import { ResetRateButton } from './ResetRateButton';

function createRateSchema(otherPeriods: readonly RatePeriod[]) {
  return z.object({
    centsPerMile: centsPerMileField,
    effectiveFrom: z
      .string()
      .refine(
        (date) => otherPeriods.every((period) => period.effectiveFrom !== date),
        'A rate already starts on this date. Edit that one instead.',
      ),
  });
}

/** Returns January 1 of the year after the last one that has a rate. */
function getNextRateDate(periods: readonly RatePeriod[]): LocalDate {
  const lastYear = Math.max(...periods.map((period) => getYear(period.effectiveFrom)));
  return getYearRange(lastYear + 1).startDate;
}

export function RateFormScreen({ route }: ScreenProps<'RateForm'>) {
  const core = useCore();
  const [periods] = useState(core.settingsStore.ratePeriods);
  const period = periods.find(({ effectiveFrom }) => effectiveFrom === route.params?.effectiveFrom);
  const form = useForm({
    resolver: zodResolver(createRateSchema(periods.filter((other) => other !== period))),
    defaultValues: {
      centsPerMile: period?.centsPerMile ?? '',
      effectiveFrom: route.params?.effectiveFrom ?? getNextRateDate(periods),
    },
  });
  const { submitForm, isSaving, closeForm } = useFormSubmit(form, (values) =>
    saveRate(core, values.effectiveFrom, values.centsPerMile),
  );
  const isUnconfirmed = period?.isConfirmed === false;

  return (
    <FormScreen
      footer={
        <Button
          label={isUnconfirmed ? 'Confirm rate' : 'Save'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {isUnconfirmed && (
        <Banner
          icon={Info}
          message="This isn’t a published IRS figure. Check the official rate, then confirm or change it."
        />
      )}
      <FigureField
        control={form.control}
        name="centsPerMile"
        label="Cents a mile"
        unit="cents a mile"
        autoFocus={!period}
      />
      <Section footnote="Trips from this date until the next rate use it, including the ones already in your log.">
        <ListCard>
          {period ? (
            <ListRow title="Starts" value={formatDate(period.effectiveFrom)} />
          ) : (
            <DateTimeField control={form.control} name="effectiveFrom" label="Starts" mode="date" />
          )}
        </ListCard>
      </Section>
      <IrsRatesLink />
      {period?.isUserEdited && (
        <ResetRateButton effectiveFrom={period.effectiveFrom} onReset={closeForm} />
      )}
    </FormScreen>
  );
}
