/** A search in Apple Maps, or in whichever app handles `geo:` URIs on other systems. */
export function getMapsUrl(address: string, isAppleDevice: boolean): string {
  const query = encodeURIComponent(address);
  return isAppleDevice ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
}
