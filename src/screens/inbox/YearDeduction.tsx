import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { DisplayFigure } from '../../components/content/Headline';
import { TextButton } from '../../components/controls/TextButton';
import { getYear } from '../../domain/dates/localDate';
import { formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import { useObservable } from '../../hooks/useObservable';
import { observeYearTotals } from '../../operations/lists/observeYearTotals';

export const YearDeduction = observer(function YearDeduction() {
  const core = useCore();
  const year = getYear(core.deviceStore.today);
  const { ratePeriods } = core.settingsStore;
  const read = useObservable(
    useMemo(() => observeYearTotals(core, year, ratePeriods), [core, year, ratePeriods]),
  );
  const totals = read.value;
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="captionStrong" color="headerTextMuted">
        {year} deduction so far
      </AppText>
      <DisplayFigure color="headerText" figure={totals ? formatDollars(totals.deduction) : '$—'} />
      {read.hasError ? (
        <View style={styles.retry}>
          <TextButton label="Reload total" color="headerAccent" onPress={read.retry} />
        </View>
      ) : (
        <AppText color="headerTextMuted">
          {totals ? `${formatMiles(totals.businessMiles)} business miles` : 'Adding up your miles…'}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 }, retry: { alignItems: 'flex-start' } });
