// Flows find controls by their English names. To run one in another language, an English page
// resolves each locator, and the action is repeated at the same DOM position in the translated page.

const LOCATOR_METHOD_PATTERN = /^(getBy.+|locator|filter|first|last|nth)$/;
const ACTION_METHOD_PATTERN =
  /^(click|dispatchEvent|fill|press|focus|hover|evaluate|scrollIntoViewIfNeeded)$/;

/**
 * Runs in the page. A step counts only siblings of its role, since decorations mount at different times.
 * An input counts only inputs, since a currency symbol precedes it in some locales.
 */
function getSelector(element) {
  const steps = [];
  for (let node = element; node.parentElement; node = node.parentElement) {
    const role = node.getAttribute('role');
    const nameTest = node.localName === 'input' ? 'input' : '*';
    const siblings = [...node.parentElement.children].filter(
      sibling =>
        sibling.matches(nameTest) &&
        (!role || sibling.getAttribute('role') === role),
    );
    const index = siblings.indexOf(node);
    const followingCount = siblings.length - 1 - index;
    // A virtualized list that is scrolled to its end starts at a different row in each language.
    const isListEnd = siblings.length > 15 && followingCount < 3;
    const position = isListEnd ? `last() - ${followingCount}` : index + 1;
    steps.unshift(`${nameTest}${role ? `[@role="${role}"]` : ''}[${position}]`);
  }
  return `xpath=/html/${steps.join('/')}`;
}

/** Calls `method` on both targets, and returns the first one's result. */
async function callBoth(targets, method, values) {
  const [result] = await Promise.all(
    targets.map(target => target[method](...values)),
  );
  return result;
}

const mirrorMethods = (...targets) =>
  new Proxy(
    {},
    {
      // Without a `then`, the mirror can be the value of a promise.
      get: (_, method) =>
        method === 'then'
          ? undefined
          : (...values) => callBoth(targets, method, values),
    },
  );

function mirrorLocator(locator, translatedPage) {
  const findTwin = async () =>
    translatedPage.locator(await locator.evaluate(getSelector));

  function callMethod(method, values) {
    if (LOCATOR_METHOD_PATTERN.test(method)) {
      return mirrorLocator(locator[method](...values), translatedPage);
    }
    if (ACTION_METHOD_PATTERN.test(method)) {
      return findTwin().then(twin => callBoth([locator, twin], method, values));
    }
    if (method === 'all') {
      return locator
        .all()
        .then(matches =>
          matches.map(match => mirrorLocator(match, translatedPage)),
        );
    }
    return locator[method](...values);
  }
  return new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...values) =>
          callMethod(method, values),
    },
  );
}

/** Returns the part of Playwright's `Page` that flows use, acting on both pages. */
export function mirrorPage(englishPage, translatedPage) {
  const pages = [englishPage, translatedPage];
  const root = mirrorLocator(englishPage, translatedPage);

  function addLocale(address) {
    const url = new URL(address);
    url.searchParams.set(
      'locale',
      new URL(translatedPage.url()).searchParams.get('locale'),
    );
    return url.href;
  }

  return {
    getByRole: root.getByRole,
    getByLabel: root.getByLabel,
    getByText: root.getByText,
    locator: root.locator,
    url: root.url,
    viewportSize: root.viewportSize,
    waitForTimeout: root.waitForTimeout,
    evaluate: mirrorMethods(...pages).evaluate,
    mouse: mirrorMethods(...pages.map(page => page.mouse)),
    keyboard: mirrorMethods(...pages.map(page => page.keyboard)),
    async goto(url) {
      await Promise.all([
        englishPage.goto(url),
        translatedPage.goto(addLocale(url)),
      ]);
      // A flow waits for English text only.
      await translatedPage
        .locator('#root')
        .getByRole('heading')
        .first()
        .waitFor();
    },
    waitForEvent: async name =>
      mirrorMethods(
        ...(await Promise.all(pages.map(page => page.waitForEvent(name)))),
      ),
  };
}
