import {allowAnyHr, defineCase} from '../support/caseBuilders.js';

export default [defineCase('GET /admin/export', allowAnyHr(200))];
