import type { EmailTexts } from './email-texts';

/** Model-written translation. */
export const ITALIAN_TEXTS: EmailTexts = {
  locale: 'it',
  taskCount: { one: (count) => `${count} attività`, other: (count) => `${count} attività` },
  openApp: 'Apri Tickover',
  reminder: {
    subject: (taskCount) => `${taskCount} in scadenza domani`,
    priority: (priority) => `Priorità ${priority}`,
    unlisted: (taskCount) => `Da vedere nell’app: ancora ${taskCount}.`,
    footer: 'Ricevi questa email perché i promemoria sono attivi in Tickover.',
    unsubscribe: 'Disattiva i promemoria',
  },
  export: {
    subject: (formatName) => `La tua lista di Tickover (${formatName})`,
    title: 'La tua lista',
    introduction: (date) => `In allegato trovi una copia della lista in data ${date}.`,
    hints: {
      csv: 'Aprila in un foglio di calcolo o importala in Tickover.',
      html: 'Aprila in un browser per leggerla o stamparla.',
    },
    footer: (accountEmail) =>
      `Inviata dall’account Tickover di ${accountEmail}. Se non la aspettavi, puoi ignorare questa email.`,
  },
  reset: {
    subject: 'Il tuo codice Tickover per reimpostare la password',
    title: 'Reimposta la password',
    introduction: 'Inserisci questo codice in Tickover per scegliere una nuova password.',
    expiry: (minuteCount) => `Vale una sola volta e scade tra ${minuteCount} minuti.`,
    footer: 'Se non hai richiesto un codice, ignora questa email. La tua password non è cambiata.',
  },
  unsubscribe: {
    confirm: {
      title: 'Disattivare i promemoria?',
      message:
        'Non riceverai più un’email il giorno prima della scadenza. Le tue attività restano invariate.',
    },
    done: {
      title: 'Promemoria disattivati',
      message: 'Puoi riattivarli in qualsiasi momento nelle Impostazioni.',
    },
    invalid: {
      title: 'Questo link non funziona',
      message:
        'Potrebbe essere incompleto, oppure l’account è stato eliminato. Puoi disattivare i promemoria anche nelle Impostazioni.',
    },
  },
};
