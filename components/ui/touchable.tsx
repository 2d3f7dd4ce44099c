import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A `Pressable` that dims while pressed. Its default role is button. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: OPACITY.pressed } });
