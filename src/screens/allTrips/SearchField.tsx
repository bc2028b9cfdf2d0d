import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const SEARCH_DEBOUNCE_MS = 200;

interface SearchFieldProps {
  /** The text that the list is filtered by. */
  searchText: string;
  onSearch: (searchText: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function SearchField({ searchText, onSearch }: SearchFieldProps) {
  const styles = useStyles();
  const [typedText, setTypedText] = useState(searchText);
  const trimmedText = typedText.trim();
  const startSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (trimmedText === searchText) return;
    const timer = setTimeout(() => {
      startSearch(trimmedText);
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [trimmedText, searchText]);

  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <AppTextInput
        role="searchbox"
        aria-label="Search by client, property, place or note"
        variant="body"
        placeholder="Client, property or place"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        numberOfLines={1}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.input}
      />
      {typedText !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textMuted"
          onPress={() => {
            setTypedText('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sunken,
  },
  input: { flex: 1, marginLeft: SPACING.sm },
}));
