import { StyleSheet, View } from 'react-native';
import type { Suggestion } from '../../domain/suggestions/suggestions';
import { SPACING } from '../../theme/metrics';
import type { IconComponent } from '../content/Icon';
import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';

interface SuggestionChipsProps<Item> {
  suggestions: readonly Item[];
  /** False where the parent has side padding of its own. */
  isInset?: boolean;
  getIcon?: (suggestion: Item) => IconComponent | undefined;
  onSelect: (suggestion: Item) => void;
}

/** One scrolling line of chips under a field. */
export function SuggestionChips<Item extends Suggestion>({
  suggestions,
  isInset = true,
  getIcon,
  onSelect,
}: SuggestionChipsProps<Item>) {
  if (suggestions.length === 0) return null;
  return (
    <View style={isInset && styles.inset}>
      <ChipGroup isScrollable>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.key}
            label={suggestion.text}
            icon={getIcon?.(suggestion)}
            onPress={() => {
              onSelect(suggestion);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
