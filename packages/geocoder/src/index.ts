export { detectAddresses } from './detection/detect-addresses';
export { detectLinks } from './detection/detect-links';
export { mergeRanges, type TextRange } from './detection/text-range';
export {
  geocodeResultSchema,
  MAX_GEOCODE_TEXT_LENGTH,
  type Geocoder,
  type GeocodeResult,
} from './geocode-result';
export { createGeocoder } from './lookup/create-geocoder';
