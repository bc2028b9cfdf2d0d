import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { AppTextInput } from '../../components/fields/AppTextInput';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { useTheme } from '../../theme/useTheme';

const SEARCH_DEBOUNCE_MS = 200;
const ICON_SIZE = 18;

interface SearchFieldProps {
  /** The text that the list is filtered by. */
  searchText: string;
  isLoading: boolean;
  onSearch: (searchText: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function SearchField({ searchText, isLoading, onSearch }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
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
      {isLoading && searchText !== '' ? (
        <ActivityIndicator aria-label="Searching" color={colors.textMuted} style={styles.spinner} />
      ) : (
        <Icon icon={Search} size={ICON_SIZE} />
      )}
      <AppTextInput
        role="searchbox"
        aria-label="Search by client, property, place or note"
        variant="body"
        placeholder={isNarrowScreen || isLargeText ? 'Search trips' : 'Client, property or place'}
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
  spinner: { width: ICON_SIZE },
  input: { flex: 1, marginLeft: SPACING.sm },
}));
