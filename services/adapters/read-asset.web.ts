import { Asset } from 'expo-asset';

export async function getAssetUrl(assetReference: number): Promise<string> {
  return new URL(Asset.fromModule(assetReference).uri, window.location.origin).href;
}

export async function readAsset(assetReference: number): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(await getAssetUrl(assetReference));
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
