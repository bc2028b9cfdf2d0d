import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Section } from '../../components/layout/Section';
import { formatDate } from '../../domain/dates/formatDate';
import { convertToInstant } from '../../domain/dates/localDate';
import { getLinkedStop, type ManualTripValues } from '../../domain/forms/manualTripForm';
import { type PropertyMemory, suggestPurposeId } from '../../domain/suggestions/propertyMemory';
import { resolveTimeSpan } from '../../domain/trips/tripSchedule';
import { useAsyncRead } from '../../hooks/useAsyncRead';
import { loadPropertyMemory } from '../../operations/trips/loadPropertyMemory';

/** Offers the details of the last visit to the destination. They fill only the empty fields. */
export function LastVisitSuggestion() {
  const core = useCore();
  const { control, getValues, setValue } = useFormContext<ManualTripValues>();
  const end = useWatch({ control, name: 'end', compute: getLinkedStop });
  const [schedule, status] = useWatch({ control, name: ['schedule', 'status'] });
  const startedAt = convertToInstant(resolveTimeSpan(schedule, core.services.clock).startTimestamp);
  const { value: memory } = useAsyncRead(
    useCallback(
      async () => end && (await loadPropertyMemory(core, end, startedAt)),
      [core, end, startedAt],
    ),
  );
  if (!memory || status !== 'business') return null;

  function applyMemory(visit: PropertyMemory): void {
    const options = { shouldDirty: true };
    for (const field of ['clientName', 'propertyAddress'] as const) {
      if (getValues(field) === '') setValue(field, visit[field] ?? '', options);
    }
    const { purposeId, clientName } = getValues();
    setValue('purposeId', purposeId ?? suggestPurposeId(visit, clientName), options);
  }

  return (
    <Section title={`Last visit, ${formatDate(memory.lastVisitDate)}`}>
      <ChipGroup>
        <Chip
          icon={RotateCcwClock}
          label={[memory.clientName, memory.propertyAddress].filter(Boolean).join(' · ')}
          onPress={() => {
            applyMemory(memory);
          }}
        />
      </ChipGroup>
    </Section>
  );
}
