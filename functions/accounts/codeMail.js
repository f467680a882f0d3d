import { CODE_LIFETIME_MINUTES } from '../../core/account/verificationCode.js';

const ENGLISH_TEXTS = {
  subject: 'Your Zecchino code',
  introductions: {
    signIn: 'Enter this code in Zecchino to sign in:',
    enableTwoFactor: 'Enter this code in Zecchino to turn on two-step verification:',
    disableTwoFactor: 'Enter this code in Zecchino to turn off two-step verification:',
  },
  validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
  warning: 'If you did not ask for it, change your Zecchino password now.',
};

const ITALIAN_TEXTS = {
  subject: 'Il tuo codice Zecchino',
  introductions: {
    signIn: 'Inserisci questo codice in Zecchino per accedere:',
    enableTwoFactor:
      'Inserisci questo codice in Zecchino per attivare la verifica in due passaggi:',
    disableTwoFactor:
      'Inserisci questo codice in Zecchino per disattivare la verifica in due passaggi:',
  },
  validity: `Vale una sola volta, per ${CODE_LIFETIME_MINUTES} minuti. Non comunicarlo a nessuno.`,
  warning: 'Se non l’hai richiesto tu, cambia subito la password di Zecchino.',
};

/** The subject omits the code, because a locked phone shows it in a notification. */
export function buildCodeMail({ code, purpose, language }) {
  const { subject, introductions, validity, warning } =
    language === 'it' ? ITALIAN_TEXTS : ENGLISH_TEXTS;
  return { subject, text: [introductions[purpose], code, validity, warning].join('\n\n') };
}
