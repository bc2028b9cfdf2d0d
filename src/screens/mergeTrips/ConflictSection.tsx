import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Section } from '../../components/layout/Section';
import type { MergeConflict } from '../../domain/trips/tripMerge';
import { FIELD_LABELS, formatFieldValue } from './mergeText';

interface ConflictSectionProps {
  conflict: MergeConflict;
  chosenValue: string | undefined;
  onChoose: (value: string) => void;
}

export const ConflictSection = observer(function ConflictSection({
  conflict: { field, values },
  chosenValue,
  onChoose,
}: ConflictSectionProps) {
  const { settingsStore } = useCore();
  return (
    <Section title={`Which ${FIELD_LABELS[field].toLowerCase()} do you want to keep?`}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            label={formatFieldValue(field, value, settingsStore)}
            isSelected={value === chosenValue}
            onPress={() => {
              onChoose(value);
            }}
          />
        ))}
      </ChipGroup>
    </Section>
  );
});
