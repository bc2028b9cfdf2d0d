import {
  type DateRange,
  getMonthRange,
  getYear,
  getYearMonth,
  getYearRange,
  type LocalDate,
  shiftLocalDate,
} from './localDate';

interface DateRangePreset {
  label: string;
  range: DateRange;
}

export function getDateRangePresets(today: LocalDate): DateRangePreset[] {
  const currentMonth = getMonthRange(getYearMonth(today));
  const previousMonth = getMonthRange(getYearMonth(shiftLocalDate(currentMonth.startDate, -1)));
  return [
    { label: 'This year', range: getYearRange(getYear(today)) },
    { label: 'Last year', range: getYearRange(getYear(today) - 1) },
    { label: 'This month', range: currentMonth },
    { label: 'Last month', range: previousMonth },
  ];
}

export function isSameDateRange(first: DateRange | null, second: DateRange | null): boolean {
  return first?.startDate === second?.startDate && first?.endDate === second?.endDate;
}
