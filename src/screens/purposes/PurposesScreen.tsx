import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { BUILT_IN_PURPOSES, type Purpose } from '../../domain/records/purpose';
import { PurposeSheet } from './PurposeSheet';

export const PurposesScreen = observer(function PurposesScreen() {
  const { purposes } = useCore().settingsStore;
  const customPurposes = purposes.filter((purpose) => !purpose.builtIn && !purpose.isArchived);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedPurpose, setEditedPurpose] = useState<Purpose | null>(null);

  function openSheet(purpose: Purpose | null): void {
    setEditedPurpose(purpose);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      footer={
        <Button
          label="Add a purpose"
          icon={Plus}
          onPress={() => {
            openSheet(null);
          }}
        />
      }
    >
      <Section title="Your purposes">
        <ListCard>
          {customPurposes.length === 0 && (
            <ListRow
              icon={Tag}
              title="None yet"
              subtitle="Add ones you use often, like Appraisal or Closing"
            />
          )}
          {customPurposes.map((purpose) => (
            <ListRow
              key={purpose.id}
              title={purpose.label}
              onPress={() => {
                openSheet(purpose);
              }}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Built in" footnote="Built-in purposes can’t be changed or deleted.">
        <ListCard>
          {BUILT_IN_PURPOSES.map((purpose) => (
            <ListRow key={purpose.id} title={purpose.label} />
          ))}
        </ListCard>
      </Section>
      <PurposeSheet
        isOpen={isSheetOpen}
        purpose={editedPurpose}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </Screen>
  );
});
