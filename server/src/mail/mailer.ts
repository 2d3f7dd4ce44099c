export interface EmailContent {
  subject: string;
  html: string;
  text: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. Rejects with a `MailError`. */
  sendEmail: (recipient: string, content: EmailContent) => Promise<void>;
  close: () => void;
}

/** Only `unavailable` is worth a retry. */
export type MailFailure = 'recipientRejected' | 'messageTooLarge' | 'unavailable';

export class MailError extends Error {
  readonly failure: MailFailure;

  constructor(failure: MailFailure, message: string) {
    super(message);
    this.name = 'MailError';
    this.failure = failure;
  }
}
