import type { EmailTexts } from './email-texts';

/** Model-written translation. */
export const FRENCH_TEXTS: EmailTexts = {
  locale: 'fr',
  taskCount: { one: (count) => `${count} tâche`, other: (count) => `${count} tâches` },
  openApp: 'Ouvrir Tickover',
  reminder: {
    subject: (taskCount) => `${taskCount} pour demain`,
    priority: (priority) => `Priorité ${priority}`,
    unlisted: (taskCount) => `Il reste ${taskCount} à voir dans l’application.`,
    footer: 'Vous recevez cet e-mail parce que les rappels sont activés dans Tickover.',
    unsubscribe: 'Désactiver les rappels',
  },
  export: {
    subject: (formatName) => `Votre liste Tickover (${formatName})`,
    title: 'Votre liste',
    introduction: (date) => `Vous trouverez ci-joint une copie de la liste à la date du ${date}.`,
    hints: {
      csv: 'Ouvrez-la dans un tableur ou importez-la dans Tickover.',
      html: 'Ouvrez-la dans un navigateur pour la lire ou l’imprimer.',
    },
    footer: (accountEmail) =>
      `Envoyé depuis le compte Tickover de ${accountEmail}. Si vous n’attendiez pas cet e-mail, vous pouvez l’ignorer.`,
  },
  reset: {
    subject: 'Votre code de réinitialisation Tickover',
    title: 'Réinitialisez votre mot de passe',
    introduction: 'Saisissez ce code dans Tickover pour choisir un nouveau mot de passe.',
    expiry: (minuteCount) => `Il ne sert qu’une fois et expire dans ${minuteCount} minutes.`,
    footer:
      'Si vous n’avez pas demandé de code, ignorez cet e-mail. Votre mot de passe n’a pas changé.',
  },
  unsubscribe: {
    confirm: {
      title: 'Désactiver les rappels\u00A0?',
      message:
        'Vous ne recevrez plus d’e-mail la veille de l’échéance de vos tâches. Vos tâches ne changent pas.',
    },
    done: {
      title: 'Rappels désactivés',
      message: 'Vous pouvez les réactiver à tout moment dans les Réglages.',
    },
    invalid: {
      title: 'Ce lien ne fonctionne pas',
      message:
        'Il est peut-être incomplet, ou le compte a été supprimé. Vous pouvez aussi désactiver les rappels dans les Réglages.',
    },
  },
};
