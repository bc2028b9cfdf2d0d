import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IrsRatesLink } from '../../components/IrsRatesLink';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { groupItems } from '../../domain/arrays';
import { formatDate } from '../../domain/formatDate';
import { formatRate } from '../../domain/formatNumber';
import { getYear } from '../../domain/localDate';
import type { RatePeriod } from '../../domain/ratePeriod';
import { useCurrentRate } from '../../hooks/useCurrentRate';

export const RatesScreen = observer(function RatesScreen({ navigation }: ScreenProps<'Rates'>) {
  const { ratePeriods } = useCore().settingsStore;
  const { notice } = useCurrentRate();
  const years = [...groupItems(ratePeriods, (period) => getYear(period.effectiveFrom))].reverse();
  return (
    <Screen
      footer={
        <Button
          label="Add a rate"
          icon={Plus}
          onPress={() => {
            navigation.navigate('RateForm');
          }}
        />
      }
    >
      {notice !== null && <Banner icon={Info} message={notice} />}
      <IrsRatesLink />
      {years.map(([year, periods]) => (
        <Section key={year} title={`Tax year ${year}`}>
          <ListCard>
            {periods.map((period) => (
              <ListRow
                key={period.effectiveFrom}
                title={`${formatRate(period.centsPerMile)} a mile`}
                subtitle={formatRateStatus(period)}
                value={`From ${formatDate(period.effectiveFrom, 'MMM d')}`}
                onPress={() => {
                  navigation.navigate('RateForm', { effectiveFrom: period.effectiveFrom });
                }}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
});

function formatRateStatus(period: RatePeriod): string | undefined {
  if (!period.isConfirmed) return 'Not confirmed yet';
  return period.isUserEdited ? 'Set by you' : undefined;
}
