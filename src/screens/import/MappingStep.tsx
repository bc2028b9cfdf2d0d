import { useState } from 'react';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { TextButton } from '../../components/controls/TextButton';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { IMPORT_FIELDS, type ImportField } from '../../import/columnNames';
import { FIELD_LABELS } from '../../import/fieldLabels';
import {
  assignColumn,
  type ColumnMapping,
  describeMissingColumns,
} from '../../import/matchColumns';
import { ColumnPickerRow } from './ColumnPickerRow';
import type { ImportSource } from './useImportFlow';

const REQUIRED_FIELDS: ImportField[] = ['date', 'distance'];
const ODOMETER_FIELDS: ImportField[] = ['startOdometer', 'endOdometer'];
const DETAIL_FIELDS: ImportField[] = [
  'category',
  'purpose',
  'start',
  'end',
  'startTime',
  'endTime',
  'client',
  'property',
  'notes',
  'vehicle',
  'parking',
  'tolls',
  'reimbursedAmount',
  'reimbursedDate',
];
const LISTED_FIELDS = [...REQUIRED_FIELDS, ...ODOMETER_FIELDS, ...DETAIL_FIELDS];

const UNIT_OPTIONS = [
  { value: 'miles', label: 'Miles' },
  { value: 'kilometers', label: 'Kilometers' },
] as const;

interface MappingStepProps {
  source: ImportSource;
  onSubmit: (mapping: ColumnMapping) => void;
  onChooseFile: () => void;
}

export function MappingStep({ source, onSubmit, onChooseFile }: MappingStepProps) {
  const { columns } = source.table;
  const initialMapping = source.options.mapping;
  const [mapping, setMapping] = useState(initialMapping);
  const missingColumns = describeMissingColumns(mapping.columnIndexes);
  const instruction =
    missingColumns !== null
      ? `Show us where to find ${missingColumns}.`
      : 'A date and miles are enough. The rest is optional.';
  useAnnouncement(instruction);
  // A rare field is listed only if a column matched it, so that the match can be corrected.
  const matchedRareFields = IMPORT_FIELDS.filter(
    (field) => !LISTED_FIELDS.includes(field) && field in initialMapping.columnIndexes,
  );
  useDiscardGuard(mapping !== initialMapping);

  const renderField = (field: ImportField) => (
    <ColumnPickerRow
      key={field}
      label={FIELD_LABELS[field]}
      columns={columns}
      columnIndex={mapping.columnIndexes[field]}
      onChange={(columnIndex) => {
        setMapping(assignColumn(mapping, columns, field, columnIndex));
      }}
    />
  );
  return (
    <Screen
      footer={
        <Button
          label="Preview trips"
          isDisabled={missingColumns !== null}
          onPress={() => {
            onSubmit(mapping);
          }}
        />
      }
    >
      <Card>
        <AppText role="heading" variant="figure">
          Match your columns
        </AppText>
        <AppText color={missingColumns !== null ? 'warning' : 'textMuted'}>{instruction}</AppText>
      </Card>
      <Section title="Required">
        <ListCard>{REQUIRED_FIELDS.map(renderField)}</ListCard>
        <SegmentedControl
          label="Distance unit in the file"
          options={UNIT_OPTIONS}
          value={mapping.distanceUnit}
          onChange={(distanceUnit) => {
            setMapping({ ...mapping, distanceUnit });
          }}
        />
      </Section>
      <Section title="Instead of miles">
        <ListCard>{ODOMETER_FIELDS.map(renderField)}</ListCard>
      </Section>
      <Section title="Optional">
        <ListCard>{[...DETAIL_FIELDS, ...matchedRareFields].map(renderField)}</ListCard>
      </Section>
      <TextButton label="Choose another file" onPress={onChooseFile} />
    </Screen>
  );
}
