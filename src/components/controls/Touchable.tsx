import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
}

/** A `Pressable` with the button role and pressed feedback. `onPress` receives no event. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
