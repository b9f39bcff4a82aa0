import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SIGN_IN_CODE_LENGTH } from '@leafmark/domain/api';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface ReceivedMessage extends Email {
  recipient: string;
  code: string | undefined;
}

/** Starts an SMTP server on a loopback port. It relays nothing. */
export async function startMailInbox(
  onMessage: (message: ReceivedMessage) => void,
  options?: SMTPServerOptions,
) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then((email) => {
          const code = CODE_PATTERN.exec(email.text ?? '')?.[0];
          for (const { address } of session.envelope.rcptTo)
            onMessage({ ...email, recipient: address, code });
          callback();
        }, callback);
    },
    ...options,
  });
  // A client that drops its connection emits this, which would otherwise end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
