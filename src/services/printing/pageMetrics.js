// In CSS pixels. A4 is 794 × 1122; a shorter page absorbs the rounding of each print engine.
export const PAGE = { width: 794, height: 1104, margin: 48 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = 940;
export const BLOCK_GAP = 20;
export const HEADING_HEIGHT = 28;
export const CELL_PADDING = { horizontal: 6, vertical: 4 };

export const BODY_FONT = { size: 11, lineHeight: 15 };
export const DETAIL_FONT = { size: 10, lineHeight: 13 };

// Upper estimates for the system fonts. They include the space lost where a line breaks.
const CHARACTER_WIDTH_EM = 0.53;
const CAPITAL_EXTRA_WIDTH_EM = 0.24;

/** Pages are split before any browser has laid the text out, so its height is an estimate. */
export function estimateTextHeight(text, width, font) {
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const widthEm = text.length * CHARACTER_WIDTH_EM + capitalCount * CAPITAL_EXTRA_WIDTH_EM;
  return Math.ceil((widthEm * font.size) / width) * font.lineHeight;
}
