import { useController, useFormContext, useFormState } from 'react-hook-form';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import { SwitchRow } from '../content/SwitchRow';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { BusinessFields, type BusinessFieldsProps } from './BusinessFields';
import { ClassificationControl } from './ClassificationControl';
import { NotesField } from './NotesField';
import { VehicleField } from './VehicleField';

const BUSINESS_TEXT_FIELDS = [
  'clientName',
  'propertyAddress',
  'parkingAmount',
  'tollsAmount',
  'reimbursedAmount',
] as const;

interface TripDetailsFieldsProps extends BusinessFieldsProps {
  /** Shown under the classification control. */
  classificationNote?: string;
}

/** The classification and details of the enclosing form. Hidden fields keep their values. */
export function TripDetailsFields({
  classificationNote,
  ...businessProps
}: TripDetailsFieldsProps) {
  const { control } = useFormContext<TripDetailsValues>();
  const { field: status } = useController({ control, name: 'status' });
  const { errors } = useFormState({ control, name: BUSINESS_TEXT_FIELDS });
  // An error in a hidden field would block Save with no explanation.
  const showsBusinessFields =
    status.value === 'business' || BUSINESS_TEXT_FIELDS.some((name) => errors[name]);
  return (
    <>
      <Section footnote={classificationNote}>
        <ClassificationControl
          value={status.value === 'unclassified' ? null : status.value}
          onChange={(classification) => {
            status.onChange(classification);
            // Marks the classification as the user's choice, which no default replaces.
            status.onBlur();
          }}
        />
      </Section>
      {showsBusinessFields ? (
        <BusinessFields {...businessProps} />
      ) : (
        <ListCard>
          {status.value === 'personal' && <CommuteField />}
          <NotesField />
        </ListCard>
      )}
      <VehicleField />
    </>
  );
}

function CommuteField() {
  const { field } = useController<TripDetailsValues, 'isCommute'>({ name: 'isCommute' });
  return (
    <SwitchRow
      title="Commute"
      subtitle="Between home and your office"
      value={field.value}
      onChange={field.onChange}
    />
  );
}
