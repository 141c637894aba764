import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results',
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
