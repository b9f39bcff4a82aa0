import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { composeSignInMessage } from './signInMessage.ts';

/** Shorter than the app's request timeout, so the user learns that mail is the cause. */
const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
  close(): void;
}

/** Whether the SMTP server permanently refused the recipient, as opposed to being unavailable. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...composeSignInMessage(code),
      });
    },
    close: () => transport.close(),
  };
}
