import { createTransport } from 'nodemailer';

import type { EmailContent } from './signInEmail.ts';
import { ApiError } from '../http/apiError.ts';

/** Shorter than the app's 10 s request timeout, so that the app receives the error code. */
const SMTP_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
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
      try {
        await transport.sendMail({ from: sender, to: recipient, ...content });
      } catch (cause) {
        throw new ApiError('emailUnavailable', 'The SMTP server did not accept the email.', {
          cause,
        });
      }
    },
  };
}
