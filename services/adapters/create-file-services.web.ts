import { getDocumentAsync } from 'expo-document-picker';

import type { FileServices, PickedFile, TextFile } from '../file-services';

// Safari cancels a download whose object URL is revoked before the download has started.
const OBJECT_URL_LIFETIME_MS = 60_000;

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}

export function createFileServices(): FileServices {
  return { fileTransfer: { pickFile, shareFile } };
}
