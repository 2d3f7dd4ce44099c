import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupList } from '@/components/groups/group-list';
import { AppText } from '@/components/ui/app-text';
import { BackButton } from '@/components/ui/back-button';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

/** Not a `ScrollScreen`, because a virtualised list cannot be nested in a scroll view. */
export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isWide } = useTheme();
  return (
    <Screen maxWidth="content">
      {isWide && <View style={styles.wideSpacer} />}
      <BackButton label={t('settings.title')} onPress={() => navigation.goBack()} />
      <View style={styles.content}>
        <AppText variant="title" role="heading" isCompact style={styles.title}>
          {t('settings.groups.title')}
        </AppText>
        <GroupList />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSpacer: { height: SPACING.lg },
  content: { flex: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
});
