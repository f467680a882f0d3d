// A block is `{ height, content }`. It is never split across pages.
import { markup } from './markup.js';
import { BODY_FONT, CONTENT_WIDTH, HEADING_HEIGHT, estimateTextHeight } from './pageMetrics.js';

const SUMMARY_HEIGHT = 156;
const NOTICE_PADDING = 24;
const PARAGRAPH_GAP = 5;

/** `headline`, `aside` and each of `figures` is `{ label, text, detail?, color? }`. */
export function buildSummaryBlock({ headline, aside, figures }) {
  const renderFigure = ({ label, text, color }) =>
    markup`<div><small>${label}</small><b class="${color}">${text}</b></div>`;
  return {
    height: SUMMARY_HEIGHT,
    content: markup`
      <div class="row headline">
        <div class="flexible">${headline.label}<b>${headline.text}</b></div>
        <div class="numeric">${aside.label}<b>${aside.text}</b>${aside.detail}</div>
      </div>
      <div class="row figures">${figures.map(renderFigure)}</div>`,
  };
}

export function buildNoticeBlock(title, text) {
  const textHeight = estimateTextHeight(text, CONTENT_WIDTH - NOTICE_PADDING, BODY_FONT);
  return {
    height: NOTICE_PADDING + BODY_FONT.lineHeight + textHeight,
    content: markup`<div class="notice warning"><b>${title}</b><p>${text}</p></div>`,
  };
}

/** Each of `paragraphs` is `{ title?, text }`. */
export function buildTextBlock(heading, paragraphs) {
  const getHeight = ({ title = '', text }) =>
    estimateTextHeight(`${title}. ${text}`, CONTENT_WIDTH, BODY_FONT) + PARAGRAPH_GAP;
  const renderParagraph = ({ title, text }) =>
    markup`<p class="paragraph">${title && markup`<b>${title}.</b> `}${text}</p>`;
  return {
    height: paragraphs.reduce((sum, paragraph) => sum + getHeight(paragraph), HEADING_HEIGHT),
    content: markup`<h2>${heading}</h2>${paragraphs.map(renderParagraph)}`,
  };
}
