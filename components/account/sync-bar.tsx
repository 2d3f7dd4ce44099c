import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createStyleHook } from '@/hooks/use-theme';
import { isOffline, type SyncStatus } from '@/services/sync/sync-status';

import { useAccount } from './use-account';

interface Notice {
  icon: IconName;
  message: string;
  /** The Account screen has the details. */
  hasDetails?: boolean;
}

function selectNotice(t: TFunction, sync: SyncStatus): Notice | null {
  if (isOffline(sync)) return { icon: 'cloud-offline-outline', message: t('account.sync.offline') };
  if (sync.failure === 'server' || sync.failure === 'storage') {
    return { icon: 'alert-circle-outline', message: t(`account.sync.${sync.failure}Failure`) };
  }
  if (sync.downloadedTaskCount) {
    const message = t('account.sync.downloading', { count: sync.downloadedTaskCount });
    return { icon: 'cloud-download-outline', message };
  }
  if (sync.rejections.length > 0) {
    const message = t('account.sync.rejected', { count: sync.rejections.length });
    return { icon: 'alert-circle-outline', message, hasDetails: true };
  }
  return null;
}

/** Says why the list may differ from the server's. Renders nothing while all is well. */
export function SyncBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const notice = useAccount(useShallow(({ sync }) => selectNotice(t, sync)));
  // Each tab has its own bar.
  useAnnouncement(useIsFocused() ? notice?.message : undefined);
  if (!notice) return null;

  const content = (
    <>
      <Icon name={notice.icon} size="sm" color="inverseText" />
      <AppText
        variant="caption"
        weight="semibold"
        color="inverseText"
        isCompact
        style={styles.text}
      >
        {notice.message}
      </AppText>
    </>
  );
  return (
    <View role="status">
      {notice.hasDetails ? (
        <Touchable
          aria-label={notice.message}
          onPress={() => navigation.navigate('SettingsTab', { screen: 'Account', initial: false })}
          style={[styles.bar, styles.touchTarget]}
        >
          {content}
          <Icon name="chevron-forward" size="sm" color="inverseText" />
        </Touchable>
      ) : (
        <View style={styles.bar}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs + SPACING.xxs,
    backgroundColor: colors.inverseSurface,
  },
  touchTarget: { minHeight: SIZE.touchTarget },
  text: { flexShrink: 1 },
}));
