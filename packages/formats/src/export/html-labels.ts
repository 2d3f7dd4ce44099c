import type { Language, Recurrence } from '@tickover/domain';

export interface HtmlLabels {
  /** The BCP 47 tag for dates, numbers and lists. */
  locale: string;
  title: string;
  /** Done, priority, task, due date, group and recurrence, in that order. */
  columns: string[];
  emptyList: string;
  overdue: string;
  dueToday: string;
  fromCompletion: string;
  recurrences: Record<Exclude<Recurrence, 'none' | 'everyNDays'>, string>;
  formatDayInterval(dayCount: number): string;
  formatEndDate(date: string): string;
  formatCounts(openCount: string, doneCount: string): string;
}

/** The Spanish, French and Italian labels are model-written. */
export const HTML_LABELS: Record<Language, HtmlLabels> = {
  en: {
    locale: 'en-GB',
    title: 'Your tasks',
    columns: ['Done', 'Priority', 'Task', 'Due', 'Group', 'Repeats'],
    emptyList: 'No tasks yet',
    overdue: 'Overdue',
    dueToday: 'Today',
    fromCompletion: 'after completion',
    recurrences: {
      daily: 'Daily',
      weekly: 'Weekly',
      monthly: 'Monthly',
      quarterly: 'Quarterly',
      semiannual: 'Every 6 months',
      yearly: 'Yearly',
    },
    formatDayInterval: (dayCount) => `Every ${dayCount} days`,
    formatEndDate: (date) => `until ${date}`,
    formatCounts: (openCount, doneCount) => `To do: ${openCount} · Done: ${doneCount}`,
  },
  es: {
    locale: 'es',
    title: 'Tus tareas',
    columns: ['Hecha', 'Prioridad', 'Tarea', 'Vence', 'Grupo', 'Se repite'],
    emptyList: 'Aún no hay tareas',
    overdue: 'Vencida',
    dueToday: 'Hoy',
    fromCompletion: 'tras completarla',
    recurrences: {
      daily: 'Cada día',
      weekly: 'Cada semana',
      monthly: 'Cada mes',
      quarterly: 'Cada trimestre',
      semiannual: 'Cada 6 meses',
      yearly: 'Cada año',
    },
    formatDayInterval: (dayCount) => `Cada ${dayCount} días`,
    formatEndDate: (date) => `hasta el ${date}`,
    formatCounts: (openCount, doneCount) => `Pendientes: ${openCount} · Hechas: ${doneCount}`,
  },
  fr: {
    locale: 'fr',
    title: 'Vos tâches',
    columns: ['Fait', 'Priorité', 'Tâche', 'Échéance', 'Groupe', 'Répétition'],
    emptyList: 'Aucune tâche pour le moment',
    overdue: 'En retard',
    dueToday: 'Aujourd’hui',
    fromCompletion: 'après réalisation',
    recurrences: {
      daily: 'Chaque jour',
      weekly: 'Chaque semaine',
      monthly: 'Chaque mois',
      quarterly: 'Chaque trimestre',
      semiannual: 'Tous les 6 mois',
      yearly: 'Chaque année',
    },
    formatDayInterval: (dayCount) => `Tous les ${dayCount} jours`,
    formatEndDate: (date) => `jusqu’au ${date}`,
    formatCounts: (openCount, doneCount) => `À faire : ${openCount} · Faites : ${doneCount}`,
  },
  it: {
    locale: 'it',
    title: 'Le tue attività',
    columns: ['Fatta', 'Priorità', 'Attività', 'Scadenza', 'Gruppo', 'Si ripete'],
    emptyList: 'Ancora nessuna attività',
    overdue: 'In ritardo',
    dueToday: 'Oggi',
    fromCompletion: 'dopo il completamento',
    recurrences: {
      daily: 'Ogni giorno',
      weekly: 'Ogni settimana',
      monthly: 'Ogni mese',
      quarterly: 'Ogni trimestre',
      semiannual: 'Ogni 6 mesi',
      yearly: 'Ogni anno',
    },
    formatDayInterval: (dayCount) => `Ogni ${dayCount} giorni`,
    formatEndDate: (date) => `fino a ${date}`,
    formatCounts: (openCount, doneCount) => `Da fare: ${openCount} · Fatte: ${doneCount}`,
  },
};
