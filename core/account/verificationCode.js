export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

export function isVerificationCode(value) {
  return typeof value === 'string' && value.length === CODE_LENGTH && /^\d+$/.test(value);
}
