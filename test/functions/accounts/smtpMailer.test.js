import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createAccountAdapters } from '../../../functions/accounts/adapters.js';
import { createSmtpMailer } from '../../../functions/accounts/smtpMailer.js';

const HOST = '127.0.0.1';
const SENDER = 'Zecchino <codes@example.com>';
const MAIL = { to: 'giulia@example.com', subject: 'Your Zecchino code', text: 'Code 123456' };

let smtpServer = null;

/** Resolves to `{ port, messages }`. `handlers` override the server's options. */
async function startSmtpServer(handlers) {
  const messages = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ user, recipients, source: await text(stream) });
      callback();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');
  return { port: listener.address().port, messages };
}

function createMailer(options) {
  return createSmtpMailer({ host: HOST, from: SENDER, isTlsRequired: false, ...options });
}

afterEach(async () => {
  await new Promise((resolve) => (smtpServer ? smtpServer.close(resolve) : resolve()));
  smtpServer = null;
});

test('delivers the message to its recipient', async () => {
  const { port, messages } = await startSmtpServer();

  await createMailer({ port }).sendMail(MAIL);

  expect(messages[0].recipients).toEqual([MAIL.to]);
  expect(messages[0].source).toMatch(/Subject: Your Zecchino code.*Code 123456/s);
});

test('authenticates with the configured user and password', async () => {
  const { port, messages } = await startSmtpServer({
    onAuth: ({ username, password }, session, callback) =>
      callback(null, { user: `${username}:${password}` }),
  });

  await createMailer({ port, user: 'mailer', password: 'secret' }).sendMail(MAIL);

  expect(messages[0].user).toBe('mailer:secret');
});

test.each([
  ['the greeting', { onConnect() {} }],
  ['the response to the message', { onData: (stream) => stream.resume() }],
])('rejects with mailFailed when %s times out', async (description, handlers) => {
  const { port } = await startSmtpServer(handlers);

  await expect(createMailer({ port, timeoutMs: 400 }).sendMail(MAIL)).rejects.toMatchObject({
    code: 'mailFailed',
    message: 'SMTP delivery failed with ETIMEDOUT',
  });
});

test('reports a rejected recipient without the address', async () => {
  const { port } = await startSmtpServer({
    onRcptTo: ({ address }, session, callback) => callback(new Error(`${address} is unknown`)),
  });

  await expect(createMailer({ port }).sendMail(MAIL)).rejects.toMatchObject({
    code: 'mailFailed',
    message: 'SMTP delivery failed with EENVELOPE',
  });
});

test('rejects with mailFailed when the server rejects the connection', async () => {
  const { port } = await startSmtpServer({
    onConnect: (session, callback) => callback(new Error('service not available')),
  });

  await expect(createMailer({ port }).sendMail(MAIL)).rejects.toMatchObject({ code: 'mailFailed' });
});

test('the production adapter sends nothing to a server without TLS', async () => {
  const { port, messages } = await startSmtpServer();
  const settings = { SMTP_HOST: HOST, SMTP_PORT: String(port), MAIL_FROM: SENDER };

  const delivery = createAccountAdapters(settings).mailer.sendMail(MAIL);

  await expect(delivery).rejects.toMatchObject({ message: 'SMTP delivery failed with ETLS' });
  expect(messages).toEqual([]);
});

test('there is no mailer without SMTP_HOST', () => {
  expect(createAccountAdapters({ MAIL_FROM: SENDER }).mailer).toBeNull();
});
