import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../core/account/documentPaths.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevContext } from './createDevContext.js';

setGlobalOptions({ region: FUNCTIONS_REGION });

export const api = createFunctions(createDevContext());
