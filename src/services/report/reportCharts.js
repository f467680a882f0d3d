import { downsamplePoints } from '../../../core/charts/downsample.js';
import { LIGHT_COLORS } from '../../theme/colors.js';
import { markup } from '../printing/markup.js';
import { HEADING_HEIGHT } from '../printing/pageMetrics.js';

const TREND = { width: 380, height: 160, top: 14, bottom: 142 };
const LEGEND_HEIGHT = 20;
const MAX_POINT_COUNT = 400;
const GRID_INTERVAL_COUNT = 4;
const GOLD = LIGHT_COLORS.series.gold;

/** The trend beside the breakdown by type. With fewer than two `trendPoints` there is no trend. */
export function buildChartsBlock({ trendPoints, typeBreakdown, showsCosts }, { t, formatters }) {
  const trend = trendPoints.length >= 2 && renderTrend(trendPoints, showsCosts, { t, formatters });
  return {
    height: HEADING_HEIGHT + TREND.height + LEGEND_HEIGHT,
    content: markup`<div class="charts">${trend}${renderBreakdown(typeBreakdown, { t, formatters })}</div>`,
  };
}

/** Returns a round number of which GRID_INTERVAL_COUNT multiples cover `maximum`. */
function getGridStep(maximum) {
  const minimumStep = Math.max(1, maximum / GRID_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return Math.ceil(minimumStep / magnitude) * magnitude;
}

function renderTrend(allPoints, showsCosts, { t, formatters }) {
  const { formatMoney, formatDate, displayUnitsPerEur } = formatters;
  const points = downsamplePoints(allPoints, 'marketValueCents', MAX_POINT_COUNT);
  const [startMs, endMs] = [points[0], points.at(-1)].map(({ date }) => Date.parse(date));
  const highCents = Math.max(
    1,
    ...points.flatMap((point) => [point.marketValueCents, showsCosts ? point.costCents : 0]),
  );
  const centsPerUnit = 100 / displayUnitsPerEur;
  const stepCents = getGridStep(highCents / centsPerUnit) * centsPerUnit;
  const intervalCount = Math.ceil(highCents / stepCents);

  const getX = ({ date }) =>
    ((TREND.width * (Date.parse(date) - startMs)) / (endMs - startMs)).toFixed(1);
  const getY = (cents) =>
    (TREND.bottom - ((TREND.bottom - TREND.top) * cents) / (stepCents * intervalCount)).toFixed(1);
  const valuePath = points
    .map((point) => `${getX(point)} ${getY(point.marketValueCents)}`)
    .join('L');
  const costSteps = points.map((point) => `H${getX(point)}V${getY(point.costCents)}`).join('');
  const renderGridLine = (cents) => markup`
    <path d="M0 ${getY(cents)}H${TREND.width}" stroke="${LIGHT_COLORS.border}"/>
    <text y="${getY(cents) - 4}">${formatMoney(cents, { fractionDigits: 0 })}</text>`;
  const costLine = markup`
    <path d="M0 ${getY(points[0].costCents)}${costSteps}" stroke="${LIGHT_COLORS.primary}" stroke-dasharray="3 2"/>`;

  return markup`
    <div>
      <h2>${t('report.trend')}</h2>
      <svg width="${TREND.width}" height="${TREND.height}" fill="none">
        <path d="M${valuePath}V${TREND.bottom}H0z" fill="${LIGHT_COLORS.accentBackground}"/>
        ${Array.from({ length: intervalCount }, (_, index) => renderGridLine((index + 1) * stepCents))}
        <path d="M0 ${TREND.bottom}H${TREND.width}" stroke="${LIGHT_COLORS.outline}" stroke-width="0.5"/>
        <path d="M${valuePath}" stroke="${GOLD}" stroke-width="1.8" stroke-linejoin="round"/>
        ${showsCosts && costLine}
        <text y="${TREND.height - 4}">${formatDate(points[0].date)}</text>
        <text x="${TREND.width}" y="${TREND.height - 4}" text-anchor="end">${formatDate(points.at(-1).date)}</text>
      </svg>
      <div class="row">
        ${renderLegendEntry(GOLD, t('report.marketValue'))}
        ${showsCosts && renderLegendEntry(LIGHT_COLORS.primary, t('report.cost'))}
      </div>
    </div>`;
}

function renderBreakdown(typeBreakdown, { t, formatters }) {
  let startPct = 0;
  // A circle of this radius has a circumference of 100, so dash lengths are percentages.
  const arcs = typeBreakdown.map(({ group, sharePct }) => {
    const dashPattern = `0 ${startPct} ${sharePct} 100`;
    startPct += sharePct;
    return markup`<circle r="${50 / Math.PI}" stroke="${LIGHT_COLORS.typeGroups[group]}" stroke-dasharray="${dashPattern}"/>`;
  });
  const legendEntries = typeBreakdown.map(({ group, sharePct }) =>
    renderLegendEntry(
      LIGHT_COLORS.typeGroups[group],
      t(`common.typeGroups.${group}`),
      formatters.formatPercent(sharePct),
    ),
  );
  return markup`
    <div class="breakdown">
      <h2>${t('report.byType')}</h2>
      <div class="row" style="height: ${TREND.bottom}px">
        <svg width="104" height="104" viewBox="-20 -20 40 40">
          <g transform="rotate(-90)" fill="none" stroke-width="7">${arcs}</g>
        </svg>
        <div class="flexible">${legendEntries}</div>
      </div>
    </div>`;
}

function renderLegendEntry(color, label, value) {
  return markup`
    <div class="row legend">
      <svg width="8" height="8"><circle cx="4" cy="4" r="4" fill="${color}"/></svg>
      <span class="flexible">${label}</span><b>${value}</b>
    </div>`;
}
