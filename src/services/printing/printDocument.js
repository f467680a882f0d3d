import { PDF_MIME_TYPE } from '../../../core/attachments/attachment.js';
import { BRAND_COLORS } from '../../theme/colors.js';
import { shareContent } from '../storage/shareFile.js';
import { markup } from './markup.js';
import { BLOCK_GAP, CONTENT_HEIGHT, PAGE } from './pageMetrics.js';
import { PRINT_STYLES } from './printStyles.js';
import { buildTableBlocks } from './tableBlocks.js';

const LOGO = markup`
  <svg width="32" height="32" viewBox="0 0 32 32" fill="none" stroke="${BRAND_COLORS.engraving}">
    <circle cx="16" cy="16" r="16" fill="${BRAND_COLORS.chartGold}" stroke="none"/>
    <circle cx="16" cy="16" r="13" stroke-width="0.6"/>
    <path d="M11.5 11.5h8l-7 9h8" stroke-width="2.2" stroke-linejoin="round"/>
  </svg>`;

/**
 * Lays `sections` out on A4 pages and returns the HTML. A section is a block or a table. Each page
 * shows `date` and, unless it is null, the user's `email`.
 */
export function buildDocumentHtml({ title, date, email, footnote, sections }, { t, formatters }) {
  const pages = paginateSections(sections);
  const holderText = email && t('report.holder', { email });
  const dateText = formatters.formatDate(date, 'long');
  const renderPage = (contents, index) => markup`
    <div class="page">
      <header>
        ${LOGO}
        <div class="flexible"><h1>${title}</h1><small>${holderText}</small></div>
        <div class="numeric"><b>Zecchino</b><small>${dateText}</small></div>
      </header>
      ${contents.map((content) => markup`<section>${content}</section>`)}
      <footer>
        <small class="flexible">${footnote}</small>
        <small>${t('report.pageNumber', { number: index + 1, total: pages.length })}</small>
      </footer>
    </div>`;
  return markup`<!doctype html>
    <html lang="${formatters.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${PAGE.width}">
        <title>${title}</title>
        <style>${PRINT_STYLES}</style>
      </head>
      <body>${pages.map(renderPage)}</body>
    </html>`.source;
}

export async function sharePdf(services, { fileName, html }) {
  const content = await services.printer.renderPdf(html);
  await shareContent(services, { fileName, mimeType: PDF_MIME_TYPE, content });
}

function paginateSections(sections) {
  const pages = [[]];
  let availableHeight = CONTENT_HEIGHT;
  for (const section of sections) {
    const blocks = section.columns ? buildTableBlocks(section, availableHeight) : [section];
    for (const block of blocks) {
      if (block.height > availableHeight) {
        pages.push([]);
        availableHeight = CONTENT_HEIGHT;
      }
      pages.at(-1).push(block.content);
      availableHeight -= block.height + BLOCK_GAP;
    }
  }
  return pages;
}
