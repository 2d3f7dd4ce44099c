import type { DueCounts } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/components/account/use-account';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export function DueSummary({
  overdueCount,
  dueTodayCount,
  isLoading,
  onPress,
}: DueCounts & { isLoading: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const separator = useTheme().isStacked ? '\n' : ' · ';
  const isDownloading = useAccount(({ sync }) => sync.downloadedTaskCount !== null);
  const overdueText = overdueCount > 0 && t('list.header.overdue', { count: overdueCount });
  const dueTodayText = dueTodayCount > 0 && t('list.header.dueToday', { count: dueTodayCount });
  const summary = [overdueText, dueTodayText].filter(Boolean).join(', ');

  if (isLoading || !summary) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t(isLoading || isDownloading ? 'list.header.loading' : 'list.header.nothingDue')}
      </AppText>
    );
  }
  return (
    <Touchable
      aria-label={t('list.header.goToFirst', { summary })}
      style={styles.button}
      onPress={onPress}
    >
      <AppText variant="caption" color="secondaryText">
        <AppText variant="caption" weight="semibold" color="overdueText">
          {overdueText}
        </AppText>
        {overdueText && dueTodayText && separator}
        <AppText variant="caption" weight="semibold" color="dueTodayText">
          {dueTodayText}
        </AppText>
      </AppText>
    </Touchable>
  );
}

// The touch target extends over the weekday above it.
const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'flex-end',
    marginTop: -SPACING.xxl,
    paddingTop: SPACING.xxl,
    borderRadius: RADIUS.page,
  },
});
