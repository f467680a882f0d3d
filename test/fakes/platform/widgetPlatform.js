import { createWidgetClient } from '../../../modules/widget/createWidgetClient.js';

/**
 * The real widget client on a fake native module, which tests reach as `widgetModule`.
 * Scenario keys: `widgetOsName` ('ios' by default, or 'android'), `canPinWidget` (default true)
 * and `isWidgetStorageFailing`.
 */
export function createFakeWidgetPlatform(scenario = {}) {
  const { widgetOsName = 'ios', canPinWidget = true, isWidgetStorageFailing = false } = scenario;
  const widgetModule = {
    /** Every value written so far. Shared storage holds the last. */
    writtenValues: [],
    pinRequestCount: 0,
    isStorageFailing: isWidgetStorageFailing,
    async writeValue(json) {
      if (widgetModule.isStorageFailing) {
        throw new Error('the fake shared storage is not writable');
      }
      widgetModule.writtenValues.push(JSON.parse(json));
    },
    canRequestPin: () => canPinWidget,
    async requestPin() {
      widgetModule.pinRequestCount += 1;
      return canPinWidget;
    },
  };
  return {
    widget: createWidgetClient(widgetModule, widgetOsName),
    widgetModule,
    // This scenario causes errors on purpose, and a logged error would fail the screenshot run.
    ...(isWidgetStorageFailing && { reportError() {} }),
  };
}
