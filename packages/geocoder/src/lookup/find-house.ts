import type { House } from './address-index';

const MAX_RANGE_SPAN = 20;

/** "20711" finds "207-11", which Queens writes both ways, and "14" finds the range "12-16". */
export function findHouse(houses: readonly House[], houseNumber: string): House | undefined {
  return (
    houses.find(([number]) => number === houseNumber) ??
    houses.find(([number]) => number.replace('-', '') === houseNumber) ??
    houses.find(([number]) => isInRange(Number(houseNumber), number))
  );
}

function isInRange(value: number, range: string): boolean {
  const [first, last] = range.split('-').map(Number);
  const isOnSameSide = (last - first) % 2 === 0 && (value - first) % 2 === 0;
  return isOnSameSide && last - first <= MAX_RANGE_SPAN && value >= first && value <= last;
}

export function getNumberDifference([number]: House, houseNumber: string): number {
  return Math.abs(parseHouseNumber(number) - parseHouseNumber(houseNumber));
}

function parseHouseNumber(houseNumber: string): number {
  return parseInt(houseNumber.replace('-', ''), 10);
}

export function findNearestHouse(houses: readonly House[], houseNumber: string): House | undefined {
  return [...houses]
    .sort(
      (left, right) =>
        getNumberDifference(left, houseNumber) - getNumberDifference(right, houseNumber),
    )
    .at(0);
}
