import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { IrsRatesLink } from '../../components/settings/IrsRatesLink';
import { groupItems } from '../../domain/arrays';
import { formatDate } from '../../domain/dates/formatDate';
import { getYear } from '../../domain/dates/localDate';
import { formatRate } from '../../domain/numbers/formatNumber';
import type { RatePeriod } from '../../domain/records/ratePeriod';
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
