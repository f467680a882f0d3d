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
import { readDeploymentSettings } from './settings.js';

setGlobalOptions({
  region: FUNCTIONS_REGION,
  secrets: ['SECRET_SETTINGS'],
  // An idle instance uses about 110 MB, and it serves up to 80 requests at a time.
  memory: '512MiB',
  // A new project's Cloud Run quota can reject the default of 100.
  maxInstances: 10,
});
const settings = readDeploymentSettings(process.env);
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
