import { type ReactNode, use } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_CONTENT_STYLE } from './Screen';
import {
  BottomSpacer,
  FooterHeightContext,
  ScreenFrame,
  type ScreenFrameProps,
} from './ScreenFrame';

/** Space under the focused field for its error or suggestions. */
const FOCUSED_FIELD_MARGIN = 72;

/** A `Screen` that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children }: ScreenFrameProps) {
  return (
    <ScreenFrame footer={footer}>
      <FormScrollView>{children}</FormScrollView>
    </ScreenFrame>
  );
}

function FormScrollView({ children }: { children: ReactNode }) {
  const footerHeight = use(FooterHeightContext) ?? 0;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    >
      {children}
      <BottomSpacer />
    </KeyboardAwareScrollView>
  );
}
