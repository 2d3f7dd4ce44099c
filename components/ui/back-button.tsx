import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface BackButtonProps {
  /** The name of the previous screen. The default is "Back". */
  label?: string;
  color?: ColorName;
  onPress: () => void;
}

export function BackButton({ label, color = 'accentText', onPress }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={label ? t('common.backTo', { screen: label }) : t('common.back')}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="chevron-back" size="lg" color={color} />
      <AppText color={color} isCompact>
        {label ?? t('common.back')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
