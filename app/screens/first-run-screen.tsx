import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StorageOption } from '@/components/first-run/storage-option';
import { AppMark } from '@/components/ui/app-mark';
import { AppText } from '@/components/ui/app-text';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTablet } = useTheme();
  const { accountStore } = useStores();

  function chooseDeviceStorage(): void {
    // The settings store reports a failed write.
    accountStore
      .getState()
      .switchToDevice({ shouldCopy: false })
      .catch(() => undefined);
  }

  return (
    <ScrollScreen maxWidth="form">
      <View style={[styles.introduction, isTablet && styles.tabletIntroduction]}>
        <AppMark size={SIZE.markLarge} />
        <AppText variant="display" role="heading" isCompact style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" color="secondaryText">
          {t('common.firstRun.tagline')}
        </AppText>
      </View>
      <AppText weight="semibold" color="secondaryText" style={styles.question}>
        {t('common.firstRun.question')}
      </AppText>
      <StorageOption
        icon="phone-portrait-outline"
        title={t('common.firstRun.device')}
        detail={t('common.firstRun.deviceDetail')}
        onPress={chooseDeviceStorage}
      />
      <StorageOption
        icon="cloud-outline"
        title={t('common.firstRun.web')}
        detail={t('common.firstRun.webDetail')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        style={[styles.footnote, isTablet && styles.tabletFootnote]}
      >
        {t('common.firstRun.footnote')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.sm },
  // With the footnote, it divides the free height, which centres the content.
  tabletIntroduction: { justifyContent: 'flex-end', paddingBottom: SPACING.xxl },
  tabletFootnote: { flexGrow: 1 },
  name: { marginTop: SPACING.md },
  question: { paddingHorizontal: SPACING.sm },
  footnote: { textAlign: 'center' },
});
