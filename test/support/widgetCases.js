import { readFileSync } from 'node:fs';

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mergeJson(base, overrides) {
  if (!isObject(base) || !isObject(overrides)) {
    return overrides;
  }
  const entries = Object.keys(overrides).map((key) => [key, mergeJson(base[key], overrides[key])]);
  return { ...base, ...Object.fromEntries(entries) };
}

/** Returns `{ name, input, expected }` for each case, with the defaults merged into `input`. */
export function readDisplayCases() {
  const { defaults, cases } = JSON.parse(readFileSync('modules/widget/displayCases.json', 'utf8'));
  return cases.map((displayCase) => ({
    ...displayCase,
    input: mergeJson(defaults, displayCase.input),
  }));
}
