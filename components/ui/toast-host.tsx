import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SHADOWS } from '@/constants/colors';
import { MAX_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useKeyboardInset } from '@/hooks/use-keyboard-inset';
import { useStores } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';
import type { Toast } from '@/stores/toast-store';

import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactNode {
  const styles = useStyles();
  useAnnouncement(toast.message);

  useEffect(() => {
    const timer = setTimeout(onHide, DURATION_MS.toast);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <FadeInView style={styles.toast}>
      <AppText variant="control" color="inverseText" style={styles.message}>
        {toast.message}
      </AppText>
      <View style={styles.actions}>
        {toast.actions?.map((action) => (
          <Touchable
            key={action.label}
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <AppText variant="control" weight="bold" color="inverseAccent">
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FadeInView>
  );
}

/** Shows the current toast above the pager bar, and above the tabs or the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { toast, hideToast } = useStore(useStores().toastStore);
  const tabBarInset = useSafeAreaInsets().bottom + (isWide ? 0 : SIZE.tabBar);
  const bottom = Math.max(useKeyboardInset(), tabBarInset) + SIZE.pagerBar;

  return (
    <View
      testID="toast-host"
      role="status"
      style={[styles.host, { bottom }, isWide && styles.besideRail]}
    >
      {toast && <ToastView toast={toast} onHide={hideToast} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  besideRail: { left: SIZE.sideRail },
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH.form,
    minHeight: SIZE.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '50%',
    minWidth: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
  },
}));
