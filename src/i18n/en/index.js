import * as accounts from './accounts.js';
import * as alerts from './alerts.js';
import * as common from './common.js';
import * as dashboard from './dashboard.js';
import * as documents from './documents.js';
import * as imports from './imports.js';
import * as items from './items.js';
import * as premium from './premium.js';
import * as settings from './settings.js';
import * as sync from './sync.js';
import * as tax from './tax.js';
import * as tools from './tools.js';
import * as widget from './widget.js';

export const CATALOGS = [
  accounts,
  alerts,
  common,
  dashboard,
  documents,
  imports,
  items,
  premium,
  settings,
  sync,
  tax,
  tools,
  widget,
];
