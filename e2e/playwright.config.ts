import {defineConfig} from '@playwright/test';
import {findChromium} from '../dev/findChromium';
import {databaseName, ports, previewUrl, toolsUrl} from './support/addresses';

const viteOptions = '--config dev/vite.config.mjs --logLevel error';
const serverOptions = {
  cwd: '..',
  env: ports,
  timeout: 600_000,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
};

export default defineConfig({
  outputDir: '../build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: 4,
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: {width: 390, height: 844},
    timezoneId: 'Africa/Lagos',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A page closes before V8's optimizing compilers would repay their CPU time.
      args: ['--disable-gpu', '--disable-quic', '--js-flags=--max-opt=1'],
    },
  },
  projects: [
    // The files that test animations turn motion back on.
    {
      name: 'tests',
      testMatch: '*.spec.ts',
      fullyParallel: true,
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
    {name: 'screenshots', testMatch: '*.screenshots.ts'},
  ],
  webServer: [
    {
      ...serverOptions,
      command: `go -C server run ./dev/cmd/devserver -reset -database ${databaseName}`,
      url: `${toolsUrl}/panel`,
    },
    {
      ...serverOptions,
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
      url: previewUrl,
    },
  ],
});
