import type { Task } from '@tickover/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhraseChips } from '@/components/quick-add/phrase-chips';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { SHEET_SIZE } from '@/constants/editor';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { DescriptionField } from './fields/description-field';
import { DueDateField } from './fields/due-date-field';
import { GroupField } from './fields/group-field';
import { NotesField } from './fields/notes-field';
import { PriorityField } from './fields/priority-field';
import { RecurrenceField } from './fields/recurrence-field';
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
  const { control, fields, setFields } = form;

  function saveAndClose(): void {
    void session.saveDraft(session.closeEditor);
  }

  const footer = (
    <>
      <SaveErrorMessage error={session.saveError} />
      <View style={styles.actions}>
        {secondaryAction}
        <Button label={t('common.save')} onPress={saveAndClose} style={styles.save} />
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
        <DueDateField dueDate={fields.dueDate} onChange={setFields} />
        <Divider />
        <PriorityField priority={fields.priority} onChange={setFields} />
        <Divider />
        {/* These fields have view state that belongs to one task. */}
        <Fragment key={task?.id}>
          <RecurrenceField
            control={control}
            fields={fields}
            task={task}
            onChange={setFields}
            onSkip={onSkip}
          />
          <Divider />
          <GroupField groupId={fields.groupId} groupName={fields.groupName} onChange={setFields} />
        </Fragment>
        <Divider />
        <NotesField control={control} onChange={setFields} />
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
