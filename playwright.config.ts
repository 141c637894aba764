import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `serve --single --no-clipboard --listen ${PORT} dev/dist`,
        port: PORT,
        cwd: __dirname,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
