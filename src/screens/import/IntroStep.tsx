import CopyCheck from 'lucide-react-native/icons/copy-check';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { AppText } from '../../components/content/AppText';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';

export function IntroStep({ onChooseFile }: { onChooseFile: () => void }) {
  return (
    <Screen footer={<Button label="Choose a CSV file" onPress={onChooseFile} />}>
      <Card>
        <AppText role="heading" variant="title">
          Bring your miles
        </AppText>
        <AppText color="textMuted">
          Add the trips you logged elsewhere, so one report covers your whole year.
        </AppText>
      </Card>
      <Section title="Works with">
        <ListCard>
          <ListRow
            icon={Smartphone}
            title="MileIQ, Everlance, QuickBooks"
            subtitle="Save their CSV report to this phone"
          />
          <ListRow
            icon={FileSpreadsheet}
            title="Your own spreadsheet"
            subtitle="Saved as CSV UTF-8, with a date and miles for each trip"
          />
        </ListCard>
      </Section>
      <Section title="Safe to try">
        <ListCard>
          <ListRow icon={Eye} title="You see a preview first" />
          <ListRow icon={CopyCheck} title="Duplicates are left out" />
          <ListRow icon={Undo2} title="You can undo it" />
        </ListCard>
      </Section>
    </Screen>
  );
}
