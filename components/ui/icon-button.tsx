import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'accentText',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={isDisabled ? 'disabledText' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
