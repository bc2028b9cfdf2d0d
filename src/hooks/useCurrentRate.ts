import { useCore } from '../app/AppContext';
import { getYear } from '../domain/dates/localDate';
import { formatRateNotice } from '../domain/money/rateNotice';
import { findRate, type RatePeriod } from '../domain/records/ratePeriod';

/** Returns today's rate period, with a notice if it is unconfirmed. Call it inside an `observer`. */
export function useCurrentRate(): { period: RatePeriod; notice: string | null } {
  const { settingsStore, deviceStore } = useCore();
  const { period, isConfirmed } = findRate(settingsStore.ratePeriods, deviceStore.today);
  const rate = { year: getYear(deviceStore.today), centsPerMile: period.centsPerMile };
  return { period, notice: isConfirmed ? null : formatRateNotice([rate]) };
}
