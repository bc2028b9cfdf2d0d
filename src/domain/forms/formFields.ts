// Schemas that convert typed text to stored values. Their messages are shown under the field.
import Big from 'big.js';
import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH, MAX_TRIP_MILES } from '../limits';
import { formatInteger } from '../numbers/formatNumber';
import { parseDecimal } from '../numbers/parseDecimal';
import { MAX_CENTS_PER_MILE, MIN_CENTS_PER_MILE } from '../records/ratePeriod';
import { getTextKey } from '../textKey';

/** Converts text to a decimal string. `getRangeError` returns null for a value in range. */
export function createDecimalField(
  formatError: string,
  getRangeError: (value: Big) => string | null,
) {
  const valueSchema = z.instanceof(Big, { error: formatError }).superRefine((value, context) => {
    const message = getRangeError(value) ?? getPrecisionError(value);
    if (message !== null) context.addIssue({ code: 'custom', message });
  });
  return z
    .string()
    .transform(parseDecimal)
    .pipe(valueSchema)
    .transform((value) => value.toFixed());
}

function getPrecisionError(value: Big): string | null {
  return value.round(2).eq(value) ? null : 'Use at most two decimal places.';
}

/** Trims text and requires 1 to `maxLength` characters. */
export function createTextField(maxLength: number, emptyError = 'Fill this in.') {
  return z
    .string()
    .trim()
    .min(1, emptyError)
    .max(maxLength, `Use at most ${formatInteger(maxLength)} characters.`);
}

/** Requires a name that differs from each of `existingNames` in more than letter case or spacing. */
export function createUniqueNameField(existingNames: readonly string[], duplicateError: string) {
  const existingKeys = existingNames.map(getTextKey);
  return createTextField(MAX_LABEL_LENGTH, 'Enter a name.').refine(
    (name) => !existingKeys.includes(getTextKey(name)),
    duplicateError,
  );
}

/** Converts blank text to null, and passes any other text to `field`. */
export function createOptionalField(field: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export const tripMilesField = createDecimalField('Enter the miles, like 12.4.', (miles) => {
  if (miles.lte(0)) return 'Miles must be more than 0.';
  if (miles.gt(MAX_TRIP_MILES)) {
    return `A trip can be at most ${formatInteger(MAX_TRIP_MILES)} miles.`;
  }
  return null;
});

export const amountField = createDecimalField('Enter an amount, like 6.00.', (amount) =>
  amount.lt(0) ? 'The amount can’t be less than $0.' : null,
);

export const centsPerMileField = createDecimalField(
  'Enter the rate in cents, like 72.5.',
  (rate) =>
    rate.lt(MIN_CENTS_PER_MILE) || rate.gt(MAX_CENTS_PER_MILE)
      ? `Enter ${MIN_CENTS_PER_MILE} to ${MAX_CENTS_PER_MILE} cents, like 72.5.`
      : null,
);

export const optionalLabelField = createOptionalField(createTextField(MAX_LABEL_LENGTH));

export const notesField = createOptionalField(createTextField(MAX_NOTES_LENGTH));
