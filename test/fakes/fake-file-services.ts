import type { FileServices, FileTransfer, PickedFile, TextFile } from '@/services/file-services';

class FakeFileTransfer implements FileTransfer {
  /** The result of each `pickFile` call. Null stands for a cancelled picker. */
  pickedFile: PickedFile | null = null;
  /** When set, `shareFile` rejects with it. */
  shareError: Error | null = null;
  readonly sharedFiles: TextFile[] = [];

  pickFile = async (): Promise<PickedFile | null> => this.pickedFile;

  shareFile = async (file: TextFile): Promise<void> => {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  };

  setPickedFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }
}

export interface FakeFileServices extends FileServices {
  fileTransfer: FakeFileTransfer;
}

export function createFakeFileServices(): FakeFileServices {
  return { fileTransfer: new FakeFileTransfer() };
}
