import { createSmtpMailer } from './smtpMailer.js';

const DEFAULT_SMTP_PORT = 587;

export function createAccountAdapters(settings) {
  return {
    mailer: createSmtpMailer({
      host: settings.SMTP_HOST,
      port: Number(settings.SMTP_PORT || DEFAULT_SMTP_PORT),
      user: settings.SMTP_USER,
      password: settings.SMTP_PASSWORD,
      from: settings.MAIL_FROM,
    }),
  };
}
