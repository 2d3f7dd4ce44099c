import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface ToolCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isExpanded: boolean;
  onToggle: () => void;
  /** Mounted only while the card is expanded. */
  children: ReactNode;
}

export function ToolCard({
  icon,
  title,
  subtitle,
  isExpanded,
  onToggle,
  children,
}: ToolCardProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        {!isStacked && <IconTile icon={icon} />}
        <View style={styles.titles}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" />
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  titles: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
