import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NotePad } from '@/components/note-pad/note-pad';
import { Screen } from '@/components/ui/screen';
import { SHADOWS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useRouteParams } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

export function NotePadScreen(): ReactNode {
  const { taskId } = useRouteParams<'NotePad'>();
  const styles = useStyles();
  const { isWide } = useTheme();
  const { listStore } = useStores();
  const task = useStore(listStore, (state) => state.snapshot.getTask(taskId));
  const isLoading = useStore(listStore, (state) => state.status === 'loading');

  return (
    <Screen backgroundColor={isWide ? 'background' : 'noteBackground'} maxWidth="content">
      <View style={[styles.paper, isWide && styles.widePaper]}>
        {!isLoading && <NotePad key={taskId} taskId={taskId} task={task} />}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  paper: { flex: 1 },
  widePaper: {
    marginVertical: SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.noteBackground,
    boxShadow: SHADOWS.card,
  },
}));
