import { AppError } from '../../../core/errors/appError.js';

/** Records each message in `sentMails`. While `isFailing` is true, it rejects as SMTP would. */
function createFakeMailer() {
  const mailer = {
    sentMails: [],
    isFailing: false,
    async sendMail(mail) {
      if (mailer.isFailing) {
        throw new AppError('mailFailed', 'the fake mailer has isFailing set');
      }
      mailer.sentMails.push(mail);
    },
    getLastCode: () => mailer.sentMails.at(-1).text.match(/\d{6}/)[0],
    getIncorrectCode: () => (mailer.getLastCode() === '000000' ? '000001' : '000000'),
  };
  return mailer;
}

export function createFakeAccountAdapters() {
  return { mailer: createFakeMailer() };
}
