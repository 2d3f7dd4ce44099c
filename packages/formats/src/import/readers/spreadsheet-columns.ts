import { COLUMN_NAMES, WEAK_TITLE_NAMES } from './spreadsheet-vocabulary';

export type ColumnField = keyof typeof COLUMN_NAMES;
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

const FIELD_NAMES = Object.entries(COLUMN_NAMES).map(
  ([field, names]) => [field as ColumnField, names.split('|')] as const,
);
// A unit or format after the name, as in `Priority (1-5)` or `Due date (dd/mm/yyyy)`.
const NAME_SUFFIX = / (?:1 5|y n|yes no|optional|dd mm yy(?:yy)?|mm dd yy(?:yy)?|yyyy mm dd)$/;

/** Gives each column to at most one field: beside `Task`, `Description` holds the notes. */
export function findColumns(columnNames: readonly string[]): ColumnIndexes {
  const unusedNames = columnNames.map((name) => name.replace(NAME_SUFFIX, ''));
  const takeColumn = (names: readonly string[]): number | undefined => {
    const index = names.map((name) => unusedNames.indexOf(name)).find((found) => found !== -1);
    if (index !== undefined) unusedNames[index] = '';
    return index;
  };

  const columns: ColumnIndexes = {};
  for (const [field, names] of FIELD_NAMES) columns[field] = takeColumn(names);

  const isTaskList = [columns.due, columns.priority, columns.done].some(
    (index) => index !== undefined,
  );
  const nameIndex = isTaskList ? takeColumn(WEAK_TITLE_NAMES.split('|')) : undefined;
  if (columns.title === undefined) return { ...columns, title: nameIndex };
  // Beside `Name` and with no other notes column, `Description` holds the notes.
  const isDescription = columnNames[columns.title] === 'description';
  return nameIndex !== undefined && isDescription && columns.notes === undefined
    ? { ...columns, title: nameIndex, notes: columns.title }
    : columns;
}

export function countSpreadsheetColumns(columnNames: readonly string[]): number {
  const columns = findColumns(columnNames);
  if (columns.title === undefined) return 0;
  return Object.values(columns).filter((index) => index !== undefined).length;
}
