import Info from 'lucide-react-native/icons/info';
import { useController } from 'react-hook-form';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Banner } from '../../components/feedback/Banner';
import { Section } from '../../components/layout/Section';
import { PurposePicker } from '../../components/tripForm/PurposePicker';
import type { LocationForm } from './locationForm';

const ROLE_OPTIONS = [
  { value: 'home', label: 'Home' },
  { value: 'office', label: 'Office' },
  { value: null, label: 'Other' },
] as const;

const STATUS_OPTIONS = [
  { value: null, label: 'Ask me' },
  { value: 'personal', label: 'Personal' },
  { value: 'business', label: 'Business' },
] as const;

/** The fields that auto-classification reads. */
export function RuleFields({ form: { control } }: { form: LocationForm }) {
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { value: status, onChange: setStatus } = useController({
    control,
    name: 'defaultStatus',
  }).field;
  const { value: purposeId, onChange: setPurposeId } = useController({
    control,
    name: 'defaultPurposeId',
  }).field;
  return (
    <>
      <Section
        title="Kind of place"
        footnote="Marking Home and Office lets the app spot your commute."
      >
        <SegmentedControl
          label="Kind of place"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
      </Section>
      <Section title="Trips from or to here">
        <SegmentedControl
          label="Trips from or to here"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </Section>
      {status === 'personal' && (
        <Banner
          icon={Info}
          message="Every trip from or to this place becomes personal, drives to showings included."
        />
      )}
      {status === 'business' && (
        <Section title="Purpose">
          <PurposePicker value={purposeId} onChange={setPurposeId} />
        </Section>
      )}
    </>
  );
}
