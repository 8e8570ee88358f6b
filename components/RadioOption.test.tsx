import { fireEvent, render, screen } from '@testing-library/react-native';
import { ChoiceChips } from './ChoiceChips';
import { SegmentedControl } from './SegmentedControl';

const DAY_OPTIONS = [
  { value: 0, label: 'Sun', accessibleName: 'Sunday' },
  { value: 1, label: 'Mon', accessibleName: 'Monday' },
];

test.each([
  ['SegmentedControl', SegmentedControl],
  ['ChoiceChips', ChoiceChips],
])('%s checks the current option and reports a pressed one', (_, Control) => {
  const onChange = jest.fn();
  render(
    <Control label="Day" options={DAY_OPTIONS} value={1} onChange={onChange} />,
  );
  expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
  fireEvent.press(
    screen.getByRole('radio', { name: 'Sunday', checked: false }),
  );
  expect(onChange).toHaveBeenCalledWith(0);
});
