import { z } from 'zod';

/** Longer than any range that `detectAddresses` returns. */
export const MAX_GEOCODE_TEXT_LENGTH = 500;

export const geocodeResultSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  precision: z.enum(['address', 'street', 'postcode', 'city']),
  /**
   * What was matched, by precision: "37 Balmoral Road, Newport", "Balmoral Road, Newport",
   * "NP19, Newport" or "Newport, Wales".
   */
  label: z.string(),
});

export type GeocodeResult = z.output<typeof geocodeResultSchema>;

export interface Geocoder {
  /** Null when nothing matches, or when `text` fits several towns equally well. */
  geocode(text: string): GeocodeResult | null;
}
