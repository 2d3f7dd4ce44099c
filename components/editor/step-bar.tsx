import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';

interface StepBarProps {
  /** Zero-based. */
  index: number;
  taskCount: number;
  onStep: (index: number) => void;
}

export function StepBar({ index, taskCount, onStep }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Button
        variant="text"
        size="small"
        icon="chevron-back"
        label={t('editor.previous')}
        isCompact
        isDisabled={index === 0}
        onPress={() => onStep(index - 1)}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        aria-live="polite"
        isCompact
        style={styles.position}
      >
        {t('editor.position', { position: index + 1, total: taskCount })}
      </AppText>
      <Button
        variant="text"
        size="small"
        trailingIcon="chevron-forward"
        label={t('editor.next')}
        isCompact
        isDisabled={index === taskCount - 1}
        onPress={() => onStep(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  position: { flex: 1, textAlign: 'center' },
});
