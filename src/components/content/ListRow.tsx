import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Touchable } from '../controls/Touchable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';

const AMOUNT_PROPS = { variant: 'bodyStrong', color: 'accent', isTabular: true } as const;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** Styles `value` as money. */
  isValueAmount?: boolean;
  icon?: IconComponent;
  /** Colors the icon tile. `danger` also colors the title. */
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  isValueAmount = false,
  icon,
  tone,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  children,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueProps = isValueAmount ? AMOUNT_PROPS : ({ color: 'textMuted' } as const);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {value !== undefined && isLargeText && <AppText {...valueProps}>{value}</AppText>}
        {children}
      </View>
      {value !== undefined && !isLargeText && (
        <AppText
          {...valueProps}
          align="right"
          style={[styles.value, onPress && styles.valueBeforeChevron]}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
  valueBeforeChevron: { marginRight: -SPACING.sm },
});
