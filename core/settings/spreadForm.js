// The spreads form holds text as `{ sell, buy }`, each keyed by 'default' and by type group.
import { collectErrors, hasErrors } from '../items/fieldValidators.js';
import { TYPE_GROUPS } from '../itemTypes/itemTypes.js';
import { formatDecimalInput, parseMeasurementInput } from '../text/decimal.js';
import { MAX_SPREAD_PCT } from './settings.js';

export function createSpreadFormValues(settings, decimalSeparator) {
  function formatSide(defaultPct, pctByGroup) {
    const entries = [
      ['default', defaultPct],
      ...TYPE_GROUPS.map((group) => [group, pctByGroup[group] ?? null]),
    ];
    return Object.fromEntries(
      entries.map(([key, percent]) => [key, formatDecimalInput(percent, decimalSeparator, 4)]),
    );
  }

  return {
    sell: formatSide(settings.defaultSellSpreadPct, settings.sellSpreadPctByGroup),
    buy: formatSide(settings.defaultBuySpreadPct, settings.buySpreadPctByGroup),
  };
}

export function validateSpreadFormValues(values) {
  const sides = Object.entries(values).map(([side, textByKey]) => {
    const codes = Object.entries(textByKey).map(([key, text]) => [key, validateSpread(key, text)]);
    return [side, collectErrors(Object.fromEntries(codes))];
  });
  return Object.fromEntries(sides.filter(([, errors]) => hasErrors(errors)));
}

/** Returns the settings fields of valid `values`. A blank override is omitted; 0 is kept. */
export function parseSpreadFormValues({ sell, buy }) {
  return {
    defaultSellSpreadPct: parseMeasurementInput(sell.default),
    defaultBuySpreadPct: parseMeasurementInput(buy.default),
    sellSpreadPctByGroup: parseOverrides(sell),
    buySpreadPctByGroup: parseOverrides(buy),
  };
}

function validateSpread(key, text) {
  const percent = parseMeasurementInput(text);
  if (percent === null) {
    return key === 'default' ? 'required' : undefined;
  }
  return percent >= 0 && percent <= MAX_SPREAD_PCT ? undefined : 'spreadOutOfRange';
}

function parseOverrides(textByGroup) {
  const entries = TYPE_GROUPS.map((group) => [group, parseMeasurementInput(textByGroup[group])]);
  return Object.fromEntries(entries.filter(([, percent]) => percent !== null));
}
