import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useServices } from '../../app/AppContext';
import type { RestorePreview } from '../../backup/previewRestore';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Separator } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatDate, formatTime } from '../../domain/formatDate';
import { formatCount, formatInteger } from '../../domain/formatNumber';
import { getLocalDate } from '../../domain/localDate';

interface PreviewStepProps {
  preview: RestorePreview;
  onConfirm: (preview: RestorePreview) => void;
  onChooseFile: () => void;
}

export function PreviewStep({ preview, onConfirm, onChooseFile }: PreviewStepProps) {
  const { backup, retainedTripCount, replacedTripCount, removedTripCount } = preview;
  const { createdAt } = backup.manifest;
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes(Date.parse(createdAt));
  return (
    <Screen
      footer={
        <>
          <Button
            label="Restore this backup"
            onPress={() => {
              onConfirm(preview);
            }}
          />
          <Button label="Choose another file" variant="neutral" onPress={onChooseFile} />
        </>
      }
    >
      <Card>
        <AppText variant="captionStrong" color="textMuted">
          In this backup
        </AppText>
        <AppText role="heading" variant="display" color="accent">
          {formatCount(backup.trips.length, 'trip')}
        </AppText>
        <AppText color="textMuted">
          {`Made ${formatDate(getLocalDate(createdAt, utcOffsetMinutes))} at ${formatTime(createdAt, utcOffsetMinutes)}`}
        </AppText>
      </Card>
      {removedTripCount > 0 && (
        <Banner
          icon={TriangleAlert}
          title={`${formatCount(removedTripCount, 'trip')} will be removed`}
          message="This phone has earlier trips that the backup doesn’t. To keep them, choose a newer backup."
        />
      )}
      <Section
        title="Trips on this phone"
        footnote="Your places, vehicles, purposes, rates and settings come from the backup too. You can undo the restore until the app restarts."
      >
        <Card>
          <FigureRow label="Replaced by the backup" value={formatInteger(replacedTripCount)} />
          <FigureRow label="Newer, so they stay" value={formatInteger(retainedTripCount)} />
          <Separator />
          <FigureRow
            isTotal
            label="In your log afterward"
            value={formatInteger(preview.resultingTripCount)}
          />
        </Card>
      </Section>
    </Screen>
  );
}
