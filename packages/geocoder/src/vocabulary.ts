/** Word lists shared by detection and lookup. Every entry is folded: see `foldText`. */

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Lower case, with no accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`]/g, '');
}

// The first spelling of each group is the canonical one. "Saint" and "Street" share "st", because
// the abbreviation does not tell them apart.
const SPELLING_GROUPS = `
  st street str saint, ste sainte, rd road, ave avenue av avn, blvd boulevard bd bvd boul,
  dr drive drv doctor docteur, ln lane, pl place, ct court crt, cl close, cres crescent cr,
  sq square, cir circle circ, terr terrace ter tce, pkwy parkway pky, hwy highway, tpke turnpike,
  expy expressway, gdns gardens, grv grove gr, pde parade, aly alley, plz plaza, trl trail,
  way wy, park pk, hts heights, mt mount, ft fort, rte route, imp impasse, chem chemin,
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast, sw southwest,
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth,
  11 eleventh, 12 twelfth, 13 thirteenth, 14 fourteenth, 15 fifteenth, 16 sixteenth,
  17 seventeenth, 18 eighteenth, 19 nineteenth, 20 twentieth`;

const CANONICAL_SPELLINGS = new Map(
  SPELLING_GROUPS.split(',').flatMap((group) => {
    const spellings = [...createWordSet(group)];
    return spellings.map((spelling) => [spelling, spellings[0]] as const);
  }),
);

/** "avenue" and "av" give "ave"; "16th" and "sixteenth" give "16". */
export function getCanonicalWord(foldedWord: string): string {
  return CANONICAL_SPELLINGS.get(foldedWord) ?? foldedWord.replace(/^(\d+)(st|nd|rd|th|er)$/, '$1');
}

// The following sets hold canonical words.

export const DIRECTIONS = createWordSet('n s e w ne nw se sw');

/** End a street name, and seldom mean anything else. */
export const UNAMBIGUOUS_STREET_SUFFIXES = createWordSet(
  'st rd ave blvd ln cres terr pkwy hwy tpke expy mews',
);

export const STREET_SUFFIXES = createWordSet(`
  ${[...UNAMBIGUOUS_STREET_SUFFIXES].join(' ')}
  dr pl ct cl sq cir gdns grv pde aly plz trl way park hts hill view walk vale gate rise green row
  glade arcade croft reach wharf quay approach cottages circus embankment esplanade promenade
  meadow meadows pastures courtyard loop pike crossing uplands`);

/** Are a whole street name. */
export const ONE_WORD_STREETS = createWordSet('broadway kingsway queensway ridgeway causeway');

/** Start a street name in French word order, and seldom mean anything else. */
export const UNAMBIGUOUS_STREET_PREFIXES = createWordSet('rue ave blvd quai allee imp chem ruelle');

export const STREET_PREFIXES = createWordSet(`
  ${[...UNAMBIGUOUS_STREET_PREFIXES].join(' ')}
  pl rte promenade cours passage sq esplanade escalier descente montee`);

/** Join the parts of a name: "Rue de la Paix", "Isle of Man Road". */
export const NAME_PARTICLES = createWordSet('de du des la le les au aux en sur of the upon y yr');

/** Precede the number of a flat, suite or floor. */
export const UNIT_WORDS = createWordSet(
  'flat apt apartment appt appartement unit suite ste room rm floor fl etage bldg building',
);

export const HOUSE_NUMBER_PATTERN = /^(\d{1,4}[a-z]?\/)?\d{1,5}(-\d{1,5})?([a-z]|bis|ter)?$/;
export const UNIT_NUMBER_PATTERN = /^([a-z]?-?\d{1,4}-?[a-z]?|[a-z])$/;
/** A ZIP or other numeric code, or one or both halves of a British or Canadian postcode. */
export const POSTCODE_PATTERN =
  /^(\d{4,5}(-\d{4})?|[a-z]{1,2}\d[a-z\d]?(\d[a-z]{2})?|\d(?![ap]m|st|nd|rd|th)[a-z]{2}|\d[a-z]\d)$/;
