import { DAY_MS, getUtcDate } from '../../../core/dates/calendarDate.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../AppText/AppText.js';
import { Row } from '../Layout/Layout.js';

/** Labels the start, the middle and the end of the LineChart of `points`. */
export function TimeAxis({ points }) {
  const { formatDate, formatInstant } = useFormatters();
  const startMs = points[0].timeMs;
  const durationMs = points.at(-1).timeMs - startMs;

  function formatLabel(timeMs) {
    if (durationMs <= DAY_MS) {
      return formatInstant(timeMs, 'weekdayTime');
    }
    return formatDate(getUtcDate(timeMs), durationMs < 90 * DAY_MS ? 'dayMonth' : 'shortMonthYear');
  }

  return (
    <Row aria-hidden justify="space-between">
      {[0, 0.5, 1].map((fraction) => (
        <AppText key={fraction} variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {formatLabel(startMs + fraction * durationMs)}
        </AppText>
      ))}
    </Row>
  );
}
