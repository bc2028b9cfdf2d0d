import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_ROW_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { TextButton } from '../controls/TextButton';
import { SlideInView } from '../layout/SlideInView';
import { CurrentSnackbarContext, useSnackbar } from './SnackbarProvider';

/** Renders the current snackbar on the focused screen, above its footer and the keyboard. */
export function SnackbarHost({ footerHeight }: { footerHeight: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snackbar = use(CurrentSnackbarContext);
  const { hideSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;
  const { message, action } = snackbar;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + footerHeight + SPACING.md }]}
    >
      <SlideInView distance={SPACING.md} style={styles.snackbar}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="background"
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
      </SlideInView>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.primary,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
