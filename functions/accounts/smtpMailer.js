import { createTransport } from 'nodemailer';
import { AppError } from '../../core/errors/appError.js';

const DEFAULT_TIMEOUT_MS = 15_000;
const IMPLICIT_TLS_PORT = 465;

/**
 * Sends plain-text mail. Returns null when `host` or `from` is not set. `timeoutMs` limits each
 * step of the SMTP exchange. Error messages never include an address or the message.
 */
export function createSmtpMailer({
  host,
  port,
  user,
  password,
  from,
  isTlsRequired = true,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  if (!host || !from) {
    return null;
  }
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: isTlsRequired,
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function sendMail({ to, subject, text }) {
    try {
      // An address object is one recipient, whereas a string is parsed as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (error) {
      throw new AppError('mailFailed', `SMTP delivery failed with ${error.code}`);
    }
  }

  return { sendMail };
}
