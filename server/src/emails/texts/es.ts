import type { EmailTexts } from './email-texts';

/** Model-written translation. */
export const SPANISH_TEXTS: EmailTexts = {
  locale: 'es',
  taskCount: { one: (count) => `${count} tarea`, other: (count) => `${count} tareas` },
  openApp: 'Abrir Tickover',
  reminder: {
    subject: (taskCount) => `${taskCount} para mañana`,
    priority: (priority) => `Prioridad ${priority}`,
    unlisted: (taskCount) => `Sin mostrar aquí: ${taskCount}.`,
    footer: 'Recibes este correo porque tienes los recordatorios activados en Tickover.',
    unsubscribe: 'Desactivar los recordatorios',
  },
  export: {
    subject: (formatName) => `Tu lista de Tickover (${formatName})`,
    title: 'Tu lista',
    introduction: (date) => `Adjuntamos una copia de la lista tal como estaba el ${date}.`,
    hints: {
      csv: 'Ábrela en una hoja de cálculo o impórtala en Tickover.',
      html: 'Ábrela en un navegador para leerla o imprimirla.',
    },
    footer: (accountEmail) =>
      `Enviado desde la cuenta de Tickover de ${accountEmail}. Si no lo esperabas, puedes ignorar este correo.`,
  },
  reset: {
    subject: 'Tu código de Tickover para restablecer la contraseña',
    title: 'Restablece tu contraseña',
    introduction: 'Introduce este código en Tickover para elegir una contraseña nueva.',
    expiry: (minuteCount) => `Solo sirve una vez y caduca en ${minuteCount} minutos.`,
    footer: 'Si no has pedido ningún código, ignora este correo. Tu contraseña no ha cambiado.',
  },
  unsubscribe: {
    confirm: {
      title: '¿Desactivar los recordatorios?',
      message:
        'Ya no recibirás un correo el día antes de que venzan tus tareas. Tus tareas no cambian.',
    },
    done: {
      title: 'Recordatorios desactivados',
      message: 'Puedes volver a activarlos cuando quieras en Ajustes.',
    },
    invalid: {
      title: 'Este enlace no funciona',
      message:
        'Puede que esté incompleto o que se haya eliminado la cuenta. También puedes desactivar los recordatorios en Ajustes.',
    },
  },
};
