import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useServices } from '../../app/AppContext';
import type { RestorePreview } from '../../backup/previewRestore';
import { FigureRow } from '../../components/content/FigureRow';
import { Headline } from '../../components/content/Headline';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { Banner } from '../../components/feedback/Banner';
import { Card, Separator } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { formatDate, formatDateRange, formatTime } from '../../domain/dates/formatDate';
import { getLocalDate } from '../../domain/dates/localDate';
import { formatCount, formatInteger } from '../../domain/numbers/formatNumber';

interface PreviewStepProps {
  preview: RestorePreview;
  onConfirm: (preview: RestorePreview) => void;
  onChooseFile: () => void;
}

function formatChange(count: number): string {
  if (count === 0) return '0';
  return (count > 0 ? '+' : '−') + formatInteger(Math.abs(count));
}

export function PreviewStep({ preview, onConfirm, onChooseFile }: PreviewStepProps) {
  const { backup, retainedTripCount, replacedTripCount, removedTripCount, copiedTripCount } =
    preview;
  const { createdAt } = backup.manifest;
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes(Date.parse(createdAt));
  return (
    <Screen
      footer={
        <Button
          label="Restore this backup"
          onPress={() => {
            onConfirm(preview);
          }}
        />
      }
    >
      <Card>
        <Headline
          role="heading"
          caption="In this backup"
          figure={formatCount(backup.trips.length, 'trip')}
          detail={`Made ${formatDate(getLocalDate(createdAt, utcOffsetMinutes))} at ${formatTime(createdAt, utcOffsetMinutes)}`}
        />
      </Card>
      {preview.removedRange && (
        <Banner
          icon={TriangleAlert}
          title={`${formatCount(removedTripCount, 'trip')} will be removed`}
          message={`The backup is missing miles from ${formatDateRange(preview.removedRange)}. To keep them, export a CSV of all trips from Reports first, then import it after the restore.`}
        />
      )}
      <Section
        title="Your trips"
        footnote="Trips newer than the backup stay. Your places, vehicles and settings are replaced. You can undo this until the app restarts."
      >
        <Card>
          <FigureRow
            label="On this phone now"
            value={formatInteger(replacedTripCount + retainedTripCount)}
          />
          <FigureRow label="Replaced" value={formatChange(-replacedTripCount)} />
          <FigureRow label="From the backup" value={formatChange(copiedTripCount)} />
          <Separator />
          <FigureRow
            isTotal
            label="In your log afterward"
            value={formatInteger(retainedTripCount + copiedTripCount)}
          />
        </Card>
      </Section>
      <TextButton label="Choose another file" onPress={onChooseFile} />
    </Screen>
  );
}
