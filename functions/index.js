import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../core/account/documentPaths.js';
import { createAccountAdapters } from './accounts/adapters.js';
import { createAlertAdapters } from './alerts/adapters.js';
import { createAssistantAdapters } from './assistant/adapters.js';
import { createAttachmentAdapters } from './attachments/adapters.js';
import { createBillingAdapters } from './billing/adapters.js';
import { createBaseContext } from './createBaseContext.js';
import { createFunctions } from './createFunctions.js';
import { createInvoiceAdapters } from './invoices/adapters.js';
import { createNewsAdapters } from './news/adapters.js';
import { createPriceAdapters } from './prices/adapters.js';

// SECRET_SETTINGS is one Secret Manager secret: a JSON object of the settings that hold credentials.
setGlobalOptions({ region: FUNCTIONS_REGION, secrets: ['SECRET_SETTINGS'] });
const settings = { ...process.env, ...JSON.parse(process.env.SECRET_SETTINGS ?? '{}') };
const baseContext = createBaseContext(initializeApp());

// Firebase deploys each member of this group as `api-<name>`.
export const api = createFunctions({
  ...baseContext,
  ...createAccountAdapters(settings, baseContext),
  ...createAlertAdapters(settings, baseContext),
  ...createAssistantAdapters(settings, baseContext),
  ...createAttachmentAdapters(settings, baseContext),
  ...createBillingAdapters(settings, baseContext),
  ...createInvoiceAdapters(settings, baseContext),
  ...createNewsAdapters(settings, baseContext),
  ...createPriceAdapters(settings, baseContext),
});
