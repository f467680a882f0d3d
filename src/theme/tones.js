/** Pairs of theme color names with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'primary', background: 'surfaceTint' },
  warning: { foreground: 'accentText', background: 'accentBackground' },
  success: { foreground: 'gain', background: 'gainBackground' },
  error: { foreground: 'loss', background: 'lossBackground' },
};

export function getGainColor(value) {
  if (!value) {
    return 'textMuted';
  }
  return value > 0 ? 'gain' : 'loss';
}
