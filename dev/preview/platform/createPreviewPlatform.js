import { createFakePlatform } from '../../../test/fakes/platform/createFakePlatform.js';
import { createPreviewAccountPlatform } from './accountPlatform.js';
import { createPreviewAlertPlatform } from './alertPlatform.js';
import { createPreviewDocumentPlatform } from './documentPlatform.js';
import { createPreviewImportPlatform } from './importPlatform.js';
import { createPreviewPremiumPlatform } from './premiumPlatform.js';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.js';
import { createPreviewToolPlatform } from './toolPlatform.js';
import { createPreviewWidgetPlatform } from './widgetPlatform.js';

/** The tests' fakes, with browser versions of the visible ones. A person uses it if `isInteractive`. */
export function createPreviewPlatform(scenario, storageMaps) {
  const fakePlatform = createFakePlatform(scenario, storageMaps);
  return {
    ...fakePlatform,
    DateTimePicker: PreviewDateTimePicker,
    ...createPreviewAccountPlatform(scenario, fakePlatform),
    ...createPreviewAlertPlatform(scenario, fakePlatform),
    ...createPreviewDocumentPlatform(scenario, fakePlatform),
    ...createPreviewImportPlatform(scenario, fakePlatform),
    ...createPreviewPremiumPlatform(scenario, fakePlatform),
    ...createPreviewToolPlatform(scenario, fakePlatform),
    ...createPreviewWidgetPlatform(scenario, fakePlatform),
  };
}
