import { createAccountFunctions } from './accounts/index.js';
import { createAlertFunctions } from './alerts/index.js';
import { createAssistantFunctions } from './assistant/index.js';
import { createAttachmentFunctions } from './attachments/index.js';
import { createBillingFunctions } from './billing/index.js';
import { createInvoiceFunctions } from './invoices/index.js';
import { createItemFunctions } from './items/index.js';
import { createNewsFunctions } from './news/index.js';
import { createPriceFunctions } from './prices/index.js';
import { createWidgetFunctions } from './widget/index.js';

/** `context` is `{ firestore, auth, clock }` plus the adapters that the entry point provides. */
export function createFunctions(context) {
  return {
    ...createAccountFunctions(context),
    ...createAlertFunctions(context),
    ...createAssistantFunctions(context),
    ...createAttachmentFunctions(context),
    ...createBillingFunctions(context),
    ...createInvoiceFunctions(context),
    ...createItemFunctions(context),
    ...createNewsFunctions(context),
    ...createPriceFunctions(context),
    ...createWidgetFunctions(context),
  };
}
