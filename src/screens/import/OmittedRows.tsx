import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { ListRow, type ListRowProps } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { formatCount, formatInteger } from '../../domain/numbers/formatNumber';
import { groupRowRanges } from '../../import/groupRowRanges';
import type { SkippedRow } from '../../import/readTripRecords';
import type { ImportPreview } from '../../operations/import/previewImport';

const PAGE_RANGE_COUNT = 50;
const DUPLICATE_REASON = 'Already in your log';

export function OmittedRows({ preview }: { preview: ImportPreview }) {
  const { duplicateRowNumbers, skippedRows } = preview;
  const duplicateRows = useMemo(
    () => duplicateRowNumbers.map((rowNumber) => ({ rowNumber, reason: DUPLICATE_REASON })),
    [duplicateRowNumbers],
  );
  const hasOmittedRows = skippedRows.length + duplicateRows.length > 0;
  return (
    <Section title={hasOmittedRows ? 'Left out' : undefined}>
      <ListCard>
        {skippedRows.length > 0 && (
          <RowListButton
            icon={TriangleAlert}
            tone="warning"
            title={formatCount(skippedRows.length, 'skipped row')}
            subtitle="See which, and why"
            rows={skippedRows}
          />
        )}
        {duplicateRows.length > 0 && (
          <RowListButton
            icon={CopyCheck}
            title={formatCount(duplicateRows.length, 'duplicate')}
            subtitle={DUPLICATE_REASON}
            rows={duplicateRows}
          />
        )}
        {!hasOmittedRows && <ListRow icon={CopyCheck} title="No duplicates or skipped rows" />}
      </ListCard>
    </Section>
  );
}

function RowListButton({ rows, ...rowProps }: ListRowProps & { rows: readonly SkippedRow[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        title={rowProps.title}
        onClose={() => {
          setIsOpen(false);
        }}
      >
        <RowList rows={rows} />
      </Sheet>
    </>
  );
}

function RowList({ rows }: { rows: readonly SkippedRow[] }) {
  const ranges = useMemo(() => groupRowRanges(rows), [rows]);
  const [visibleCount, setVisibleCount] = useState(PAGE_RANGE_COUNT);
  return (
    <>
      <ListCard>
        {ranges.slice(0, visibleCount).map(({ firstRowNumber, lastRowNumber, reason }) => (
          <ListRow
            key={firstRowNumber}
            title={
              firstRowNumber === lastRowNumber
                ? `Row ${formatInteger(firstRowNumber)}`
                : `Rows ${formatInteger(firstRowNumber)}–${formatInteger(lastRowNumber)}`
            }
            subtitle={reason}
          />
        ))}
      </ListCard>
      {ranges.length > visibleCount && (
        <Button
          label="Show more"
          variant="soft"
          size="regular"
          onPress={() => {
            setVisibleCount(visibleCount + PAGE_RANGE_COUNT);
          }}
        />
      )}
    </>
  );
}
