export const LIGHT_MAP_COLORS = {
  land: '#F2EFE9',
  urban: '#E8E3DA',
  water: '#AAD6E8',
  park: '#B5DEC2',
  building: '#E2DCD2',
  buildingOutline: '#D6CFC3',
  road: '#FFFFFF',
  roadCasing: '#DDD8CF',
  majorRoad: '#FFE9A8',
  majorRoadCasing: '#E6D08F',
  path: '#CFC8BB',
  railway: '#BFC3C6',
  border: '#A9A49B',
  label: '#30373B',
  secondaryLabel: '#5F676C',
  labelHalo: '#FAF9F6',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#212325',
  urban: '#292C2E',
  water: '#15374A',
  park: '#20382B',
  building: '#2E3133',
  buildingOutline: '#383C3F',
  road: '#44494D',
  roadCasing: '#1A1C1D',
  majorRoad: '#675F45',
  majorRoadCasing: '#1A1C1D',
  path: '#44494D',
  railway: '#505659',
  border: '#666C70',
  label: '#ECEDEE',
  secondaryLabel: '#C0C5C9',
  labelHalo: '#1A1C1D',
};

export const MAP_LABEL_SIZE = {
  house: 10,
  road: 12,
  district: 12,
  town: 12,
  city: 15,
  country: 12,
} as const;

export const MAP_PIN = {
  color: '#DC2F23',
  outlineColor: '#FFFFFF',
  size: 30,
  dotSize: 10,
} as const;

export const MAP_ZOOM = {
  min: 1,
  max: 19,
  /** The first view, by the precision of the result. A town may have only the world map around it. */
  initial: { address: 16.2, street: 15.5, postcode: 9.5, city: 9 },
} as const;

export const MAP_CAMERA_DURATION_MS = 250;

/** The address card scrolls beyond this share of the screen, which large text can reach. */
export const MAP_CARD_MAX_HEIGHT = '55%';
