import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, SIZE, SPACING } from '@/constants/layout';
import { COLUMN_WIDTH } from '@/constants/task-row';
import { createStyleHook } from '@/hooks/use-theme';

interface LineButtonProps {
  icon: IconName;
  label: string;
  isProminent?: boolean;
  onPress: () => void;
}

/** An action that takes one ruled line of the page. */
export function LineButton({
  icon,
  label,
  isProminent = false,
  onPress,
}: LineButtonProps): ReactNode {
  const styles = useStyles();
  const color = isProminent ? 'accentText' : 'secondaryText';
  return (
    <Touchable
      aria-label={label}
      style={[styles.line, isProminent && styles.shortLine]}
      onPress={onPress}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={color} />
      </View>
      <AppText variant={isProminent ? 'control' : 'body'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.row,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
  shortLine: { minHeight: SIZE.touchTarget },
  icon: { width: COLUMN_WIDTH.done, alignItems: 'center' },
  label: { flex: 1 },
}));
