import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MESSAGE_TIMEOUT_MS = 20_000;

export interface SmtpListener {
  url: string;
  /** Returns the messages accepted for `recipient`, oldest first. */
  getMessages: (recipient: string) => ParsedMail[];
  /** Resolves with the message at `index` for `recipient` once it has been accepted. */
  waitForMessage: (recipient: string, index?: number) => Promise<ParsedMail>;
  /** Answers `RCPT TO` for `recipient` with `responseCode` until the returned function is called. */
  refuseRecipient: (recipient: string, responseCode: number) => () => void;
  close: () => Promise<void>;
}

/** Starts a real SMTP server on loopback. `maxMessageBytes` is the size that it accepts. */
export async function startSmtpListener({
  port = 0,
  maxMessageBytes = Infinity,
} = {}): Promise<SmtpListener> {
  const messagesByRecipient = new Map<string, ParsedMail[]>();
  const refusalCodes = new Map<string, number>();
  const events = new EventEmitter();
  const getMessages = (recipient: string): ParsedMail[] => messagesByRecipient.get(recipient) ?? [];
  const createRefusal = (responseCode: number): Error =>
    Object.assign(new Error('Refused'), { responseCode });

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodes.get(address);
      callback(responseCode ? createRefusal(responseCode) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        if (stream.byteLength > maxMessageBytes) return callback(createRefusal(552));
        for (const { address } of envelope.rcptTo) {
          messagesByRecipient.set(address, [...getMessages(address), message]);
        }
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which is not a failure of the listener.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    getMessages,
    async waitForMessage(recipient, index = 0) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      while (getMessages(recipient).length <= index) await once(events, 'message', { signal });
      return getMessages(recipient)[index];
    },
    refuseRecipient(recipient, responseCode) {
      refusalCodes.set(recipient, responseCode);
      return () => refusalCodes.delete(recipient);
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
