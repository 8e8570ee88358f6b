import { ROW_FRAME, VIEWPORT_FRAME } from './metrics.mjs';
import { isScrollView, listNodes } from './viewTree.mjs';

const EVENT_PRIORITY = {
  discrete: 2,
  continuous: 8,
  default: 32,
  idle: 268435456,
};

const cloneNode = (node, changedProps, children) => ({
  ...node,
  props: changedProps ? { ...node.props, ...changedProps } : node.props,
  children,
});

const containsScrollView = node =>
  isScrollView(node) || node.children.some(containsScrollView);

/** FlashList virtualises only when its viewport is taller than its rows. */
const getFrame = node =>
  containsScrollView(node) ? VIEWPORT_FRAME : ROW_FRAME;

/** The native half of the renderer. It keeps the committed tree of `{ tag, name, props, children }` nodes. */
export class Fabric {
  rootNodes = [];
  commitCount = 0;
  #runtime;
  #eventHandler;
  #eventPriority = EVENT_PRIORITY.default;
  #mountedTags = new Set();
  #visitedNodes = new WeakSet();
  #mountListeners = [];

  constructor(runtime) {
    this.#runtime = runtime;
  }

  install({ global }) {
    global.__nativeComponentRegistry__hasComponent = () => true;
    global.nativeFabricUIManager = this.#createUIManager();
    this.#registerDomModule();
    this.addMountListener(node => {
      if (!node.props.onLayout) return;
      this.dispatchEvent(node, 'topLayout', { layout: getFrame(node) });
    });
  }

  /** `listener` receives each node once, in the macrotask after its first commit. */
  addMountListener(listener) {
    this.#mountListeners.push(listener);
  }

  dispatchEvent(node, type, payload = {}) {
    this.#runtime.runTask(() =>
      this.#eventHandler(node.instanceHandle, type, {
        target: node.tag,
        ...payload,
      }),
    );
  }

  /** Dispatches user input, whose updates React renders synchronously. */
  dispatchDiscreteEvent(node, type, payload) {
    this.#eventPriority = EVENT_PRIORITY.discrete;
    this.dispatchEvent(node, type, payload);
    this.#eventPriority = EVENT_PRIORITY.default;
  }

  /** A commit clones each changed node and its ancestors, so a visited node has no new descendant. */
  #notifyMountListeners(nodes) {
    for (const node of nodes) {
      if (this.#visitedNodes.has(node)) continue;
      this.#visitedNodes.add(node);
      if (!this.#mountedTags.has(node.tag)) {
        this.#mountedTags.add(node.tag);
        this.#mountListeners.forEach(listener => listener(node));
      }
      this.#notifyMountListeners(node.children);
    }
  }

  #createUIManager() {
    return {
      createNode: (tag, name, _rootTag, props, instanceHandle) => ({
        tag,
        name,
        props: props ?? {},
        instanceHandle,
        children: [],
      }),
      cloneNodeWithNewChildren: node => cloneNode(node, null, []),
      cloneNodeWithNewProps: (node, props) =>
        cloneNode(node, props, [...node.children]),
      cloneNodeWithNewChildrenAndProps: (node, props) =>
        cloneNode(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet, child) => childSet.push(child),
      completeRoot: (_rootTag, childSet) => {
        this.rootNodes = childSet;
        this.commitCount++;
        this.#runtime.scheduleTask(() =>
          this.#notifyMountListeners(this.rootNodes),
        );
      },
      registerEventHandler: handler => {
        this.#eventHandler = handler;
      },
      findShadowNodeByTag_DEPRECATED: tag =>
        listNodes(this.rootNodes).find(node => node.tag === tag),
      dispatchCommand() {},
      sendAccessibilityEvent() {},
      setIsJSResponder() {},
      configureNextLayoutAnimation() {},
      unstable_DiscreteEventPriority: EVENT_PRIORITY.discrete,
      unstable_ContinuousEventPriority: EVENT_PRIORITY.continuous,
      unstable_DefaultEventPriority: EVENT_PRIORITY.default,
      unstable_IdleEventPriority: EVENT_PRIORITY.idle,
      unstable_getCurrentEventPriority: () => this.#eventPriority,
    };
  }

  #registerDomModule() {
    const getRectangle = node => Object.values(getFrame(node));
    this.#runtime.registerModule('NativeDOMCxx', {
      linkRootNode: () => ({}),
      getParentNode: () => null,
      getBoundingClientRect: getRectangle,
      measure: (node, onSuccess) => onSuccess(...getRectangle(node), 0, 0),
      measureInWindow: (node, onSuccess) => onSuccess(...getRectangle(node)),
      measureLayout: (node, _ancestor, _onFailure, onSuccess) =>
        onSuccess(...getRectangle(node)),
      setNativeProps() {},
    });
  }
}
