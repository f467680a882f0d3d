import { normalizeText } from '../text/normalizeText.js';
import { createQueryMatcher } from '../text/queryMatcher.js';
import { PRESET_TYPES, TYPE_GROUPS } from './itemTypes.js';

/** Returns the presets whose name in either language, or a nickname, matches `query`, by group. */
export function searchPresets(query) {
  const matchesQuery = createQueryMatcher(query);
  const presets = PRESET_TYPES.filter(({ names, aliases }) =>
    [names.en, names.it, ...aliases].some((name) => matchesQuery(normalizeText(name))),
  );
  return TYPE_GROUPS.flatMap((group) => presets.filter((preset) => preset.group === group));
}
