import baseConfig from '../../../e2e/playwright.config.js';

export default {
  ...baseConfig,
  testMatch: 'recordRelease.js',
  globalSetup: '../../../e2e/support/globalSetup.js',
  timeout: 300_000,
};
