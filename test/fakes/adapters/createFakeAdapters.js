import { createFakeAccountAdapters } from './accountAdapters.js';
import { createFakeAlertAdapters } from './alertAdapters.js';
import { createFakeAssistantAdapters } from './assistantAdapters.js';
import { createFakeAttachmentAdapters } from './attachmentAdapters.js';
import { createFakeBillingAdapters } from './billingAdapters.js';
import { createFakeInvoiceAdapters } from './invoiceAdapters.js';
import { createFakeNewsAdapters } from './newsAdapters.js';
import { createFakePriceAdapters } from './priceAdapters.js';

export function createFakeAdapters(baseContext) {
  return {
    ...createFakeAccountAdapters(baseContext),
    ...createFakeAlertAdapters(baseContext),
    ...createFakeAssistantAdapters(baseContext),
    ...createFakeAttachmentAdapters(baseContext),
    ...createFakeBillingAdapters(baseContext),
    ...createFakeInvoiceAdapters(baseContext),
    ...createFakeNewsAdapters(baseContext),
    ...createFakePriceAdapters(baseContext),
  };
}
