import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
});
