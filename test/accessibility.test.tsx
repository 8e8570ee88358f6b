import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { openTab, press, renderApp, renderFreshApp } from './renderApp';

const TABS = ['Dashboard', 'Food', 'Supplies', 'Shopping', 'Emergency'];

/** Each path is the controls to press from the Dashboard. Every screen on the way is checked. */
const PATHS = [
  [/^Your plan/],
  [/^Last 6 weeks/, /^January 11 – 17/],
  [/^Use soon/],
  ['Close week'],
  ['Food', 'Sort'],
  ['Food', 'Count stock'],
  ['Food', /^Rice/, 'Edit', /^Unit/],
  ['Food', /^Rice/, 'Move stock'],
  ['Food', /^Rice/, 'Used some'],
  ['Food', 'Add food', 'Scan barcode', 'Type the barcode'],
  ['Supplies', 'Add supplies', 'Browse suggestions'],
  ['Shopping', 'Generate list', 'Add to list'],
  ['Shopping', 'Generate list', 'In the store', 'Aisle order'],
  ['Shopping', 'Generate list', 'Tick all', 'Confirm purchases', 'Done'],
  ['Shopping', 'Scan receipt', 'Take photo', 'Done'],
  ['Emergency', /^Family kit/, 'Edit'],
  ['Emergency', /^Drinking water/],
  ['Settings', 'Household'],
  ['Settings', 'Currency'],
  ['Settings', 'Weekly reminder'],
  ['Settings', 'Subscribed', 'Privacy'],
  ['Settings', 'Import backup'],
  ['Settings', 'Import spreadsheet'],
  ['Settings', 'Erase all data'],
  ['Settings', 'About Putby'],
];

function isControl(element) {
  const { type, props } = element;
  const isInteractive =
    type === 'TextInput' ||
    !!(props.onClick ?? props.onPress ?? props.onValueChange);
  return (
    typeof type === 'string' &&
    isInteractive &&
    !isHiddenFromAccessibility(element) &&
    props.accessible !== false
  );
}

function findUnlabelledControls() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  expect(controls).not.toEqual([]);
  return controls
    .filter(control => {
      const { props } = control;
      const hasRole =
        control.type === 'TextInput' || (props.role ?? props.accessibilityRole);
      const hasName =
        (props['aria-label'] ?? props.accessibilityLabel) ||
        within(control).queryAllByText(/\S/, { includeHiddenElements: true })
          .length > 0;
      return !hasRole || !hasName;
    })
    .map(control => Object.keys(control.props).join(' '));
}

test.each(PATHS.map(path => [path.join(' → '), path]))(
  'every control has a role and a name along %s',
  async (_, path) => {
    await renderApp({
      items: [{ reserveQty: 30, shelfLifeMonths: 3 }, { name: 'Oats' }],
      emergencyItems: [{}],
      prepare: session => session.simulateWeeks(1),
    });
    for (const name of path) {
      await (TABS.includes(name) ? openTab(name) : press(name));
      expect(findUnlabelledControls()).toEqual([]);
    }
  },
);

test('every control has a role and a name during setup', async () => {
  await renderFreshApp();
  for (const name of ['Get started', 'Save', 'Close']) {
    expect(findUnlabelledControls()).toEqual([]);
    await press(name);
  }
});
