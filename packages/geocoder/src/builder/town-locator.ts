import { getDistanceMeters, getTownRadiusMeters, type Position } from '../lookup/position';
import { appendToList } from './append-to-list';
import type { TownSource } from './index-sources';

const CELLS_PER_DEGREE = 4;
const BORDER_MARGIN_METERS = 5000;

export interface TownLocator {
  /** The town whose circle `position` is deepest inside. Undefined with none for about 25 km. */
  findTown(position: Position): TownSource | undefined;
  listRegionCodes(position: Position): string[];
}

export function createTownLocator(towns: readonly TownSource[]): TownLocator {
  const getCellKey = ({ lat, lon }: Position, rowOffset = 0, columnOffset = 0): string =>
    `${Math.floor(lat * CELLS_PER_DEGREE) + rowOffset},${Math.floor(lon * CELLS_PER_DEGREE) + columnOffset}`;
  const townsByCell = new Map<string, TownSource[]>();
  for (const town of towns) {
    if (!town.isDistrict) appendToList(townsByCell, getCellKey(town), town);
  }

  const listNearbyTowns = (position: Position): TownSource[] =>
    [-1, 0, 1].flatMap((row) =>
      [-1, 0, 1].flatMap((column) => townsByCell.get(getCellKey(position, row, column)) ?? []),
    );

  const findTown = (position: Position): TownSource | undefined => {
    const nearbyTowns = listNearbyTowns(position);
    const ratios = nearbyTowns.map(
      (town) => getDistanceMeters(town, position) / getTownRadiusMeters(town.population),
    );
    return nearbyTowns[ratios.indexOf(Math.min(...ratios))];
  };

  return {
    findTown,
    listRegionCodes(position) {
      const neighbors = listNearbyTowns(position).filter(
        (town) => getDistanceMeters(town, position) <= BORDER_MARGIN_METERS,
      );
      return [
        ...new Set([findTown(position), ...neighbors].flatMap((town) => town?.regionCode ?? [])),
      ];
    },
  };
}
