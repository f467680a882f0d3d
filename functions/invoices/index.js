import { defineCallable } from '../callables/defineCallable.js';
import { readInvoice } from './readInvoice.js';

export function createInvoiceFunctions(context) {
  return {
    readInvoice: defineCallable(context, readInvoice, {
      feature: 'invoiceScan',
      timeoutSeconds: 90,
      memory: '512MiB',
      concurrency: 10,
    }),
  };
}
