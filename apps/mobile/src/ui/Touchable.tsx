import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless it says otherwise, and dimmed while pressed. */
export function Touchable({ style, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
