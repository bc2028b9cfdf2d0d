import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Scale from 'lucide-react-native/icons/scale';
import appConfig from '../../../app.json';
import { AppText } from '../../components/content/AppText';
import { LinkRow } from '../../components/content/LinkRow';
import { ListRow } from '../../components/content/ListRow';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';

export function AboutScreen() {
  return (
    <Screen>
      <Card>
        <AppText variant="figure">Real Estate Mileage Tracker</AppText>
        <AppText color="textMuted">{`Version ${appConfig.expo.version} · Free`}</AppText>
      </Card>
      <Section title="Privacy">
        <ListCard>
          <ListRow
            icon={Lock}
            title="Stored only on this phone"
            subtitle="Your log isn’t in iCloud or Google backups. The backup file you save is the only other copy."
          />
          <ListRow
            icon={EyeOff}
            title="Nothing is collected"
            subtitle="No account, ads or analytics."
          />
          <ListRow
            icon={MapPinned}
            title="Look-ups only when you ask"
            subtitle="An address or a stop’s position goes to Apple or Google only when you look it up, or turn on Name stops automatically."
          />
        </ListCard>
      </Section>
      <Section title="Taxes">
        <ListCard>
          <ListRow
            icon={Scale}
            title="Records, not advice"
            subtitle="This app keeps records and gives no tax advice."
          />
        </ListCard>
      </Section>
      <Section title="Credits">
        <ListCard>
          <LinkRow
            title="Town names"
            subtitle="US places from GeoNames, CC BY 4.0"
            url="https://www.geonames.org"
          />
          <LinkRow title="Icons" subtitle="Lucide, ISC License" url="https://lucide.dev" />
          <LinkRow
            title="Typeface"
            subtitle="Inter, SIL Open Font License"
            url="https://rsms.me/inter"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
