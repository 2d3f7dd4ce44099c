import type { ImportWarning, WarningCode } from '@tickover/formats';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { sectionRowStyles } from '@/components/ui/section-row';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { WARNING_PAGE_SIZE, WARNING_VALUE_LENGTH } from '@/constants/transfer';

interface WarningGroupProps {
  code: WarningCode;
  warnings: readonly ImportWarning[];
  /** False for a format whose records are numbered as items. */
  hasRows: boolean;
}

export function WarningGroup({ code, warnings, hasRows }: WarningGroupProps): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(0);
  const isExpanded = shownCount > 0;
  const reason = t(`transfer.warnings.${code}`);
  const countText = t('transfer.count', { value: warnings.length });

  return (
    <View>
      <Touchable
        aria-label={`${reason}, ${countText}`}
        aria-expanded={isExpanded}
        onPress={() => setShownCount(isExpanded ? 0 : WARNING_PAGE_SIZE)}
        style={sectionRowStyles.row}
      >
        <AppText style={styles.fill}>{reason}</AppText>
        <AppText color="secondaryText">{countText}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" />
      </Touchable>
      {isExpanded && (
        <View style={styles.rows}>
          {warnings.slice(0, shownCount).map(({ rowNumber, value }, index) => (
            <View key={index} style={styles.row}>
              <AppText variant="caption" weight="semibold" color="secondaryText">
                {t(`transfer.import.${hasRows ? 'rowNumber' : 'itemNumber'}`, { rowNumber })}
              </AppText>
              <AppText variant="caption" numberOfLines={2} style={styles.fill}>
                {value.slice(0, WARNING_VALUE_LENGTH)}
              </AppText>
            </View>
          ))}
          {shownCount < warnings.length && (
            <Button
              variant="tonal"
              size="small"
              label={t('transfer.import.showMore')}
              onPress={() => setShownCount(shownCount + WARNING_PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  rows: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
});
