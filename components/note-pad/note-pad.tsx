import { hasNotes, MAX_NOTES_LENGTH, type Task } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-stores';

import { NoteInput } from './note-input';
import { NotePadHeader, type SaveStatus } from './note-pad-header';
import { NotePaper } from './note-paper';
import { NoteReader } from './note-reader';
import type { NotesDraftState } from './notes-draft-store';
import { useNotesDraft } from './use-notes-draft';

interface NotePadProps {
  taskId: string;
  /** Undefined for a task that is deleted or unknown. */
  task: Task | undefined;
}

function getSaveStatus({ draft, hasSaveFailed }: NotesDraftState, task?: Task): SaveStatus {
  if (draft === null) return 'saved';
  if (!task) return 'taskDeleted';
  if (draft.length > MAX_NOTES_LENGTH) return 'tooLong';
  return hasSaveFailed ? 'failed' : 'saving';
}

export function NotePad({ taskId, task }: NotePadProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openLink } = useServices();
  const showToast = useShowToast();
  const draftState = useNotesDraft(taskId);
  const { draft, editDraft, saveDraft } = draftState;
  const notes = draft ?? task?.notes ?? '';
  // Where the caret was placed when editing started. Null while reading.
  const [caretIndex, setCaretIndex] = useState(hasNotes({ notes }) ? null : notes.length);
  const [caretBottom, setCaretBottom] = useState<number | null>(null);
  const isEditing = caretIndex !== null;

  function stopEditing(): void {
    setCaretIndex(null);
    setCaretBottom(null);
    void saveDraft();
  }

  if (!task && draft === null) {
    return (
      <View style={styles.center}>
        <EmptyState
          icon="document-text-outline"
          title={t('notes.missingTask.title')}
          message={t('notes.missingTask.message')}
        >
          <Button label={t('common.back')} isRound onPress={navigation.goBack} />
        </EmptyState>
      </View>
    );
  }

  return (
    <KeyboardSafeView>
      <View style={styles.toolbar}>
        <BackButton color="noteText" onPress={navigation.goBack} />
        <Touchable
          onPress={isEditing ? stopEditing : () => setCaretIndex(notes.length)}
          style={styles.modeButton}
        >
          <AppText weight="semibold" color="noteText" isCompact>
            {t(isEditing ? 'notes.done' : 'notes.edit')}
          </AppText>
        </Touchable>
      </View>
      <NotePadHeader
        task={task}
        notesLength={notes.length}
        saveStatus={getSaveStatus(draftState, task)}
        isCompact={isEditing}
        onRetry={saveDraft}
      />
      <NotePaper caretBottom={caretBottom}>
        {isEditing ? (
          <NoteInput
            notes={notes}
            initialCaretIndex={caretIndex}
            onChange={editDraft}
            onCaretMove={setCaretBottom}
          />
        ) : (
          <>
            <NoteReader
              notes={notes}
              onEdit={setCaretIndex}
              onOpenAddress={(address) => navigation.navigate('Map', { address })}
              onOpenLink={(url) =>
                openLink(url).catch(() => showToast({ message: t('notes.errors.linkFailed') }))
              }
            />
            <Pressable
              testID="blank-paper"
              accessible={false}
              tabIndex={-1}
              onPress={() => setCaretIndex(notes.length)}
              style={styles.blankPaper}
            />
          </>
        )}
      </NotePaper>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.xs },
  modeButton: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.button,
  },
  blankPaper: { flexGrow: 1 },
});
