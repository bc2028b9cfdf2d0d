import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';
import { SlideInView } from '../layout/SlideInView';

const SLIDE_DISTANCE = 160;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  /** Runs once the sheet is gone. iOS cannot present another modal before then. */
  onClosed?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. `children` mount each time that it opens. */
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, onClosed, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // `Modal` has `onDismiss` only on iOS, but unmounts its children after dismissal everywhere.
  useEffect(
    () => () => {
      notifyClosed();
    },
    [],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <SlideInView distance={SLIDE_DISTANCE} onAccessibilityEscape={onClose} style={styles.panel}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </SlideInView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
