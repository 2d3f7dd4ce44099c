import {
  createContext,
  type ReactNode,
  use,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/colors';
import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Backdrop } from './backdrop';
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

interface DialogCommands {
  showDialog: ShowDialog;
  dismissDialogs: () => void;
}

const DialogContext = createContext<DialogCommands | null>(null);

let dialogCount = 0;

function createDialogId(): number {
  dialogCount += 1;
  return dialogCount;
}

function useDialogCommands(): DialogCommands {
  const commands = use(DialogContext);
  if (!commands) throw new Error('useDialogCommands requires a DialogProvider ancestor');
  return commands;
}

export function useShowDialog(): ShowDialog {
  return useDialogCommands().showDialog;
}

/** For a change of screen, which a dialog must not outlive. */
export function useDismissDialogs(): () => void {
  return useDialogCommands().dismissDialogs;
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
            <Backdrop onPress={dialog.dismiss} />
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
  // Read through a ref, so that opening a dialog does not change the context value.
  const dialogsRef = useRef(dialogs);
  useEffect(() => {
    dialogsRef.current = dialogs;
  }, [dialogs]);

  const dismissDialogs = (): void => dialogsRef.current.forEach((dialog) => dialog.dismiss());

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
  // iOS may refuse to present a `Modal` while it dismisses another. There a closed dialog stays for
  // one more render, so that a dialog that follows it at once reuses the `Modal`.
  const closingDialog = useDeferredValue(Platform.OS === 'ios' ? topDialog : undefined);
  const shownDialog = topDialog ?? closingDialog;
  return (
    <DialogContext value={{ showDialog, dismissDialogs }}>
      {children}
      {shownDialog && <DialogModal dialog={shownDialog} />}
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
