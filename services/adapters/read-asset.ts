import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A `file://` URI. On Android the first call copies the asset out of the app package. */
export async function getAssetUrl(assetReference: number): Promise<string> {
  const asset = await Asset.fromModule(assetReference).downloadAsync();
  if (asset.localUri === null) throw new Error(`asset ${asset.name} has no localUri`);
  return asset.localUri;
}

export async function readAsset(assetReference: number): Promise<Uint8Array<ArrayBuffer>> {
  return new File(await getAssetUrl(assetReference)).bytes();
}
