import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Card } from './card';
import { Divider } from './divider';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card with a divider between its direct children. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="caption" weight="semibold" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  divider: { marginLeft: SPACING.lg },
});
