import { createContext, type ReactNode, use, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/colors';
import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { KeyboardSafeView } from './keyboard-safe-view';

/** Resolves to the argument of `close`, or to null when the user dismisses the dialog. */
type ShowDialog = <Result>(
  title: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

interface OpenDialog {
  id: number;
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

const DialogContext = createContext<ShowDialog | null>(null);

let dialogCount = 0;

function createDialogId(): number {
  dialogCount += 1;
  return dialogCount;
}

export function useShowDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useShowDialog requires a DialogProvider ancestor');
  return showDialog;
}

function DialogModal({ dialog }: { dialog: OpenDialog }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={dialog.title}
      onRequestClose={dialog.dismiss}
    >
      <FadeInView style={styles.scrim}>
        <KeyboardSafeView>
          <View style={[styles.center, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={dialog.dismiss}
              style={StyleSheet.absoluteFill}
            />
            <View key={dialog.id} onAccessibilityEscape={dialog.dismiss} style={styles.dialog}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <AppText variant="heading" role="heading">
                  {dialog.title}
                </AppText>
                {dialog.content}
              </ScrollView>
            </View>
          </View>
        </KeyboardSafeView>
      </FadeInView>
    </Modal>
  );
}

/** Shows the latest open dialog. All dialogs share one `Modal`, because iOS presents only one. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);

  const showDialog: ShowDialog = (title, renderContent) =>
    new Promise((resolve) => {
      const id = createDialogId();
      const close: Parameters<typeof renderContent>[0] = (result) => {
        setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
        resolve(result);
      };
      const dialog = { id, title, content: renderContent(close), dismiss: () => close(null) };
      setDialogs((openDialogs) => [...openDialogs, dialog]);
    });

  const topDialog = dialogs.at(-1);
  return (
    <DialogContext value={showDialog}>
      {children}
      {topDialog && <DialogModal dialog={topDialog} />}
    </DialogContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
