import { createTransport } from 'nodemailer';

import { type Mailer, MailError, type MailFailure } from './mailer';

/** More than the reminder job's workers, so that exports and reset codes never queue behind it. */
const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 6_000;
const SOCKET_TIMEOUT_MS = 20_000;
const MIN_PERMANENT_FAILURE_CODE = 500;
const MESSAGE_TOO_LARGE_CODE = 552;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function getMailFailure({ command, responseCode = 0 }: SmtpError): MailFailure {
  if (command === 'RCPT TO' && responseCode >= MIN_PERMANENT_FAILURE_CODE) {
    return 'recipientRejected';
  }
  return responseCode === MESSAGE_TOO_LARGE_CODE ? 'messageTooLarge' : 'unavailable';
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    // The caller decides whether to send again after a lost connection.
    maxRequeues: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendEmail(recipient, content) {
      await transport
        .sendMail({
          ...content,
          from: sender,
          to: { name: '', address: recipient },
          headers: { 'Auto-Submitted': 'auto-generated', ...content.headers },
        })
        .catch((error: SmtpError) => {
          throw new MailError(getMailFailure(error), error.message);
        });
    },
    close: () => transport.close(),
  };
}
