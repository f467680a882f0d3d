import { initializeApp } from 'firebase-admin/app';
import { createBaseContext } from '../../functions/createBaseContext.js';
import { PROJECT_ID } from '../emulators/emulatorSettings.js';
import { createDevAccountAdapters } from './adapters/accountAdapters.js';
import { createDevAlertAdapters } from './adapters/alertAdapters.js';
import { createDevAssistantAdapters } from './adapters/assistantAdapters.js';
import { createDevAttachmentAdapters } from './adapters/attachmentAdapters.js';
import { createDevBillingAdapters } from './adapters/billingAdapters.js';
import { createDevInvoiceAdapters } from './adapters/invoiceAdapters.js';
import { createDevNewsAdapters } from './adapters/newsAdapters.js';
import { createDevPriceAdapters } from './adapters/priceAdapters.js';

/** The Functions emulator runs each function in its own process, so adapters share no memory. */
export function createDevContext() {
  const baseContext = createBaseContext(initializeApp({ projectId: PROJECT_ID }));
  return {
    ...baseContext,
    ...createDevAccountAdapters(baseContext),
    ...createDevAlertAdapters(baseContext),
    ...createDevAssistantAdapters(baseContext),
    ...createDevAttachmentAdapters(baseContext),
    ...createDevBillingAdapters(baseContext),
    ...createDevInvoiceAdapters(baseContext),
    ...createDevNewsAdapters(baseContext),
    ...createDevPriceAdapters(baseContext),
  };
}
