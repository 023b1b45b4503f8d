import {allowSignedIn, defineCase} from '../support/caseBuilders.js';

export default [defineCase('GET /me', allowSignedIn(200))];
