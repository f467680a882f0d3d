import { BRAND_COLORS, HERO_COLORS, LIGHT_COLORS } from '../../theme/colors.js';
import { markup } from './markup.js';
import {
  BLOCK_GAP,
  BODY_FONT,
  CELL_PADDING,
  DETAIL_FONT,
  HEADING_HEIGHT,
  PAGE,
} from './pageMetrics.js';

export const PRINT_STYLES = markup`
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: ${BODY_FONT.size}px/${BODY_FONT.lineHeight}px -apple-system, Roboto, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${LIGHT_COLORS.text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 17px; line-height: 22px; color: ${BRAND_COLORS.navy}; }
  h2 { height: ${HEADING_HEIGHT}px; font-size: 14px; line-height: 20px; color: ${BRAND_COLORS.navy}; }
  small {
    display: block;
    font-size: ${DETAIL_FONT.size}px;
    font-weight: 400;
    line-height: ${DETAIL_FONT.lineHeight}px;
    color: ${LIGHT_COLORS.textMuted};
  }
  svg { display: block; flex: none; }
  svg text { font-size: ${DETAIL_FONT.size}px; fill: ${LIGHT_COLORS.textMuted}; }

  .page {
    position: relative;
    width: ${PAGE.width}px;
    min-height: ${PAGE.height}px;
    padding: 40px ${PAGE.margin}px 36px;
  }
  .page + .page { page-break-before: always; }
  header, footer, .row { display: flex; align-items: center; gap: 10px; }
  header { height: 48px; margin-bottom: ${BLOCK_GAP}px; padding-bottom: 10px; }
  header { border-bottom: 2px solid ${BRAND_COLORS.chartGold}; }
  footer { position: absolute; right: ${PAGE.margin}px; bottom: 16px; left: ${PAGE.margin}px; }
  section { margin-bottom: ${BLOCK_GAP}px; }
  .flexible { flex: 1; }
  .numeric { text-align: right; }
  .gain { color: ${LIGHT_COLORS.gain}; }
  .loss { color: ${LIGHT_COLORS.loss}; }
  .warning { color: ${LIGHT_COLORS.accentText}; }
  .notice { padding: 12px; border-radius: 10px; background: ${LIGHT_COLORS.accentBackground}; }
  .paragraph { padding-bottom: 5px; }

  .headline { height: 96px; padding: 0 24px; border-radius: 14px 14px 0 0; }
  .headline { background: ${BRAND_COLORS.navy}; color: ${HERO_COLORS.textMuted}; }
  .headline b { display: block; font-size: 32px; line-height: 40px; color: ${HERO_COLORS.text}; }
  .headline .numeric b { font-size: 16px; line-height: 24px; color: ${BRAND_COLORS.chartGold}; }
  .figures { height: 60px; padding: 0 24px; justify-content: space-between; }
  .figures { border-radius: 0 0 14px 14px; background: ${LIGHT_COLORS.background}; }
  .figures b { font-size: 14px; line-height: 22px; }

  .charts { display: flex; gap: 36px; }
  .breakdown { width: 282px; }
  .legend { gap: 6px; line-height: 17px; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.horizontal}px; }
  th, td { text-align: left; vertical-align: top; }
  th { background: ${LIGHT_COLORS.surfaceTint}; color: ${LIGHT_COLORS.primary}; }
  td { border-bottom: 1px solid ${LIGHT_COLORS.border}; }
  tr { page-break-inside: avoid; }
  .total td { border-bottom: 0; background: ${LIGHT_COLORS.background}; font-weight: 700; }
`;
