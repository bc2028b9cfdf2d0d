import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import type { TripListCriteria, TripListFilter } from '../../domain/trips/tripListCriteria';
import { SPACING } from '../../theme/metrics';
import { DateRangeButton } from './DateRangeButton';
import { SearchField } from './SearchField';

const FILTER_CHIPS: readonly { filter: TripListFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'business', label: 'Business' },
  { filter: 'personal', label: 'Personal' },
  { filter: 'unclassified', label: 'Unclassified' },
  { filter: 'unreimbursed', label: 'Unreimbursed' },
];

interface CriteriaBarProps {
  criteria: TripListCriteria;
  isLoading: boolean;
  onChange: (changes: Partial<TripListCriteria>) => void;
}

export function CriteriaBar({ criteria, isLoading, onChange }: CriteriaBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          searchText={criteria.searchText}
          isLoading={isLoading}
          onSearch={(searchText) => {
            onChange({ searchText });
          }}
        />
        <DateRangeButton
          range={criteria.range}
          onChange={(range) => {
            onChange({ range });
          }}
        />
      </View>
      <ChipGroup isScrollable>
        {FILTER_CHIPS.map(({ filter, label }) => (
          <Chip
            key={filter}
            label={label}
            isSelected={filter === criteria.filter}
            onPress={() => {
              onChange({ filter });
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
