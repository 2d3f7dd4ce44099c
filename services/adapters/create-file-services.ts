import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileServices, PickedFile, TextFile } from '../file-services';

const SHARE_DIRECTORY_NAME = 'shared-files';

// No MIME type filter: Android providers report CSV, JSON and iCalendar files under many types.
async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;

  const cachedCopy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    byteCount: cachedCopy.size,
    async readBytes() {
      const bytes = await cachedCopy.bytes();
      cachedCopy.delete();
      return bytes;
    },
  };
}

async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  // The receiving app may read a file after `shareAsync` resolves, so the next call deletes it.
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function createFileServices(): FileServices {
  return { fileTransfer: { pickFile, shareFile } };
}
