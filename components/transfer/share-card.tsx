import { FileError } from '@tickover/formats';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import type { TextFile } from '@/services/file-services';

import { ErrorBanner } from './error-banner';
import { TransferCard } from './transfer-card';
import { waitForPaint } from './wait-for-paint';

interface ShareCardProps extends Omit<ComponentProps<typeof TransferCard>, 'children'> {
  button: Pick<ButtonProps, 'label' | 'variant'>;
  createFile: () => TextFile;
}

/** A card whose button writes a file and opens the share sheet. */
export function ShareCard({ button, createFile, ...cardProps }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportError(error: unknown): void {
    setErrorMessage(
      error instanceof FileError
        ? t('transfer.backup.tooLarge', { limit: error.details.limit })
        : t('transfer.backup.shareFailed'),
    );
  }

  async function shareFile(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    await waitForPaint()
      .then(() => fileTransfer.shareFile(createFile()))
      .catch(reportError);
    setIsBusy(false);
  }

  return (
    <TransferCard {...cardProps}>
      <ErrorBanner message={errorMessage} />
      <Button {...button} isBusy={isBusy} onPress={() => void shareFile()} />
    </TransferCard>
  );
}
