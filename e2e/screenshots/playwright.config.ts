import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

export default defineConfig(base, {
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results',
  testIgnore: [],
  use: { locale: 'fr-FR', deviceScaleFactor: 1.5 },
});
