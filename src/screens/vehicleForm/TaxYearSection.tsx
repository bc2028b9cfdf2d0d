import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { getYear, type LocalDate } from '../../domain/dates/localDate';
import { formatOdometer } from '../../domain/numbers/formatNumber';
import { getVehicleYear, type Vehicle, type VehicleYear } from '../../domain/records/vehicle';

/** Lists this year, last year if the vehicle was in service, and every year that has a record. */
export function TaxYearSection({ vehicle, today }: { vehicle: Vehicle; today: LocalDate }) {
  const navigation = useNavigation();
  const currentYear = getYear(today);
  const years = new Set([currentYear, ...vehicle.years.map(({ year }) => year)]);
  const { placedInServiceDate } = vehicle;
  if (placedInServiceDate === null || getYear(placedInServiceDate) < currentYear) {
    years.add(currentYear - 1);
  }
  return (
    <Section title="Odometer and tax questions">
      <ListCard>
        {[...years]
          .sort((left, right) => right - left)
          .map((year) => (
            <ListRow
              key={year}
              icon={Gauge}
              title={String(year)}
              subtitle={formatReadings(getVehicleYear(vehicle, year))}
              onPress={() => {
                navigation.navigate('VehicleYear', { vehicleId: vehicle.id, year });
              }}
            />
          ))}
      </ListCard>
    </Section>
  );
}

function formatReadings({ startOdometerMiles: start, endOdometerMiles: end }: VehicleYear): string {
  if (start === null)
    return end === null ? 'No readings yet' : `Ended at ${formatOdometer(end)} mi`;
  return end === null
    ? `Started at ${formatOdometer(start)} mi`
    : `${formatOdometer(start)} to ${formatOdometer(end)} mi`;
}
