import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic, type HapticEffect } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticEffect;
}

/** The base of every control: a button that dims while pressed. */
export function Touchable({
  style,
  haptic,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (haptic) void playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
