import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useCore, useServices } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { ProgressScreen } from '../../components/feedback/ProgressScreen';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { Classification } from '../../domain/records/trip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { assignColumn } from '../../import/matchColumns';
import { classifyTotals } from '../../import/summarizeImport';
import { type ImportResult, importTrips } from '../../operations/import/importTrips';
import type { ImportPreview } from '../../operations/import/previewImport';
import { AddedItems } from './AddedItems';
import { ClassificationQuestion } from './ClassificationQuestion';
import { FileOptions, type FileOptionsProps } from './FileOptions';
import { OmittedRows } from './OmittedRows';
import { PreviewWarnings } from './PreviewWarnings';
import { TotalsCard } from './TotalsCard';

interface PreviewStepProps extends FileOptionsProps {
  preview: ImportPreview;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({ preview, onImported, ...fileProps }: PreviewStepProps) {
  const core = useCore();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const [answer, setAnswer] = useState<Classification | null>();
  const [fraction, setFraction] = useState(0);
  const { range, totals, needsClassification } = preview;
  const classification = answer ?? null;
  const trips = formatCount(preview.trips.length, 'trip');

  const { run: startImport, isPending } = useAsyncAction(async () => {
    setFraction(0);
    const result = await importTrips(core, preview, classification, setFraction);
    haptics.playSuccess();
    onImported(result);
  }, 'Nothing was imported');

  // Leaving would not stop the write, and would lose its result and Undo.
  usePreventRemove(isPending, () => {
    showSnackbar('Still importing your trips');
  });

  function ignoreVehicles(): void {
    const { table, options } = fileProps.source;
    fileProps.onChangeOptions({
      mapping: assignColumn(options.mapping, table.columns, 'vehicle', undefined),
    });
  }

  if (isPending) {
    return <ProgressScreen label={`Importing ${trips}…`} fraction={fraction} />;
  }
  const footer = range ? (
    <Button
      label={`Import ${trips}`}
      isDisabled={needsClassification && answer === undefined}
      onPress={startImport}
    />
  ) : (
    <Button label="Choose another file" onPress={fileProps.onChooseFile} />
  );
  return (
    <Screen footer={footer}>
      {range ? (
        <TotalsCard
          caption="Ready to import"
          totals={classifyTotals(totals, classification)}
          range={range}
        />
      ) : (
        <NoTripsCard hasDuplicates={preview.duplicateRowNumbers.length > 0} />
      )}
      {needsClassification && (
        <ClassificationQuestion
          unclassifiedTotals={totals.unclassified}
          answer={answer}
          onAnswer={setAnswer}
        />
      )}
      <PreviewWarnings preview={preview} onIgnoreVehicles={ignoreVehicles} />
      <OmittedRows preview={preview} />
      <AddedItems preview={preview} />
      <FileOptions {...fileProps} dateOrder={preview.dateOrder} />
    </Screen>
  );
}

function NoTripsCard({ hasDuplicates }: { hasDuplicates: boolean }) {
  return (
    <Card>
      <AppText role="heading" variant="figure">
        {hasDuplicates ? 'Nothing new to import' : 'No trips could be read'}
      </AppText>
      <AppText color="textMuted">
        {hasDuplicates
          ? 'The trips in this file are already in your log.'
          : 'See why the rows were skipped, or check the columns.'}
      </AppText>
    </Card>
  );
}
