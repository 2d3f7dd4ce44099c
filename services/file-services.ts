export interface PickedFile {
  name: string;
  /** Known before the file is read, so that a file past the size limit is never loaded. */
  byteCount: number;
  /** May be called once. */
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileTransfer {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /**
   * Opens the share sheet on a phone, and downloads the file in a browser. The text is written as
   * UTF-8. Neither platform reports whether the user kept the file.
   */
  shareFile(file: TextFile): Promise<void>;
}

export interface FileServices {
  fileTransfer: FileTransfer;
}
