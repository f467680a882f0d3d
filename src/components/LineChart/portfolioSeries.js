import { BRAND_COLORS, HERO_COLORS } from '../../theme/colors.js';

// The portfolio's two lines, for a chart on the navy gradient.
export const VALUE_SERIES = {
  key: 'marketValueCents',
  color: BRAND_COLORS.chartGold,
  hasArea: true,
};
export const COST_SERIES = {
  key: 'costCents',
  color: HERO_COLORS.textMuted,
  isDashed: true,
  isStepped: true,
};
