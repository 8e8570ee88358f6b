import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { build, preview } from 'vite';

/** The sample households are built relative to this date, a Wednesday. */
const PREVIEW_DATE = '2027-01-13';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ACTION_TIMEOUT_MS = 30_000;

function findChromium() {
  const command = 'command -v chromium chromium-browser google-chrome';
  const path =
    process.env.CHROMIUM_PATH ??
    execFileSync('bash', ['-c', `${command} | head -n 1`])
      .toString()
      .trim();
  if (!path) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return path;
}

/**
 * Builds the preview, serves it on a free loopback port and starts Chromium.
 * The `development` mode includes React's warnings.
 */
export async function startPreview() {
  const mode = 'development';
  process.env.NODE_ENV = mode;
  const config = {
    mode,
    logLevel: 'error',
    build: { outDir: `../build/preview-${mode}`, minify: false },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch({ executablePath: findChromium() });

  /** Opens the preview with empty storage. `problems` collects console errors and warnings. */
  async function openPage(
    query,
    { width = 390, height = 844, ...contextOptions } = {},
  ) {
    const page = await browser.newPage({
      viewport: { width, height },
      locale: 'en-US',
      ...contextOptions,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()))
        problems.push(message.text());
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });

    const parameters = new URLSearchParams({ date: PREVIEW_DATE, ...query });
    await page.goto(`${server.resolvedUrls.local[0]}?${parameters}`);
    await page.locator('#root').getByRole('heading').first().waitFor();
    return { page, problems };
  }

  async function stop() {
    await browser.close();
    await server.close();
  }

  return { openPage, stop };
}
