// A spreadsheet evaluates a cell that starts with one of these characters. Leading apostrophes are
// part of the pattern so that the text `'=1` is escaped too, which keeps the escape reversible.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that the CSV writer puts before a cell that matches `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
