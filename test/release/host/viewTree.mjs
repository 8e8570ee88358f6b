// Queries over the committed nodes of Fabric.mjs.

const INACTIVE_SCREEN_STATE = 0;

export const isScrollView = ({ name }) => name.endsWith('ScrollView');

export const isTextInput = ({ name }) => name.includes('TextInput');

export const isModal = ({ name }) => name.endsWith('ModalHostView');

const isWindowOverlay = ({ name }) => name === 'RNSFullWindowOverlay';

/** Returns `nodes` and their descendants in document order. */
export function listNodes(nodes, getChildren = node => node.children) {
  const result = [];
  const visitNode = node => {
    result.push(node);
    getChildren(node).forEach(visitNode);
  };
  nodes.forEach(visitNode);
  return result;
}

function getForegroundChildren({ name, children }) {
  if (name === 'RNSScreenStack') return children.slice(-1);
  return children.filter(
    ({ props }) =>
      props.display !== 'none' && props.activityState !== INACTIVE_SCREEN_STATE,
  );
}

/** Returns the nodes that a user can reach: those of the top dialog, modal or screen, and toasts. */
export function listForegroundNodes(rootNodes) {
  const nodes = listNodes(rootNodes, getForegroundChildren);
  const overlays = nodes.filter(isWindowOverlay);
  const topLayer =
    overlays.findLast(({ props }) => props.accessibilityContainerViewIsModal) ??
    nodes.findLast(isModal);
  if (!topLayer) return nodes;
  const layers = new Set([topLayer, ...overlays]);
  return listNodes([...layers], getForegroundChildren);
}

/** Returns the text of each paragraph among `nodes`, with every kind of space as U+0020. */
export function listParagraphs(nodes) {
  return nodes
    .filter(({ name }) => name === 'RCTText')
    .map(paragraph =>
      listNodes(paragraph.children)
        .map(({ props }) => props.text ?? '')
        .join('')
        .replace(/\s/g, ' '),
    );
}

export const getRole = ({ props }) => props.role ?? props.accessibilityRole;

export function getAccessibleName(node) {
  const label = node.props.accessibilityLabel?.replace(/\s/g, ' ');
  return label ?? listParagraphs(listNodes([node])).join(' ');
}
