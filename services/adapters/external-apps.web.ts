import { openURL } from 'expo-linking';

import { getMapsUrl } from './get-maps-url';

/** expo-linking would replace the app with the page, so the link opens in a new tab. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function openInMaps(address: string): Promise<void> {
  await openURL(getMapsUrl(address, /iPhone|iPad|Macintosh/.test(navigator.userAgent)));
}
