import Landmark from 'lucide-react-native/icons/landmark';
import { ListCard } from './Card';
import { LinkRow } from './LinkRow';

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
