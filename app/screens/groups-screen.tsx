import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupList } from '@/components/groups/group-list';
import { AppText } from '@/components/ui/app-text';
import { BackButton } from '@/components/ui/back-button';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGroups } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

/** Not a `ScrollScreen`, because a virtualised list cannot be nested in a scroll view. */
export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isWide } = useTheme();
  const hasGroups = useGroups().length > 0;
  return (
    <Screen maxWidth="content">
      {isWide && <View style={styles.wideSpacer} />}
      <BackButton label={t('settings.title')} onPress={() => navigation.goBack()} />
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" isCompact>
            {t('settings.groups.title')}
          </AppText>
          {hasGroups && (
            <AppText variant="control" weight="regular" color="secondaryText" isCompact>
              {t('settings.groups.subtitle')}
            </AppText>
          )}
        </View>
        <GroupList />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSpacer: { height: SPACING.lg },
  content: { flex: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
});
