import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SIZE, SPACING } from '@/constants/layout';

interface PagerBarProps {
  pageIndex: number;
  /** Null while it is unknown. */
  pageCount: number | null;
  onChangePage: (pageIndex: number) => void;
  /** Without it there is no Add button. */
  onAdd?: () => void;
}

export function PagerBar({ pageIndex, pageCount, onChangePage, onAdd }: PagerBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('list.pager.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => onChangePage(pageIndex - 1)}
        />
        <AppText variant="control" isCompact aria-live="polite" style={styles.position}>
          {pageCount && t('list.pager.position', { page: pageIndex + 1, pageCount })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('list.pager.next')}
          isDisabled={pageIndex + 1 >= (pageCount ?? 0)}
          onPress={() => onChangePage(pageIndex + 1)}
        />
      </View>
      {onAdd && (
        <Button
          label={t('common.add')}
          icon="add"
          isRound
          isCompact
          style={styles.add}
          onPress={onAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SIZE.pagerBar,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
  pager: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  position: { flexShrink: 1, textAlign: 'center' },
  add: { gap: SPACING.xs, paddingLeft: SPACING.lg },
});
