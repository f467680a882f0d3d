import { buildWidgetDisplay } from '../../core/widget/widgetDisplay.js';

/** Returns the value in the fake shared storage, or null if none was published. */
export function readWidgetValue({ widgetModule }) {
  return widgetModule.writtenValues.at(-1) ?? null;
}

/**
 * Returns what the widget would display now, with its `portfolio` and `quote` texts at the top
 * level: `{ state, url, valueText, captionText, priceText, footerText, messageText, … }`.
 */
export function readWidgetDisplay(services, size = 'small') {
  const { portfolio, quote, ...display } = buildWidgetDisplay({
    value: readWidgetValue(services),
    nowMs: services.clock.now(),
    size,
    neverOpenedText: services.i18n.t('widget.labels.neverOpened'),
  });
  return { ...display, ...portfolio, ...quote };
}
