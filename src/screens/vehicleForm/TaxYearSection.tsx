import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatOdometer } from '../../domain/formatNumber';
import { getYear, type LocalDate } from '../../domain/localDate';
import { getVehicleYear, type Vehicle, type VehicleYear } from '../../domain/vehicle';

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
