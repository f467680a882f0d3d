export const BIOMETRIC_ICONS = { fingerprint: 'fingerprint', face: 'face-recognition' };
