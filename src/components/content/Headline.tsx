import { StyleSheet, type TextProps, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';

/** A longer figure already fills the width of a small phone. */
const MAX_SCALED_LENGTH = '$9,999.99'.length;

interface DisplayFigureProps extends Pick<TextProps, 'role' | 'aria-label'> {
  figure: string;
  color?: ColorName;
}

/** The large figure that leads a screen. It stays on one line. */
export function DisplayFigure({ figure, color = 'accent', ...textProps }: DisplayFigureProps) {
  return (
    <AppText
      variant="display"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={figure.length <= MAX_SCALED_LENGTH}
      {...textProps}
    >
      {figure}
    </AppText>
  );
}

interface HeadlineProps extends DisplayFigureProps {
  caption: string;
  detail: string;
}

/** A `DisplayFigure` between its caption and a line of detail, inside a `Card`. */
export function Headline({ caption, detail, ...figureProps }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <AppText variant="captionStrong" color="textMuted">
        {caption}
      </AppText>
      <DisplayFigure {...figureProps} />
      <AppText color="textMuted">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 } });
