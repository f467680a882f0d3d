async function printMail({ to, subject, text }) {
  console.log(`E-mail to ${to}: ${subject}\n${text.replaceAll('\n\n', '\n')}`);
}

export function createDevAccountAdapters() {
  return { mailer: { sendMail: printMail } };
}
