import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { observer } from 'mobx-react-lite';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Headline } from '../../components/content/Headline';
import { TextField } from '../../components/fields/TextField';
import { Card, ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import {
  centsPerMileField,
  createDecimalField,
  createOptionalField,
} from '../../domain/forms/formFields';
import { computeDeduction } from '../../domain/money/deduction';
import {
  formatDecimal,
  formatDollars,
  formatInteger,
  formatRate,
} from '../../domain/numbers/formatNumber';
import { useCurrentRate } from '../../hooks/useCurrentRate';

const MAX_MILES = 1_000_000;

const calculationSchema = z.object({
  miles: createOptionalField(
    createDecimalField('Enter the miles, like 12.4.', (miles) =>
      miles.lt(0) || miles.gt(MAX_MILES) ? `Enter 0 to ${formatInteger(MAX_MILES)} miles.` : null,
    ),
  ).transform((miles) => new Big(miles ?? 0)),
  centsPerMile: centsPerMileField,
});

export const RateCalculatorScreen = observer(function RateCalculatorScreen() {
  const { period, notice } = useCurrentRate();
  const { control } = useForm({
    mode: 'onChange',
    resolver: zodResolver(calculationSchema),
    defaultValues: { miles: '', centsPerMile: period.centsPerMile },
  });
  const { data: inputs } = calculationSchema.safeParse(useWatch({ control }));
  const footnotes = [notice, 'A rate you type here is used for this calculation only.'];
  return (
    <FormScreen>
      <Card accessible aria-live="polite">
        <Headline
          caption="Deduction"
          figure={formatDollars(inputs ? computeDeduction(inputs.miles, inputs.centsPerMile) : 0)}
          color={inputs ? 'accent' : 'textMuted'}
          detail={
            inputs
              ? `${formatDecimal(inputs.miles, 2)} miles at ${formatRate(inputs.centsPerMile)} a mile`
              : 'Check the numbers below'
          }
        />
      </Card>
      <Section footnote={footnotes.filter(Boolean).join(' ')}>
        <ListCard>
          <TextField
            control={control}
            name="miles"
            label="Miles"
            placeholder="0.0"
            unit="mi"
            inputMode="decimal"
            autoFocus
          />
          <TextField
            control={control}
            name="centsPerMile"
            label="Rate"
            unit="cents a mile"
            inputMode="decimal"
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
});
