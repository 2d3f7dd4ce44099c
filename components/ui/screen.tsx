import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/colors';
import { MAX_WIDTH } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface ScreenProps {
  backgroundColor?: ColorName;
  /** Content is centred at this width in a wider window. Null sets no limit. */
  maxWidth?: keyof typeof MAX_WIDTH | null;
  children: ReactNode;
}

/** The background and safe-area padding of a screen. It does not scroll. */
export function Screen({
  backgroundColor = 'background',
  maxWidth = 'page',
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors[backgroundColor],
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View style={[styles.content, maxWidth && { maxWidth: MAX_WIDTH[maxWidth] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, width: '100%', alignSelf: 'center' } });
