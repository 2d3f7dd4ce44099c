import type { TextRange } from '@tickover/geocoder';
import { requireOptionalNativeModule } from 'expo';

/** Implemented in modules/address-detector. */
interface AddressDetectorModule {
  detectAddresses(text: string): Promise<TextRange[]>;
}

export async function detectPlatformAddresses(text: string): Promise<TextRange[]> {
  const detector = requireOptionalNativeModule<AddressDetectorModule>('AddressDetector');
  // The ranges only add to the app's own detection, which still applies if the detector fails.
  return detector?.detectAddresses(text).catch(() => []) ?? [];
}
