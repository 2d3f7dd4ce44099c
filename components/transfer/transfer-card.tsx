import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface TransferCardProps {
  icon: IconName;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function TransferCard({ icon, title, detail, children }: TransferCardProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isStacked && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
});
