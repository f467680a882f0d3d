import { createFakePlatform } from '../../../test/fakes/platform/createFakePlatform.js';
import { createPreviewDocumentPlatform } from './documentPlatform.js';
import { createPreviewImportPlatform } from './importPlatform.js';
import { createPreviewPremiumPlatform } from './premiumPlatform.js';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.js';
import { createPreviewToolPlatform } from './toolPlatform.js';

/** The tests' fakes, with browser versions of the visible ones. A person uses it if `isInteractive`. */
export function createPreviewPlatform(scenario, storageMaps) {
  const fakePlatform = createFakePlatform(scenario, storageMaps);
  return {
    ...fakePlatform,
    DateTimePicker: PreviewDateTimePicker,
    ...createPreviewDocumentPlatform(scenario, fakePlatform),
    ...createPreviewImportPlatform(scenario, fakePlatform),
    ...createPreviewPremiumPlatform(scenario, fakePlatform),
    ...createPreviewToolPlatform(scenario, fakePlatform),
  };
}
