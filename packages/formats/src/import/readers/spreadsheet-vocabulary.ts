// Names after `normalizeName`, in English, Spanish, French and Italian.

import { indexNames } from '../values/vocabulary';

/** Each field's column names, most specific first. */
export const COLUMN_NAMES = {
  title:
    'task|task name|taskname|task title|title|subject|summary|to do|todo|action item|tasks|task description|tarea|titulo|asunto|tache|titre|objet|attivita|titolo|oggetto|description|descripcion|descrizione|item|action|activity|chore|what',
  due: 'due date|duedate|due|due on|due by|date due|deadline|target date|vence|vencimiento|fecha de vencimiento|fecha limite|echeance|date d echeance|date limite|scadenza|data di scadenza|date|when|fecha|data',
  time: 'due time|time|hora|heure|ora',
  priority: 'priority|prio|pri|importance|prioridad|priorite|priorita',
  group:
    'group|group name|list|list name|project|category|categories|folder|area|grupo|lista|proyecto|categoria|groupe|liste|projet|categorie|gruppo|progetto',
  repeat:
    'recurrence|repeat|repeats|recurring|recurs|frequency|repeticion|se repite|repetir|repetition|ripetizione|si ripete|ricorrenza',
  done: 'done|is done|completed|complete|finished|status|hecha|hecho|completada|estado|fait|termine|terminee|statut|etat|fatta|fatto|completata|stato|% complete',
  completion:
    'completed at|completedat|date completed|completed on|completed date|completion date|done date|done on',
  notes:
    'notes|note|comments|comment|details|remarks|memo|notas|nota|comentarios|commentaires|remarques|commenti|description|descripcion|descrizione|task description',
  tags: 'tags|tag|labels|label|etiquetas|etiquettes|etichette',
};

/** Also the first column of a contact list, so it is a title only beside a task's columns. */
export const WEAK_TITLE_NAMES = 'name|nombre|nom|nome';

export const PRIORITY_NAMES = indexNames([
  [1, 'high|highest|urgent|critical|h|alta|haute|elevee|urgente'],
  [3, 'normal|medium|med|m|none|media|moyenne|normale'],
  [5, 'low|lowest|l|baja|basse|faible|bassa'],
]);

export const DONE_NAMES = indexNames([
  [
    true,
    'true|yes|y|x|[x]|1|1 0|1 000|100|100%|✓|✔|✔️|✅|☑|done|complete|completed|finished|closed|verdadero|si|hecha|hecho|completada|completado|vrai|oui|fait|faite|termine|terminee|vero|fatta|fatto|completata|completato',
  ],
  [
    false,
    '|false|no|n|[ ]|[]|0|0 0|0 000|0%|☐|open|to do|todo|not done|not started|incomplete|pending|in progress|doing|waiting|waiting on someone else|deferred|falso|pendiente|en curso|faux|non|a faire|en cours|da fare|in corso',
  ],
]);

/** Text that people and apps write in a cell that has no value. */
export const EMPTY_NAMES = new Set(
  '|–|—|none|n a|#n a|na|null|no|never|once|false|no date|ninguno|ninguna|nunca|aucun|aucune|jamais|non|nessuno|nessuna|mai'.split(
    '|',
  ),
);
