import Landmark from 'lucide-react-native/icons/landmark';
import { LinkRow } from '../content/LinkRow';
import { ListCard } from '../layout/Card';

export function IrsRatesLink() {
  return (
    <ListCard>
      <LinkRow
        icon={Landmark}
        title="Standard mileage rates"
        subtitle="See the official rates on irs.gov"
        url="https://www.irs.gov/tax-professionals/standard-mileage-rates"
      />
    </ListCard>
  );
}
