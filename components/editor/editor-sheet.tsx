import type { Task } from '@tickover/domain';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhraseChips } from '@/components/quick-add/phrase-chips';
import { Button } from '@/components/ui/button';
import { SHEET_SIZE } from '@/constants/editor';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { DescriptionField } from './fields/description-field';
import { DetailFields } from './fields/detail-fields';
import type { EditorSession } from './form/use-editor-session';
import { SaveErrorMessage } from './save-error-message';
import { Sheet } from './sheet/sheet';

interface EditorSheetProps {
  session: EditorSession;
  label: string;
  header: ReactNode;
  /** The button beside Save. */
  secondaryAction: ReactNode;
  shouldAutoFocus?: boolean;
  /** Absent for a new task. */
  task?: Task;
  onSkip?: () => void;
}

/** The sheet with every field of a task. */
export function EditorSheet({
  session,
  label,
  header,
  secondaryAction,
  shouldAutoFocus = false,
  task,
  onSkip,
}: EditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { form } = session;
  // The sheet starts to slide in before the fields under the description are rendered.
  const shouldRenderDetails = useDeferredValue(true, false);

  function saveAndClose(): void {
    void session.saveDraft(session.closeEditor);
  }

  const footer = (
    <>
      <SaveErrorMessage error={session.saveError} />
      <View style={styles.actions}>
        {secondaryAction}
        <Button label={t('common.save')} isCompact onPress={saveAndClose} style={styles.save} />
      </View>
    </>
  );

  return (
    <Sheet
      label={label}
      preferredHeight={SHEET_SIZE.editorHeight * fontScale}
      footer={footer}
      onDismiss={session.dismissEditor}
    >
      <View style={styles.content}>
        {header}
        <DescriptionField
          form={form}
          variant="title"
          shouldAutoFocus={shouldAutoFocus}
          onSubmit={saveAndClose}
        />
        {form.phrases.length > 0 && (
          <View style={styles.phrases}>
            <PhraseChips form={form} />
          </View>
        )}
        {shouldRenderDetails && <DetailFields form={form} task={task} onSkip={onSkip} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  phrases: { paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginLeft: -SPACING.sm },
  save: { flexGrow: 1, flexShrink: 1 },
});
