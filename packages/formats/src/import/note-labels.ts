import { type Language, LANGUAGES } from '@tickover/domain';

import type { NoteCode } from './import-types';

type Translations = [en: string, es: string, fr: string, it: string];

const REPEAT_LABELS: Translations = ['Repeats', 'Se repite', 'Répétition', 'Si ripete'];

/** In the order of `LANGUAGES`. The Spanish, French and Italian labels are model-written. */
const NOTE_LABELS: Record<NoteCode, Translations> = {
  time: ['Time', 'Hora', 'Heure', 'Ora'],
  tags: ['Tags', 'Etiquetas', 'Étiquettes', 'Etichette'],
  deadline: ['Deadline', 'Fecha límite', 'Date limite', 'Termine'],
  location: ['Location', 'Lugar', 'Lieu', 'Luogo'],
  link: ['Link', 'Enlace', 'Lien', 'Link'],
  repeatApproximated: REPEAT_LABELS,
  repeatUnsupported: REPEAT_LABELS,
  invalidDate: ['Due', 'Vence', 'Échéance', 'Scadenza'],
  invalidPriority: ['Priority', 'Prioridad', 'Priorité', 'Priorità'],
  invalidStatus: ['Status', 'Estado', 'Statut', 'Stato'],
  extraCells: ['Also', 'Además', 'Aussi', 'Inoltre'],
  groupOverflow: ['Group', 'Grupo', 'Groupe', 'Gruppo'],
};

export function formatNoteLine(code: NoteCode, value: string, language: Language): string {
  return `${NOTE_LABELS[code][LANGUAGES.indexOf(language)]}: ${value}`;
}
