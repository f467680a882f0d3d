import { buildWidgetValue } from '../../../core/widget/widgetValue.js';
import { selectWidgetInputs } from '../../store/widgetSelectors.js';
import { createSerialQueue } from '../async/serialQueue.js';
import { buildWidgetLabels } from './widgetLabels.js';

/** Publishes the current value. Until the user's data is loaded, the stored value stays as it is. */
export async function publishWidgetValue({ store, i18n, backend, widget }) {
  const inputs = selectWidgetInputs(store.getState());
  if (inputs.state === null) {
    return;
  }
  const value = buildWidgetValue({
    ...inputs,
    priceUrl: backend.getFunctionUrl('getLatestPrices'),
    labels: buildWidgetLabels(i18n.getFixedT(inputs.language), inputs.valueKind),
  });
  await widget.publishValue(value);
}

/**
 * Publishes after every store change that affects the value. The work runs after the dispatch, so
 * an error never reaches its caller. A failed write is retried on the next action or clock tick.
 */
export function startWidgetPublisher(services) {
  const { store, reportError } = services;
  const runSerially = createSerialQueue();
  let publishedInputs = null;

  async function publishIfChanged() {
    const inputs = selectWidgetInputs(store.getState());
    if (inputs !== publishedInputs) {
      await publishWidgetValue(services);
      publishedInputs = inputs;
    }
  }

  function schedulePublish() {
    runSerially(publishIfChanged).catch(reportError);
  }

  schedulePublish();
  return store.subscribe(schedulePublish);
}
