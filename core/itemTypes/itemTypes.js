import presets from './presets.json' with { type: 'json' };

export const CUSTOM_TYPE_ID = 'custom';

/** Spread overrides, filters, artwork and the breakdown chart are keyed by type group. */
export const TYPE_GROUPS = [
  'sovereign',
  'marengo',
  'krugerrand',
  'maple_leaf',
  'american_eagle',
  'other_coin',
  'bar',
  'custom',
];

/** `[{ id, group, names: { en, it }, grossWeightGrams, purity, fineGoldGrams, aliases }]` */
export const PRESET_TYPES = presets;

const PRESETS_BY_ID = new Map(PRESET_TYPES.map((preset) => [preset.id, preset]));

export function findPresetType(typeId) {
  return PRESETS_BY_ID.get(typeId);
}

export function getTypeGroup(typeId) {
  return PRESETS_BY_ID.get(typeId)?.group ?? 'custom';
}

/** Returns 'coin', 'bar' or 'custom'. */
export function getTypeKind(typeId) {
  const group = getTypeGroup(typeId);
  return group === 'bar' || group === 'custom' ? group : 'coin';
}

/** Returns the fields that an item copies from its preset. */
export function getPresetFields(preset, language) {
  return {
    typeId: preset.id,
    name: preset.names[language],
    grossWeightGrams: preset.grossWeightGrams,
    purity: preset.purity,
    fineGoldGrams: preset.fineGoldGrams,
  };
}

/** Returns the type and weight fields of a custom item. */
export function getCustomFields({ grossWeightGrams, purity }) {
  return {
    typeId: CUSTOM_TYPE_ID,
    grossWeightGrams,
    purity,
    fineGoldGrams: grossWeightGrams * purity,
  };
}
