import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Only shows the state: the row that contains it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.switchTrack, true: colors.accent }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.switchTrack}
      />
    </View>
  );
}
