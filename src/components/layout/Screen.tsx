import { ScrollView } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { BottomSpacer, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
};

/** A scrolling route under a native header. */
export function Screen({ footer, children }: ScreenFrameProps) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT_STYLE}>
        {children}
        <BottomSpacer />
      </ScrollView>
    </ScreenFrame>
  );
}
