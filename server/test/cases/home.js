import {allowSignedIn, defineCase} from '../support/caseBuilders.js';

export default [defineCase('GET /home', allowSignedIn(200))];
