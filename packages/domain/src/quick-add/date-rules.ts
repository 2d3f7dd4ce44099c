// These rules decide which words are a date, and chrono-node computes that date. Given the whole
// text, chrono-node also reads `May`, `sun` and `1/2` in ordinary sentences as dates.

import { type CalendarDate, isDueDateInRange, setDayOfMonth } from '../calendar-date';
import { findDayOfMonth, resolveDate, resolveDuration } from './date-resolution';
import {
  createPhrasePattern,
  type PhrasePosition,
  type PhraseRule,
  type QuickAddOptions,
} from './phrase';
import {
  COUNT,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL_DAY,
  PART_OF_DAY,
  SHORT_WEEKDAY,
  UNIT,
  WEEKDAY,
} from './vocabulary';

interface DateFormat {
  /** Its only capture group is the text that `resolve` receives. */
  source: string;
  /** False where `on` belongs to the verb: `Turn the heating on tomorrow`. */
  acceptsOn: boolean;
  getPosition(dateText: string, context: DateContext): PhrasePosition | null;
  resolve?(dateText: string, options: QuickAddOptions): CalendarDate | null;
}

interface DateContext {
  hasPreposition: boolean;
  isAtTextStart: boolean;
}

const PREPOSITION =
  'due(?: on| by)?|(?<!(?:stop|drop|swing|come|pop)\\s)by|before|for|starting(?: on| from)?|from|until|till';
const END_DATE_PREPOSITION = /^(?:until|till)$/i;
const START_DATE_PREPOSITION = /^from$/i;

const DAY = `(?:${ORDINAL_DAY}|\\d{1,2})`;
const YEAR = '(?:,? (?:19|2\\d)\\d\\d)';
const WEEKDAY_PREFIX = `(?:${WEEKDAY},? )?`;
const PART_OF_DAY_SUFFIX = `(?: ${PART_OF_DAY})?`;
const DURATION = `(?:${COUNT}|a) ${UNIT}s?`;

const VERB_MONTH_SUFFIX = /\s(?:may|march|mar)$/i;
const ORDINAL_OR_YEAR = /\d(?:st|nd|rd|th)|\d{4}/i;
const NOUN_WEEKDAY = /^(?:sun|SUN|SAT)$/;

const DATE_FORMATS: DateFormat[] = [
  {
    source: `(today|tonight|tomorrow|tmrw?|yesterday|(?:the )?day after tomorrow)${PART_OF_DAY_SUFFIX}`,
    acceptsOn: false,
    getPosition: () => 'anywhere',
  },
  {
    source: `in (${DURATION})(?:['’]? time)?(?! of\\b)`,
    acceptsOn: false,
    getPosition: () => 'anywhere',
    resolve: resolveDuration,
  },
  {
    source: `(${DURATION}) from (?:now|today)`,
    acceptsOn: false,
    getPosition: () => 'anywhere',
    resolve: resolveDuration,
  },
  {
    source: '(next (?:week|month|year))',
    acceptsOn: false,
    getPosition: () => 'anywhere',
    resolve: resolveDuration,
  },
  {
    source: `((?:this|next) (?:${FULL_WEEKDAY}|weekend)|${WEEKDAY} next week)${PART_OF_DAY_SUFFIX}`,
    acceptsOn: false,
    getPosition: () => 'anywhere',
  },
  {
    source: `((?:this|next) ${SHORT_WEEKDAY}|this (?:morning|afternoon|evening))`,
    acceptsOn: false,
    getPosition: () => 'clauseEnd',
  },
  {
    source: `(${FULL_WEEKDAY})${PART_OF_DAY_SUFFIX}`,
    acceptsOn: true,
    getPosition: (_, { hasPreposition }) => (hasPreposition ? 'anywhere' : 'clauseEnd'),
  },
  {
    source: `(${SHORT_WEEKDAY})${PART_OF_DAY_SUFFIX}`,
    acceptsOn: true,
    getPosition: (dateText) => (NOUN_WEEKDAY.test(dateText) ? null : 'clauseEnd'),
  },
  {
    source: `${WEEKDAY_PREFIX}(${DAY} (?:of )?${MONTH}${YEAR}?)`,
    acceptsOn: true,
    getPosition: (dateText, { hasPreposition, isAtTextStart }) =>
      hasPreposition || isAtTextStart || !VERB_MONTH_SUFFIX.test(dateText)
        ? 'anywhere'
        : 'clauseEnd',
  },
  {
    source: `${WEEKDAY_PREFIX}the (${DAY} (?:of )?${MONTH}${YEAR}?)`,
    acceptsOn: true,
    getPosition: () => 'clauseEnd',
  },
  {
    // The month may be a name: `Give Jan 20 pounds`.
    source: `${WEEKDAY_PREFIX}(${MONTH}\\.? ${DAY}${YEAR}?)(?! ${MONTH}\\b)`,
    acceptsOn: true,
    getPosition: (dateText, { hasPreposition, isAtTextStart }) =>
      hasPreposition || isAtTextStart || ORDINAL_OR_YEAR.test(dateText) ? 'anywhere' : 'clauseEnd',
  },
  {
    source: '(\\d{4}[/-]\\d\\d?[/-]\\d\\d?|\\d\\d?/\\d\\d?/\\d\\d|\\d\\d?[/.-]\\d\\d?[/.-]\\d{4})',
    acceptsOn: true,
    getPosition: () => 'anywhere',
  },
  {
    // Also a fraction: `Order 1/2 inch pipe`.
    source: '(?!24/7)(\\d\\d?/\\d\\d?)',
    acceptsOn: true,
    getPosition: (_, { hasPreposition }) => (hasPreposition ? 'clauseEnd' : 'textEnd'),
  },
  {
    source: `the (${ORDINAL_DAY})`,
    acceptsOn: true,
    getPosition: (_, { hasPreposition }) => (hasPreposition ? 'clauseEnd' : null),
    resolve: (dateText, { today }) => findDayOfMonth(today, parseInt(dateText, 10)),
  },
  {
    source: '(?:at )?(?:the )?(end of (?:the |this )?month)',
    acceptsOn: false,
    getPosition: () => 'clauseEnd',
    resolve: (_, { today }) => setDayOfMonth(today, 31),
  },
];

function createDateRule(format: DateFormat): PhraseRule {
  const { source, acceptsOn, getPosition, resolve = resolveDate } = format;
  return {
    pattern: createPhrasePattern(`(?:(${PREPOSITION}${acceptsOn ? '|on' : ''}) )?${source}`),
    parseMatch(match, options) {
      const [, preposition = '', dateText] = match;
      const position = getPosition(dateText, {
        hasPreposition: preposition !== '',
        isAtTextStart: match.index === 0,
      });
      const date = position && resolve(dateText, options);
      if (!position || !date || !isDueDateInRange(date)) return null;

      const isEndDate = END_DATE_PREPOSITION.test(preposition);
      const kind = isEndDate ? 'recurrenceEndDate' : 'dueDate';
      const requiresRecurrence = isEndDate || START_DATE_PREPOSITION.test(preposition);
      return { kind, fields: { [kind]: date }, position, requiresRecurrence };
    },
  };
}

export const DATE_RULES = DATE_FORMATS.map(createDateRule);
