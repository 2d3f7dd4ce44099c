import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

interface ForecastRowProps {
  /** The stored task from which the occurrence is forecast. */
  task: Task;
  onOpen: (task: Task) => void;
}

export function ForecastRow({ task, onOpen }: ForecastRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable testID="forecast-row" onPress={() => onOpen(task)} style={styles.row}>
      <View style={styles.icon}>
        <Icon name="repeat" />
      </View>
      <View style={styles.text}>
        <AppText color="secondaryText" numberOfLines={2}>
          {task.description}
        </AppText>
        <AppText variant="metadata" color="secondaryText">
          {t('calendar.forecastHint')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.row,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
  icon: { width: SIZE.touchTarget, alignItems: 'center' },
  text: { flex: 1 },
}));
