import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const DISABLED_CHROMIUM_FEATURES = [
  // These preload address bar pages, which costs about 0.5 s of CPU for each browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own, so these repeat its entries for requests and navigation.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

// A test runs at phone width unless it is tagged @desktop (desktop only) or @responsive (both).
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    {
      name: 'desktop',
      grep: /@desktop|@responsive/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
