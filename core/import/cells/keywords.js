import { findMatchingKey, normalizeCell } from './cell.js';

const ORIGIN_PATTERNS = {
  inheritance: /\b(eredit|succession|lascito|inherit|bequest)/,
  gift: /\b(regal|don[oi]\b|donat|donazion|gift|present\b)/,
  purchase: /\b(acquist|acq\b|compr[aeo]|purchas|bought|buy\b)/,
};

const OTHER_METAL_PATTERN =
  /\b(argent[oi]|silver|arg|xag|platino|platinum|xpt|palladio|palladium|xpd|rodio|rhodium|rame|copper|bronz[oe]|ottone|brass|acciaio|steel|nichel|nickel|placcat[oaie]|plated|dorat[oaie]|gilded|gilt)\b|\b(ag|pt|pd)\.? ?(\d{3}\b|$)/;
// These name a gold coin's theme or a dealer, not its metal.
const THEME_PATTERN =
  /(platinum|silver) jubilee|giubileo d(i |')(platino|argento)|\b(ubs|suisse|heraeus|umicore|degussa) ag\b/;
const GOLD_PATTERN = /\b(oro|gold|au|xau|\d\d? ?kt?)(?![a-z])/;
const SALE_PATTERN = /\b(vendit[ae]|vendut[oaie]|vendo|cedut[oaie]|cessione|sold|sell|sales?)\b/;
const NOT_SOLD_PATTERN = /\b(non?|not|in|da|for|to) (vend|sold|sale|sell)/;
// "Venduta da Bolaffi" and "sold with its box" describe the purchase.
const SOLD_REMARK_PATTERN =
  /\b(vendut[oaie]|sold)\b(?! (da|dall?[aoe]?|con|come|in [a-z]+|by|with|as|out)\b)/;
const NO_AMOUNT_PATTERN =
  /^(\?+|n\.?d|sconosciut[oa]|ignot[oa]|non noto|unknown|gratis|gratuit[ao]|free|inclus[aeio]|included|nessun[ao]|none|no)$/;
const AFFIRMATIVE_PATTERN = /^(si|s|yes|y|x|true|vero)$|[1-9]/;

/** Returns 'purchase', 'inheritance', 'gift' or null. */
export function parseOriginCell(cell) {
  return findMatchingKey(ORIGIN_PATTERNS, cell);
}

export function mentionsOtherMetal(cell) {
  const text = normalizeCell(cell);
  return (
    OTHER_METAL_PATTERN.test(text) && OTHER_METAL_PATTERN.test(text.replace(THEME_PATTERN, ''))
  );
}

export function mentionsGold(cell) {
  return GOLD_PATTERN.test(normalizeCell(cell));
}

export function mentionsSale(cell) {
  const text = normalizeCell(cell);
  return SALE_PATTERN.test(text) && !NOT_SOLD_PATTERN.test(text);
}

/** Tests free text, a name or a note, for a remark that the item is no longer held. */
export function hasSoldRemark(cell) {
  return SOLD_REMARK_PATTERN.test(normalizeCell(cell)) && mentionsSale(cell);
}

/** Tests for a word that users write where an amount is unknown or was not charged. */
export function statesNoAmount(cell) {
  return NO_AMOUNT_PATTERN.test(normalizeCell(cell));
}

/** Reads a cell under a header such as "Sold" or "Sale date": a yes, a date or a count is a sale. */
export function parseSoldCell(cell) {
  return AFFIRMATIVE_PATTERN.test(normalizeCell(cell)) || mentionsSale(cell);
}
