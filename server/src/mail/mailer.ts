import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { composeSignInMessage } from './signInMessage.ts';

/** For the whole exchange. Shorter than the app's request timeout, so the user learns that mail is the cause. */
const SEND_TIMEOUT_MS = 10_000;

/** RFC 3463's statuses for a bad destination, and the wording of servers that send no such status. */
const BAD_RECIPIENT_PATTERN =
  /\b5\.(1\.([1-46]|10)|2\.1)\b|(no such|unknown|invalid) (user|recipient|mailbox)|user unknown|mailbox (unavailable|not found)|unroute?able address/i;
const OPERATOR_FAULT_PATTERN = /\b5\.7\.\d|sender/i;

/** The SMTP server says that the address cannot receive mail. Any other failure is the operator's to fix. */
export class RecipientRejectedError extends Error {}

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
  close(): void;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function throwSendError({ message, command, responseCode = 0 }: SmtpError): never {
  // A reply often quotes the recipient, who must not appear in the log.
  const redactedMessage = message.replace(/[^\s<]+@[^\s>]+/g, '[address]');
  const isRecipientRejected =
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    BAD_RECIPIENT_PATTERN.test(redactedMessage) &&
    !OPERATOR_FAULT_PATTERN.test(redactedMessage);
  throw isRecipientRejected ? new RecipientRejectedError(redactedMessage) : new Error(redactedMessage);
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport(smtpUrl);

  return {
    async sendSignInCode(email, code) {
      await transport
        .sendMail({
          from: mailFrom,
          to: { name: '', address: email },
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
          ...composeSignInMessage(code),
        })
        .catch(throwSendError);
    },
    close: () => transport.close(),
  };
}
