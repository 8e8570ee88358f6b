import assert from 'node:assert/strict';
import { VIEWPORT_FRAME } from './metrics.mjs';
import {
  getAccessibleName,
  getRole,
  isModal,
  isScrollView,
  isTextInput,
  listForegroundNodes,
  listParagraphs,
} from './viewTree.mjs';

const SCROLL_CONTENT_HEIGHT = 1_000_000;

const matchesName = (name, pattern) =>
  typeof pattern === 'string' ? name === pattern : pattern.test(name);

const containsText = (text, pattern) =>
  typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text);

/** Starts the app on `device` and waits for its first screen. */
export async function launchApp(device) {
  const app = new AppDriver(device);
  await app.relaunch();
  return app;
}

/**
 * Drives the foreground of the app as a user does. A name is a RegExp, or a
 * string that equals the accessible name. Each async method settles the app.
 */
export class AppDriver {
  #device;
  #textEventCount = 0;

  constructor(device) {
    this.#device = device;
  }

  get #fabric() {
    return this.#device.runtime.fabric;
  }

  /** Kills the app and starts it again, at `time` if given. */
  async relaunch({ time } = {}) {
    if (time) this.#device.clock.setTime(time);
    this.#device.startProcess();
    await this.#device.settle();
  }

  listNodes() {
    return listForegroundNodes(this.#fabric.rootNodes);
  }

  /** Returns the foreground text, one paragraph per line. */
  getText() {
    return listParagraphs(this.listNodes()).join('\n');
  }

  /** `pattern` is a substring or a RegExp. */
  assertText(pattern) {
    if (containsText(this.getText(), pattern)) return;
    assert.fail(`No text matches ${pattern}.\n${this.describeScreen()}`);
  }

  assertNoText(pattern) {
    if (!containsText(this.getText(), pattern)) return;
    assert.fail(`Unexpected text ${pattern}.\n${this.describeScreen()}`);
  }

  /** Returns the last match, since a sheet or footer follows the content that it covers. */
  findByRole(role, name) {
    const node = this.listNodes().findLast(
      candidate =>
        (isTextInput(candidate) ? 'textbox' : getRole(candidate)) === role &&
        matchesName(getAccessibleName(candidate), name),
    );
    if (node) return node;
    assert.fail(`No ${role} has name ${name}.\n${this.describeScreen()}`);
  }

  getFieldValue(label) {
    return this.findByRole('textbox', label).props.text ?? '';
  }

  /** Lists the foreground's text and controls, for failure messages and debugging. */
  describeScreen() {
    const controls = this.listNodes()
      .filter(node => getRole(node) || isTextInput(node))
      .map(
        node => `${getRole(node) ?? 'textbox'} "${getAccessibleName(node)}"`,
      );
    const text = this.getText().replaceAll('\n', ' | ');
    return `Text: ${text}\nControls: ${controls.join(', ')}`;
  }

  /** Sends a touch to `node` without settling, for double taps and timing. */
  dispatchTap(node) {
    const touch = {
      identifier: 0,
      target: node.tag,
      timestamp: this.#device.clock.uptimeMs,
      pageX: 1,
      pageY: 1,
      locationX: 1,
      locationY: 1,
    };
    const dispatchTouch = (type, touches) =>
      this.#fabric.dispatchDiscreteEvent(node, type, {
        ...touch,
        touches,
        changedTouches: [touch],
      });
    dispatchTouch('topTouchStart', [touch]);
    dispatchTouch('topTouchEnd', []);
  }

  async press(name, role = 'button') {
    const node = this.findByRole(role, name);
    assert.ok(
      !node.props.accessibilityState?.disabled,
      `The ${role} with name ${name} is disabled.`,
    );
    this.dispatchTap(node);
    await this.#device.settle();
  }

  openTab(name) {
    return this.press(name, 'tab');
  }

  /** Sends a text input event of `type` to `field` without settling. */
  dispatchText(field, type, text) {
    const eventCount = ++this.#textEventCount;
    this.#fabric.dispatchDiscreteEvent(field, type, { text, eventCount });
  }

  /** Focuses the field, replaces its text and leaves it. */
  async fillField(label, text) {
    const field = this.findByRole('textbox', label);
    for (const type of ['topFocus', 'topChange', 'topEndEditing', 'topBlur']) {
      this.dispatchText(field, type, text);
      await this.#device.settle(0);
    }
    await this.#device.settle();
  }

  /** Scrolls the first scroll view, so that a virtualised list renders the rows at `offset`. */
  async scrollTo(offset) {
    const { width, height } = VIEWPORT_FRAME;
    const scrollView = this.listNodes().find(isScrollView);
    this.#fabric.dispatchEvent(scrollView, 'topScroll', {
      contentOffset: { x: 0, y: offset },
      contentSize: { width, height: SCROLL_CONTENT_HEIGHT },
      layoutMeasurement: { width, height },
    });
    await this.#device.settle();
  }

  /** Android's back button. A `Modal` is a dialog window, which consumes it before the activity. */
  async pressBack() {
    assert.ok(!this.#device.isIos, 'pressBack requires platform android.');
    const modal = this.listNodes().findLast(isModal);
    if (modal) this.#fabric.dispatchDiscreteEvent(modal, 'topRequestClose');
    else this.#device.runtime.emitDeviceEvent('hardwareBackPress');
    await this.#device.settle();
  }
}
