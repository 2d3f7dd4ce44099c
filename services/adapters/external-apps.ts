import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { getMapsUrl } from './get-maps-url';

export async function openLink(url: string): Promise<void> {
  // Android matches schemes case-sensitively, and keyboards capitalise the start of a line.
  await openURL(url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));
}

export async function openInMaps(address: string): Promise<void> {
  await openURL(getMapsUrl(address, Platform.OS === 'ios'));
}
