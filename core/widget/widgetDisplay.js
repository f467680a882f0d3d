// Mirrored by WidgetDisplay.kt and WidgetDisplay.swift. modules/widget/displayCases.json specifies
// all three.
import { HIDDEN_AMOUNT } from '../format/formatters.js';
import { LINKS } from '../links/links.js';
import { isStaleQuote } from '../prices/quotes.js';
import {
  fillTemplate,
  formatMagnitude,
  formatQuoteTime,
  formatSign,
  getRoundedSign,
} from './widgetFormat.js';
import { WIDGET_SCHEMA_VERSION, hasPlanEnded } from './widgetValue.js';

const PART_SEPARATOR = ' · ';
const SENTENCE_SEPARATOR = '. ';
const ARROWS_BY_TONE = { gain: '▲ ', loss: '▼ ', neutral: '' };

/**
 * Returns what a widget of `size` ('small' or 'medium') shows at `nowMs`: either `messageText`, or
 * `portfolio` with `quote` and `chart` where they are available. `value` is the published value or
 * null, and `fetchedPrice` the last response of `getLatestPrices` or null.
 */
export function buildWidgetDisplay({ value, fetchedPrice = null, nowMs, size, neverOpenedText }) {
  if (value?.schemaVersion !== WIDGET_SCHEMA_VERSION) {
    return buildMessage('neverOpened', neverOpenedText, LINKS.dashboard);
  }
  if (value.state === 'signedOut') {
    return buildMessage('signedOut', value.labels.signedOut, LINKS.dashboard);
  }
  if (value.state === 'locked' || hasPlanEnded(value.planEndsAt, nowMs)) {
    return buildMessage('locked', value.labels.locked, LINKS.widget);
  }

  const price = selectNewerPrice(value.price, fetchedPrice);
  const portfolio = buildPortfolio(value, price, size);
  if (!portfolio) {
    return buildMessage('noPrice', value.labels.noPrice, LINKS.dashboard);
  }
  const quote = price && buildQuote(value, price, size, nowMs);
  const isStale = value.state === 'value' && isStaleQuote(price.quotedAt, nowMs);
  return {
    state: isStale ? 'stale' : value.state,
    url: value.state === 'empty' ? LINKS.addItem : LINKS.dashboard,
    accessibilityLabel: joinTexts([portfolio.spokenText, quote?.spokenText], SENTENCE_SEPARATOR),
    messageText: null,
    portfolio,
    quote,
    chart: price && size === 'medium' ? buildChart(value, price) : null,
  };
}

function buildMessage(state, messageText, url) {
  const sections = { portfolio: null, quote: null, chart: null };
  return { state, url, accessibilityLabel: messageText, messageText, ...sections };
}

function selectNewerPrice(publishedPrice, fetchedPrice) {
  if (!publishedPrice || !fetchedPrice) {
    return publishedPrice ?? fetchedPrice;
  }
  return fetchedPrice.quotedAt > publishedPrice.quotedAt ? fetchedPrice : publishedPrice;
}

/** Returns null for holdings that have no price yet: they must not show as 0. */
function buildPortfolio(value, price, size) {
  const { holdings, labels } = value;
  if (value.state === 'hidden') {
    return {
      valueText: HIDDEN_AMOUNT,
      captionText: '',
      tone: 'neutral',
      spokenText: labels.hidden,
    };
  }
  if (value.state === 'empty') {
    const valueText = formatAmount(value, 0, 0);
    const sentences = [fillTemplate(labels.spokenValue, valueText), labels.addItem];
    const spokenText = joinTexts(sentences, SENTENCE_SEPARATOR);
    return { valueText, captionText: labels.addItem, tone: 'neutral', spokenText };
  }
  if (!price) {
    return null;
  }

  const grams = value.valueKind === 'sale' ? holdings.spreadAdjustedGrams : holdings.fineGoldGrams;
  const valueText = formatAmount(value, grams * price.eurPerGram * getUnitsPerEur(value, price), 0);
  const gain = buildGain(value, price, size);
  const sentences = [
    fillTemplate(labels.spokenValue, valueText),
    fillTemplate(labels.spokenGain, gain.text),
  ];
  return {
    valueText,
    captionText: `${ARROWS_BY_TONE[gain.tone]}${gain.text}`,
    tone: gain.tone,
    spokenText: joinTexts(sentences, SENTENCE_SEPARATOR),
  };
}

/** As on the Dashboard, the percentage excludes items whose cost is unknown. */
function buildGain(value, price, size) {
  const { spreadAdjustedGrams, knownCostAdjustedGrams, costCents } = value.holdings;
  const costEur = costCents / 100;
  const amount = (spreadAdjustedGrams * price.eurPerGram - costEur) * getUnitsPerEur(value, price);
  const amountSign = getRoundedSign(amount, 0);
  const amountText = `${formatSign(amountSign)}${formatAmount(value, amount, 0)}`;
  if (costEur <= 0) {
    return { text: amountText, tone: getTone(amountSign) };
  }

  const percent = ((knownCostAdjustedGrams * price.eurPerGram - costEur) / costEur) * 100;
  const percentSign = getRoundedSign(percent, 1);
  const percentText = `${formatSign(percentSign)}${formatMagnitude(percent, 1, value.numberFormat)}%`;
  return size === 'small'
    ? { text: percentText, tone: getTone(percentSign) }
    : { text: `${amountText}${PART_SEPARATOR}${percentText}`, tone: getTone(amountSign) };
}

function buildQuote(value, price, size, nowMs) {
  const { labels, numberFormat } = value;
  const gramText = formatAmount(value, price.eurPerGram * getUnitsPerEur(value, price), 2);
  const ounceText =
    size === 'medium' &&
    fillTemplate(numberFormat.usdTemplate, formatMagnitude(price.usdPerOz, 0, numberFormat));
  const timeText = formatQuoteTime(price.quotedAt, nowMs, labels);
  const footerParts = [
    ounceText && `${ounceText}/oz`,
    isStaleQuote(price.quotedAt, nowMs) ? fillTemplate(labels.asOf, timeText) : timeText,
  ];
  const sentences = [
    fillTemplate(labels.spokenGramPrice, gramText),
    ounceText && fillTemplate(labels.spokenOuncePrice, ounceText),
    fillTemplate(labels.spokenTime, timeText),
  ];
  return {
    priceText: `${gramText}/g`,
    footerText: joinTexts(footerParts, PART_SEPARATOR),
    spokenText: joinTexts(sentences, SENTENCE_SEPARATOR),
  };
}

/** `heights` run from 0 at the month's low to 1 at its high. */
function buildChart(value, price) {
  const series = value.currency === 'USD' ? price.usdPerOzSeries : price.eurPerGramSeries;
  if (series.length < 2) {
    return null;
  }
  const low = Math.min(...series);
  const range = Math.max(...series) - low;
  return {
    titleText: value.labels.chartTitle,
    heights: series.map((point) => (range > 0 ? (point - low) / range : 0.5)),
  };
}

function getUnitsPerEur(value, price) {
  return value.currency === 'USD' ? price.eurUsd : 1;
}

function getTone(sign) {
  if (sign === 0) {
    return 'neutral';
  }
  return sign > 0 ? 'gain' : 'loss';
}

function formatAmount({ numberFormat }, amount, fractionDigits) {
  const digits = formatMagnitude(amount, fractionDigits, numberFormat);
  return fillTemplate(numberFormat.amountTemplate, digits);
}

function joinTexts(texts, separator) {
  return texts.filter(Boolean).join(separator);
}
