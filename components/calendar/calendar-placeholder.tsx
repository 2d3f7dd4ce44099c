import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PaperPage } from '@/components/ui/paper-page';
import { RuledLines } from '@/components/ui/ruled-lines';
import { SPACING } from '@/constants/layout';

/** Shown while the calendar's code loads. */
export function CalendarPlaceholder(): ReactNode {
  return (
    <PaperPage aria-busy style={styles.page}>
      <RuledLines />
    </PaperPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
