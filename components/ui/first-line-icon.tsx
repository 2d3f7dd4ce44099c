import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import { useTextStyle } from './app-text';
import { Icon } from './icon';

/** An icon centred on the first line of the `textVariant` text beside it. */
export function FirstLineIcon({
  textVariant,
  ...iconProps
}: ComponentProps<typeof Icon> & { textVariant: TextVariant }): ReactNode {
  const { lineHeight } = useTextStyle({ variant: textVariant });
  return (
    <View style={[styles.line, { minHeight: lineHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
