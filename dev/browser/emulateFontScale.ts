import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

type WebTextProps = TextProps & { 'aria-level'?: string };

/** The object that `React.forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: WebTextProps, ref: unknown) => ReactNode;
}

function scaleText(props: WebTextProps, fontScale: number): WebTextProps {
  const isNativeHeaderTitle = props['aria-level'] === '1';
  if (props.allowFontScaling === false || isNativeHeaderTitle) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]) as TextStyle;
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Patches react-native-web, which has no system text size, to scale text as a phone does. */
export function emulateFontScale(fontScale: number): void {
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}
