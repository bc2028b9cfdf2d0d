import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../app/AppContext';
import { HeaderButton } from '../../components/controls/HeaderButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { getYear } from '../../domain/dates/localDate';
import { getToday } from '../../operations/currentTime';

/** An earlier year is reached through a custom range in Reports. */
const YEAR_COUNT = 5;

interface YearPickerProps {
  year: number;
  onChange: (year: number) => void;
}

/** Adds a header button that shows `year` and opens a sheet of recent years. */
export function YearPicker({ year, onChange }: YearPickerProps) {
  const navigation = useNavigation();
  const currentYear = getYear(getToday(useServices().clock));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => currentYear - index);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label={String(year)}
          onPress={() => {
            setIsSheetOpen(true);
          }}
        />
      ),
    });
  }, [navigation, year]);

  return (
    <OptionSheet
      isOpen={isSheetOpen}
      title="Tax year"
      options={years.map((value) => ({ value, label: String(value) }))}
      selectedValue={year}
      onSelect={onChange}
      onClose={() => {
        setIsSheetOpen(false);
      }}
    />
  );
}
