import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, type TextStyle, View } from 'react-native';

import { getRowLayout } from '@/components/task-row/row-layout';
import { WideColumns } from '@/components/task-row/wide-columns';
import { AppText } from '@/components/ui/app-text';
import { BORDER, SPACING } from '@/constants/layout';
import { LIST_SIZE } from '@/constants/list';
import { COLUMN_WIDTH } from '@/constants/task-row';
import { createStyleHook, useTheme } from '@/hooks/use-theme';
import type { translation } from '@/locales/en';

interface HeadingProps {
  column: keyof typeof translation.list.columns;
  style?: StyleProp<TextStyle>;
}

function Heading({ column, style }: HeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="columnHeader" color="secondaryText" isCompact numberOfLines={1} style={style}>
      {t(`list.columns.${column}`)}
    </AppText>
  );
}

/** Hidden from screen readers, because each row's label names its values. */
export function ColumnHeadings(): ReactNode {
  const styles = useStyles();
  const layout = getRowLayout(useTheme());
  return (
    <View aria-hidden style={styles.headings}>
      <Heading column="done" style={styles.edge} />
      <View style={styles.body}>
        {layout === 'wide' ? (
          <WideColumns
            priority={<Heading column="priority" />}
            task={<Heading column="task" />}
            dueDate={<Heading column="dueDate" />}
            group={<Heading column="group" />}
            recurrence={<Heading column="repeat" />}
          />
        ) : (
          <>
            <Heading column="shortPriority" style={styles.priority} />
            <Heading column="taskAndGroup" style={styles.task} />
            <Heading column="dueAndRepeat" />
          </>
        )}
      </View>
      <Heading column="note" style={styles.edge} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LIST_SIZE.columnHeadings,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
  edge: { width: COLUMN_WIDTH.done, textAlign: 'center' },
  body: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  priority: { minWidth: COLUMN_WIDTH.priority, textAlign: 'center' },
  task: { flex: 1 },
}));
