export interface Position {
  lat: number;
  lon: number;
}

const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation: accurate over the tens of kilometres that are compared here. */
export function getDistanceMeters(from: Position, to: Position): number {
  const longitudeScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale);
}

const MIN_TOWN_RADIUS_METERS = 2000;
const METERS_PER_ROOT_INHABITANT = 12;

/** The index has no boundaries, so a town is a circle whose area grows with its population. */
export function getTownRadiusMeters(population: number): number {
  return Math.max(MIN_TOWN_RADIUS_METERS, METERS_PER_ROOT_INHABITANT * Math.sqrt(population));
}
