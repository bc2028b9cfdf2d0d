import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { SnackbarHost } from '../feedback/SnackbarHost';

/** The footer's height without the bottom safe area, or null if there is no footer. */
export const FooterHeightContext = createContext<number | null>(null);

export interface ScreenFrameProps {
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every route: background, side safe areas, footer and snackbar. It does not scroll. */
export function ScreenFrame({ footer, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const footerHeight = hasFooter ? measuredHeight : null;
  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <FooterHeightContext value={footerHeight}>
        <View style={styles.content}>{children}</View>
      </FooterHeightContext>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => {
              setMeasuredHeight(event.nativeEvent.layout.height);
            }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      <SnackbarHost footerHeight={footerHeight ?? 0} />
    </View>
  );
}

/** The last element of scrolling content in a `ScreenFrame`. It clears the home indicator. */
export function BottomSpacer() {
  const insets = useSafeAreaInsets();
  const hasFooter = use(FooterHeightContext) !== null;
  return <View style={{ height: SPACING.md + (hasFooter ? 0 : insets.bottom) }} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
