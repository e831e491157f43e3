import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import { emailSchema } from '../src/auth/authSchemas.ts';

interface InboxMessage {
  recipient: string;
  subject?: string;
  text?: string;
  code?: string;
}

export interface SmtpInbox {
  url: string;
  getLatestMessage(recipient: string): InboxMessage | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It relays nothing. */
export async function startSmtpInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<SmtpInbox> {
  const latestMessages = new Map<string, InboxMessage>();

  async function receiveMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { subject, text } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      const message = { recipient: address, subject, text, code: text?.match(/\b\d{6}\b/)?.[0] };
      // smtp-server decodes an internationalized domain, and lookups use its ASCII form.
      latestMessages.set(emailSchema.parse(address), message);
      onMessage?.(message);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getLatestMessage: (recipient) => latestMessages.get(recipient),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
