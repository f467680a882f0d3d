import { createFakeAccountPlatform } from './accountPlatform.js';
import { createFakeAlertPlatform } from './alertPlatform.js';
import { createFakeBasePlatform } from './basePlatform.js';
import { createFakeDocumentPlatform } from './documentPlatform.js';
import { FakeDateTimePicker } from './FakeDateTimePicker.js';
import { createFakeImportPlatform } from './importPlatform.js';
import { createFakePremiumPlatform } from './premiumPlatform.js';
import { createFakeToolPlatform } from './toolPlatform.js';
import { createFakeWidgetPlatform } from './widgetPlatform.js';

/** An in-memory counterpart of src/platform/index.js. Reuse it to simulate a restart. */
export function createFakePlatform(scenario = {}, storageMaps = {}) {
  const basePlatform = createFakeBasePlatform(scenario, storageMaps);
  return {
    ...basePlatform,
    DateTimePicker: FakeDateTimePicker,
    ...createFakeAccountPlatform(scenario, basePlatform),
    ...createFakeAlertPlatform(scenario, basePlatform),
    ...createFakeDocumentPlatform(scenario, basePlatform),
    ...createFakeImportPlatform(scenario, basePlatform),
    ...createFakePremiumPlatform(scenario, basePlatform),
    ...createFakeToolPlatform(scenario, basePlatform),
    ...createFakeWidgetPlatform(scenario, basePlatform),
  };
}
