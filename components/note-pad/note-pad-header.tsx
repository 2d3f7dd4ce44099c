import { MAX_NOTES_LENGTH, type Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { BORDER, SPACING } from '@/constants/layout';
import { NOTE_COUNTER_MIN_LENGTH } from '@/constants/note-pad';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyleHook } from '@/hooks/use-theme';

export type SaveStatus = 'saved' | 'saving' | 'tooLong' | 'failed' | 'taskDeleted';

interface NotePadHeaderProps {
  /** Undefined when the task was deleted while its notes had unsaved changes. */
  task: Task | undefined;
  notesLength: number;
  saveStatus: SaveStatus;
  /** Leaves more height for the text while the keyboard is open. */
  isCompact: boolean;
  onRetry: () => void;
}

export function NotePadHeader({
  task,
  notesLength,
  saveStatus,
  isCompact,
  onRetry,
}: NotePadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const limit = MAX_NOTES_LENGTH;
  const isUnsaved = saveStatus !== 'saved' && saveStatus !== 'saving';
  const hasCounter = notesLength >= NOTE_COUNTER_MIN_LENGTH;
  // The counter replaces the due date, so that the details stay on one line.
  const details = [
    task && !hasCounter && formatDate(task.dueDate, 'weekdayDateYear'),
    t(`notes.status.${isUnsaved ? 'notSaved' : saveStatus}`),
    hasCounter && t('notes.characterCount', { length: notesLength, limit }),
  ];

  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        color="noteText"
        isCompact
        numberOfLines={isCompact ? 1 : 2}
      >
        {task?.description ?? t('notes.title')}
      </AppText>
      <AppText variant="caption" color="noteSecondaryText" isCompact>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {isUnsaved && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle"
            message={t(`notes.errors.${saveStatus}`, { limit })}
            action={
              saveStatus === 'failed'
                ? { label: t('common.tryAgain'), onPress: onRetry }
                : undefined
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
    borderBottomWidth: BORDER.medium,
    borderBottomColor: colors.noteDivider,
  },
  banner: { marginTop: SPACING.sm },
}));
