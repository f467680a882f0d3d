import { defineCallable } from '../callables/defineCallable.js';
import { deleteItems, undoImport } from './deleteItems.js';
import { getItem } from './getItem.js';
import { importItems } from './importItems.js';
import { restoreBackup } from './restoreBackup.js';

export function createItemFunctions(context) {
  return {
    getItem: defineCallable(context, getItem),
    importItems: defineCallable(context, importItems),
    deleteItems: defineCallable(context, deleteItems),
    undoImport: defineCallable(context, undoImport),
    restoreBackup: defineCallable(context, restoreBackup),
  };
}
