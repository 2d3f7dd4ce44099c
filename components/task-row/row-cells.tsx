import type { Group, Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupDot } from '@/components/ui/group-dot';
import { Icon } from '@/components/ui/icon';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { ROW_SIZE } from '@/constants/task-row';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

export function PriorityBadge({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const isHighest = !task.done && task.priority === 1;
  const isHigh = !task.done && task.priority === 2;
  const color = (isHighest && 'accentForeground') || (isHigh && 'accentText') || 'secondaryText';
  return (
    <View style={[styles.priority, isHighest && styles.highest, isHigh && styles.high]}>
      <AppText variant="metadata" weight="bold" color={color} isCompact>
        {task.priority}
      </AppText>
    </View>
  );
}

export function GroupLabel({ group }: { group: Group }): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  return (
    <View style={styles.label}>
      <GroupDot colorIndex={group.colorIndex} />
      <AppText
        variant={isWide ? 'caption' : 'metadata'}
        color="secondaryText"
        numberOfLines={1}
        style={styles.labelText}
      >
        {group.name}
      </AppText>
    </View>
  );
}

export function RecurrenceLabel({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { formatRecurrence } = useFormatters();
  return (
    <View style={styles.label}>
      <Icon name="repeat" size="xs" />
      <AppText
        variant={isWide ? 'caption' : 'metadata'}
        color="secondaryText"
        style={styles.labelText}
      >
        {formatRecurrence(task, 'short')}
      </AppText>
    </View>
  );
}

export function NoteBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText variant="metadata" weight="bold" color="noteBadgeText" isCompact>
        {t('list.row.noteBadge')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  priority: {
    width: ROW_SIZE.priorityBadge,
    height: ROW_SIZE.priorityBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  highest: { backgroundColor: colors.accent },
  high: { borderWidth: BORDER.medium, borderColor: colors.accent },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  labelText: { flexShrink: 1 },
  note: {
    width: ROW_SIZE.noteBadge,
    height: ROW_SIZE.noteBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROW_SIZE.noteBadgeCorner,
    borderBottomRightRadius: ROW_SIZE.noteBadgeFold,
    backgroundColor: colors.noteBadge,
  },
}));
