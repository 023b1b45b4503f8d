import {createRequestRegistry} from '../modules/requests/requestRegistry.js';
import {changeListeners} from './changeListeners.js';
import * as requestHandlers from './requestHandlers.js';

/** The part of every `context` that connects modules which do not import each other. */
export const composition = {
  requestRegistry: createRequestRegistry(Object.values(requestHandlers)),
  changeListeners,
};
