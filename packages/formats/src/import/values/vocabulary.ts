// Words in English, Spanish, French and Italian, in lower case and without accents.

import { foldText } from '@tickover/domain';

export type TimeUnit = 'day' | 'week' | 'month' | 'year';

/** Maps each name of each `|`-separated list to the list's value. */
export function indexNames<Value>(entries: readonly [Value, string][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([value, names]) => names.split('|').map((name) => [name, value])),
  );
}

/** Reduces a header or keyword to its words: ` Due_Date: ` becomes `due date`. */
export function normalizeName(text: string): string {
  return foldText(text.normalize('NFKC'))
    .replace(/[\s_\-.:?*/()"'\u200B]+/g, ' ')
    .trim();
}

export const MONTH_NUMBERS = indexNames([
  [1, 'january|jan|enero|ene|janvier|janv|gennaio|gen'],
  [2, 'february|feb|febrero|fevrier|fevr|fev|febbraio'],
  [3, 'march|mar|marzo|mars'],
  [4, 'april|apr|abril|abr|avril|avr|aprile'],
  [5, 'may|mayo|mai|maggio|mag'],
  [6, 'june|jun|junio|juin|giugno|giu'],
  [7, 'july|jul|julio|juillet|juil|luglio|lug'],
  [8, 'august|aug|agosto|ago|aout'],
  [9, 'september|sep|sept|septiembre|septembre|settembre|set'],
  [10, 'october|oct|octubre|octobre|ottobre|ott'],
  [11, 'november|nov|noviembre|novembre'],
  [12, 'december|dec|diciembre|dic|decembre|dicembre'],
]);

export const WEEKDAY_NUMBERS = indexNames([
  [0, 'sunday|sundays|sun|domingo|domingos|dom|dimanche|dimanches|dim|domenica'],
  [1, 'monday|mondays|mon|lunes|lun|lundi|lundis|lunedi'],
  [2, 'tuesday|tuesdays|tue|tues|martes|mardi|mardis|martedi'],
  [3, 'wednesday|wednesdays|wed|miercoles|mie|mercredi|mercredis|mer|mercoledi'],
  [4, 'thursday|thursdays|thu|thur|thurs|jueves|jue|jeudi|jeudis|jeu|giovedi|gio'],
  [5, 'friday|fridays|fri|viernes|vie|vendredi|vendredis|ven|venerdi'],
  [6, 'saturday|saturdays|sat|sabado|sabados|sab|samedi|samedis|sam|sabato'],
]);

export const TIME_UNITS = indexNames<TimeUnit>([
  ['day', 'day|days|dia|dias|jour|jours|giorno|giorni'],
  ['week', 'week|weeks|semana|semanas|semaine|semaines|settimana|settimane'],
  ['month', 'month|months|mes|meses|mois|mese|mesi'],
  ['year', 'year|years|ano|anos|an|ans|annee|annees|anno|anni'],
]);

const FILLER_WORDS = new Set(
  'the|of|on|at|and|de|del|el|los|y|le|les|et|il|e|a|las|alle'.split('|'),
);

/** Splits folded text into words and numbers, less filler words and ordinal suffixes. */
export function splitWords(foldedText: string): string[] {
  return foldedText
    .replace(/(\d)(?:(?:st|nd|rd|th|er)\b|[º°])/g, '$1')
    .split(/[\s,./@-]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
}
