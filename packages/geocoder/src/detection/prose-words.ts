import { createWordSet } from '../vocabulary';

/** Show that a sentence, not an address, continues. Folded. */
export const PROSE_WORDS = createWordSet(`
  about after again an and are around ask asap at be because before behind between bring but buy by
  call can check collect dont email for from get go has have http https if into is it its leave meet
  my near need next not now on only opposite or our past pay per phone pick please re remember ring
  see send so take tel text than that their then there this till to today tomorrow tonight until use
  via was we when where which will with www you your
  monday tuesday wednesday thursday friday saturday sunday
  avant avec chez dans demain et pour puis vers`);

/** Show that the preceding number is a quantity or a time, not a house number. Folded. */
export const QUANTITY_WORDS = createWordSet(`
  am pm oclock sec secs min mins minute minutes hr hrs hour hours day days night nights week weeks
  month months year years time times mile miles km metre metres meter meters yard yards foot feet
  inch cm mm kg lb lbs litre liter gb tb mb percent piece pieces pack packs ticket tickets people
  person bed bedroom car cars wheel hole dog more other different way lane x usb hard flash test
  jan feb mar apr jun jul aug sep sept oct nov dec january february september october november
  december`);

/** Street suffixes that, in lower case before another word, more often describe that word. Canonical. */
export const MODIFIER_SUFFIXES = createWordSet('green sq park view walk gate row rise loop reach');

/** In lower case after a street, these give directions to the door and are not a town. Folded. */
export const ENTRANCE_WORDS = createWordSet(`
  back bell buzzer code door downstairs entrance front gate key keys left parking rear right side
  upstairs`);
