import {allowAnyone, defineCase} from '../support/caseBuilders.js';

export default [
  defineCase('GET /health', allowAnyone(200)),
  defineCase('HEAD /health', allowAnyone(200)),
];
