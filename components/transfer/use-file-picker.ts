import { assertFileSize, decodeFileText, FileError } from '@tickover/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { waitForPaint } from './wait-for-paint';

export interface OpenedFile {
  fileName: string;
  text: string;
}

export interface FilePicker {
  isBusy: boolean;
  /** The translated reason why the latest file was refused. */
  errorMessage: string | null;
  pickFile(): void;
  /** Runs `operation` with the busy state and the error handling of `pickFile`. */
  runFileOperation(operation: () => void): void;
}

interface FilePickerOptions {
  maxMegabytes: number;
  /** May throw `FileError`. */
  onOpen: (file: OpenedFile) => void;
  onError?: () => void;
}

export function useFilePicker({ maxMegabytes, onOpen, onError }: FilePickerOptions): FilePicker {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportError(error: unknown): void {
    onError?.();
    setErrorMessage(
      error instanceof FileError
        ? t(`transfer.errors.${error.code}`, { ...error.details })
        : t('transfer.errors.unreadable'),
    );
  }

  async function trackOperation(operation: Promise<void>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    await operation.catch(reportError);
    setIsBusy(false);
  }

  async function openPickedFile(): Promise<void> {
    const file = await fileTransfer.pickFile();
    if (!file) return;
    assertFileSize(file.byteCount, maxMegabytes);
    onOpen({ fileName: file.name, text: decodeFileText(await file.readBytes()) });
  }

  return {
    isBusy,
    errorMessage,
    // A browser opens its picker only in the same task as the press, so nothing is awaited first.
    pickFile: () => void trackOperation(openPickedFile()),
    runFileOperation: (operation) => void trackOperation(waitForPaint().then(operation)),
  };
}
