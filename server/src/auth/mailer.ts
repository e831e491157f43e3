import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { EmailContent } from './signInEmail.ts';
import { ApiError } from '../http/apiError.ts';

/** Shorter than the app's 10 s request timeout, so that the app receives the error code. */
const SMTP_TIMEOUT_MS = 8_000;

const recipientRejectionSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number(),
});

export interface Mailer {
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
}

/** Has no `cause`, because the SMTP response quotes the recipient and would be logged. */
export class RecipientRejectedError extends ApiError {
  constructor(responseCode: number) {
    super(
      'emailUnavailable',
      `The SMTP server rejected the recipient with status ${responseCode}.`,
    );
  }
}

function throwSendError(cause: unknown): never {
  const { data: rejection } = recipientRejectionSchema.safeParse(cause);
  if (rejection) throw new RecipientRejectedError(rejection.responseCode);
  throw new ApiError('emailUnavailable', 'The SMTP server did not accept the email.', { cause });
}

export function createMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(recipient, content) {
      await transport.sendMail({ from: sender, to: recipient, ...content }).catch(throwSendError);
    },
  };
}
