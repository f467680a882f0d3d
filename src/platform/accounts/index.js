import { appSwitcher } from './appSwitcher.js';
import { biometrics } from './biometrics.js';

export const accountPlatform = { appSwitcher, biometrics };
