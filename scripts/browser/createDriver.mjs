const SETTLE_MS = 150;
/** The app blocks input for 350 ms after a sheet closes. A click waits for that by itself, and the wheel does not. */
const INPUT_BLOCK_MS = 350;
const SCROLL_STEP = 250;
const MAX_SCROLL_STEP_COUNT = 20;

/** Drives the preview as a user does: by role and accessible name. A string name must match exactly. */
export function createDriver(page) {
  const findByRole = (role, name) =>
    page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true })
      .last();

  async function press(name, role = 'button') {
    await findByRole(role, name).click();
    await page.waitForTimeout(SETTLE_MS);
  }

  /** Scrolls the screen's body by `distance` points. */
  async function scroll(distance) {
    const { width, height } = page.viewportSize();
    await page.waitForTimeout(INPUT_BLOCK_MS);
    await page.mouse.move(width / 2, height * 0.6);
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(SETTLE_MS);
  }

  return {
    page,
    findByRole,
    press,
    scroll,
    openTab: name => press(name, 'tab'),
    fillField: (label, text) => findByRole('textbox', label).fill(text),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),

    /** Presses a button in a virtualized list, scrolling down until its row is rendered. */
    async pressInList(name) {
      for (let stepCount = 0; stepCount < MAX_SCROLL_STEP_COUNT; stepCount++) {
        if ((await findByRole('button', name).count()) > 0) break;
        await scroll(SCROLL_STEP);
      }
      await press(name);
    },

    /** Presses the button that opens the file picker, and picks a file with this text. */
    async pickFile(buttonName, fileName, text) {
      const chooser = page.waitForEvent('filechooser');
      await press(buttonName);
      const file = {
        name: fileName,
        mimeType: 'text/plain',
        buffer: Buffer.from(text),
      };
      await (await chooser).setFiles(file);
    },

    /** Sets the preview's date and reloads, as a launch on that day. */
    async relaunchOn(date) {
      const url = new URL(page.url());
      url.searchParams.set('date', date);
      await page.goto(url.href);
    },
  };
}
