import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '../design';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of all that can be tapped: thumb-sized, dimmed while pressed, and usable by keyboard. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactElement {
  // react-native-web lets the space bar press buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    rest.onPress();
  };
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [{ minHeight: size.touch }, style, pressed && { opacity: 0.6 }]}
    />
  );
}
