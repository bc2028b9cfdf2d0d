import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_ROW_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { SlideInView } from './SlideInView';
import { CurrentSnackbarContext, useSnackbar } from './SnackbarProvider';
import { TextButton } from './TextButton';

/** Renders the current snackbar `bottomOffset` above the bottom of the focused screen. */
export function SnackbarHost({ bottomOffset }: { bottomOffset: number }) {
  const styles = useStyles();
  const snackbar = use(CurrentSnackbarContext);
  const { hideSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;
  const { message, action } = snackbar;
  return (
    <SlideInView distance={SPACING.md} style={[styles.snackbar, { bottom: bottomOffset }]}>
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
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.primary,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
