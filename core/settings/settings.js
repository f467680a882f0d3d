import { getTypeGroup } from '../itemTypes/itemTypes.js';

export const LANGUAGES = ['en', 'it'];
export const MAX_SPREAD_PCT = 50;

/** The account's settings. The `…ByGroup` maps hold overrides, keyed by type group. */
export const DEFAULT_SETTINGS = {
  defaultBuySpreadPct: 5,
  defaultSellSpreadPct: 3,
  buySpreadPctByGroup: {},
  sellSpreadPctByGroup: {},
  currency: 'EUR',
  language: 'en',
  timezone: 'Europe/Rome',
  quietStart: null,
  quietEnd: null,
  profitNoticeEnabled: true,
};

export function getSellSpreadPct(settings, typeId) {
  return settings.sellSpreadPctByGroup[getTypeGroup(typeId)] ?? settings.defaultSellSpreadPct;
}

export function getBuySpreadPct(settings, typeId) {
  return settings.buySpreadPctByGroup[getTypeGroup(typeId)] ?? settings.defaultBuySpreadPct;
}
