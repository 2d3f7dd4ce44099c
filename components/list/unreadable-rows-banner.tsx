import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { SPACING } from '@/constants/layout';
import { useStores } from '@/hooks/use-stores';

export function UnreadableRowsBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useStores().listStore, (state) => state.unreadableRowCount);
  const [isDismissed, setIsDismissed] = useState(false);
  if (count === 0 || isDismissed) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t('list.unreadableRows', { count })}
        action={{ label: t('common.ok'), onPress: () => setIsDismissed(true) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
