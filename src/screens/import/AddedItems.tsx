import CarFront from 'lucide-react-native/icons/car-front';
import Tag from 'lucide-react-native/icons/tag';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { formatCount, formatInteger } from '../../domain/numbers/formatNumber';
import type { ImportPreview } from '../../operations/import/previewImport';

const MAX_LISTED_NAME_COUNT = 5;

function listNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0
    ? `${listedNames} and ${formatInteger(unlistedCount)} more`
    : listedNames;
}

function describeDefaults({ vehicleFallback, newPurposes }: ImportPreview): string[] {
  return [
    vehicleFallback !== null &&
      `${formatCount(vehicleFallback.tripCount, 'trip')} with no vehicle will count under ${vehicleFallback.vehicleName}.`,
    newPurposes.some((purpose) => purpose.isArchived) &&
      'Each trip keeps its purpose as you wrote it. Only the most used ones join your list.',
  ].filter((sentence) => sentence !== false);
}

/** The purposes and vehicles that the import creates. */
export function AddedItems({ preview }: { preview: ImportPreview }) {
  const { newPurposes, newVehicles } = preview;
  const hasItems = newPurposes.length + newVehicles.length > 0;
  const sentences = describeDefaults(preview);
  const footnote = sentences.length > 0 ? sentences.join(' ') : undefined;
  if (!hasItems && footnote === undefined) return null;
  return (
    <Section title={hasItems ? 'Also added' : undefined} footnote={footnote}>
      {hasItems && (
        <ListCard>
          {newVehicles.length > 0 && (
            <ListRow
              icon={CarFront}
              title={formatCount(newVehicles.length, 'new vehicle')}
              subtitle={listNames(newVehicles.map(({ name }) => name))}
            />
          )}
          {newPurposes.length > 0 && (
            <ListRow
              icon={Tag}
              title={formatCount(newPurposes.length, 'new purpose')}
              subtitle={listNames(newPurposes.map(({ label }) => label))}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
