// Captures every scene in scenes/ to build/screenshots, and fails on an axe violation or a console error.
import { mkdirSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { createDriver } from '../browser/createDriver.mjs';
import { mirrorPage } from '../browser/mirrorPage.mjs';
import { startPreview } from '../browser/startPreview.mjs';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_MS = 500;
const SCHEME_CHANGE_MS = 200;
const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
};

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    widths: { type: 'string', default: '390,320' },
    schemes: { type: 'string', default: 'light,dark' },
    'font-scale': { type: 'string' },
    locale: { type: 'string' },
    workers: { type: 'string', default: '2' },
  },
});

/** A scene file exports flows. A flow opens the preview with `query`, and `run` calls `capture` for each state. */
async function loadFlows() {
  const directory = new URL('scenes/', import.meta.url);
  const flows = [];
  for (const fileName of readdirSync(directory)) {
    const area = fileName.replace('.mjs', '');
    const { FLOWS } = await import(new URL(fileName, directory));
    flows.push(...FLOWS.map(flow => ({ ...flow, area })));
  }
  const matchesFilter = ({ area, name }) =>
    filters.some(filter => `${area}/${name}`.startsWith(filter));
  return filters.length > 0 ? flows.filter(matchesFilter) : flows;
}

async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: AXE_PATH });
  }
  return page.evaluate(async tags => {
    const options = {
      runOnly: tags,
      resultTypes: ['violations'],
      elementRef: true,
    };
    const { violations } = await window.axe.run('body', options);
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(
          ({ element }) =>
            id !== 'label-content-name-mismatch' || !isClipped(element),
        )
        .map(node => `axe ${id}: ${node.html.slice(0, 200)}`),
    );

    /** axe compares a name with the text in view only, so it misjudges a row that a scroll view cuts off. */
    function isClipped(element) {
      const { top, bottom } = element.getBoundingClientRect();
      for (
        let parent = element.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const bounds = parent.getBoundingClientRect();
        const isScrollView = getComputedStyle(parent).overflowY === 'auto';
        if (isScrollView && (top < bounds.top || bottom > bounds.bottom))
          return true;
      }
      return false;
    }
  }, AXE_TAGS);
}

async function runFlow(preview, flow, width) {
  const { 'font-scale': fontScale, locale } = options;
  const openPage = query =>
    preview.openPage(
      { ...flow.query, ...(fontScale && { fontScale }), ...query },
      { ...VIEWPORTS[width], deviceScaleFactor: 2 },
    );
  const { page, problems } = await openPage(locale && { locale });
  const englishPage = locale && (await openPage()).page;
  const drivenPage = englishPage ? mirrorPage(englishPage, page) : page;
  let captureCount = 0;

  async function capture(state) {
    // react-native-web misses a change of colour scheme that arrives during a render.
    await page.waitForTimeout(SETTLE_MS);
    for (const colorScheme of options.schemes.split(',')) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SCHEME_CHANGE_MS);
      const variant = [locale, width, colorScheme, fontScale && `x${fontScale}`]
        .filter(Boolean)
        .join('-');
      const directory = `${OUTPUT_DIRECTORY}/${variant}`;
      mkdirSync(directory, { recursive: true });
      await page.screenshot({ path: `${directory}/${flow.area}-${state}.png` });
      const violations = await findViolations(page);
      problems.push(
        ...violations.map(
          violation => `${state}, ${colorScheme}: ${violation}`,
        ),
      );
      captureCount += 1;
    }
  }

  try {
    await flow.run({ ...createDriver(drivenPage), capture });
  } catch (error) {
    problems.push(error.message);
  }
  await page.close();
  await englishPage?.close();
  const label = `${flow.area}/${flow.name} at ${width} pt`;
  console.log(
    `${problems.length > 0 ? 'FAIL' : 'ok  '} ${label}: ${captureCount} screenshots`,
  );
  for (const problem of new Set(problems)) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const tasks = (await loadFlows()).flatMap(flow =>
  options.widths.split(',').map(width => ({ flow, width })),
);
const preview = await startPreview();
async function runWorker() {
  for (let task = tasks.shift(); task; task = tasks.shift()) {
    await runFlow(preview, task.flow, task.width);
  }
}
try {
  await Promise.all(Array.from({ length: Number(options.workers) }, runWorker));
} finally {
  await preview.stop();
}
