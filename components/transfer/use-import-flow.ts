import { type CalendarDate, LANGUAGES } from '@tickover/domain';
import {
  buildImportChange,
  type DateOrder,
  FileError,
  type FileErrorDetails,
  type ImportChange,
  type ImportEntry,
  type ImportResult,
  MAX_IMPORT_MEGABYTES,
  parseImportFile,
  type PreparedTask,
  prepareTask,
  undoImport,
} from '@tickover/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_BATCH_SIZE } from '@/constants/transfer';
import { useServices } from '@/hooks/use-services';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { type FilePicker, type OpenedFile, useFilePicker } from './use-file-picker';
import { waitForPaint } from './wait-for-paint';

type ImportStep =
  | { name: 'start' }
  | { name: 'dateOrder'; file: OpenedFile; details: FileErrorDetails }
  | { name: 'preview'; fileName: string; result: ImportResult; undatedDate: CalendarDate }
  | { name: 'progress'; taskCount: number; fraction: number }
  | { name: 'done'; change: ImportChange };

export type PreviewStep = Extract<ImportStep, { name: 'preview' }>;

interface ImportFlow {
  step: ImportStep;
  picker: FilePicker;
  setStep(step: ImportStep): void;
  answerDateOrder(file: OpenedFile, dateOrder: DateOrder): void;
  /** Returns to `preview` when the write fails. */
  importEntries(preview: PreviewStep, entries: readonly ImportEntry[]): Promise<void>;
  undoChange(change: ImportChange): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const { t, i18n } = useTranslation();
  const { createId } = useServices();
  const { listStore, todayStore } = useStores();
  const showToast = useShowToast();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  function parseFile(file: OpenedFile, dateOrder?: DateOrder): void {
    const { today, timeZone } = todayStore.getState();
    const language = LANGUAGES.find((code) => code === i18n.language);
    try {
      const result = parseImportFile({ ...file, today, timeZone, dateOrder, language });
      setStep({ name: 'preview', fileName: file.fileName, result, undatedDate: today });
    } catch (error) {
      if (!(error instanceof FileError) || error.code !== 'ambiguousDateOrder') throw error;
      setStep({ name: 'dateOrder', file, details: error.details });
    }
  }

  const picker = useFilePicker({
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    onOpen: parseFile,
    onError: () => setStep({ name: 'start' }),
  });

  async function prepareTasks(
    entries: readonly ImportEntry[],
    undatedDate: CalendarDate,
  ): Promise<PreparedTask[]> {
    const preparedTasks: PreparedTask[] = [];
    for (let index = 0; index < entries.length; index += IMPORT_BATCH_SIZE) {
      // The write counts as one more batch, so the bar is not full before it ends.
      const fraction = (index + IMPORT_BATCH_SIZE) / (entries.length + 2 * IMPORT_BATCH_SIZE);
      setStep({ name: 'progress', taskCount: entries.length, fraction });
      await waitForPaint();
      const batch = entries.slice(index, index + IMPORT_BATCH_SIZE);
      preparedTasks.push(...batch.map((entry) => prepareTask(entry, undatedDate)));
    }
    return preparedTasks;
  }

  return {
    step,
    picker,
    setStep,
    answerDateOrder: (file, dateOrder) => picker.runFileOperation(() => parseFile(file, dateOrder)),

    async importEntries(preview, entries) {
      const { repository, commitChange } = listStore.getState();
      const preparedTasks = await prepareTasks(entries, preview.undatedDate);
      // The user may have switched storage or account while the tasks were prepared.
      if (listStore.getState().repository !== repository) return setStep(preview);
      const change = await commitChange((snapshot, now) =>
        buildImportChange(snapshot, preparedTasks, { now, createId }),
      );
      setStep(change ? { name: 'done', change } : preview);
    },

    async undoChange(change) {
      const { commitChange } = listStore.getState();
      if (!(await commitChange((snapshot, now) => undoImport(snapshot, change, now)))) return;
      const { snapshot } = listStore.getState();
      const count = change.tasks.filter((task) => snapshot.getTask(task.id)).length;
      setStep({ name: 'start' });
      showToast({
        message:
          count > 0
            ? t('transfer.import.undoneExceptEdited', { count })
            : t('transfer.import.undone'),
      });
    },
  };
}
