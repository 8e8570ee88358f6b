import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SelectField } from './SelectField';
import { ToastProvider } from './toast/ToastProvider';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'can', label: 'Cans' },
];

function openSelectField(options = UNIT_OPTIONS) {
  const onChange = jest.fn();
  render(
    <SelectField
      label="Unit"
      options={options}
      value="kg"
      onChange={onChange}
    />,
    { wrapper: ToastProvider },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Unit, Kilograms' }));
  return onChange;
}

test('marks the current option', () => {
  openSelectField();
  expect(screen.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
});

test('reports the chosen option and closes the sheet', () => {
  const onChange = openSelectField();
  fireEvent.press(screen.getByRole('radio', { name: 'Cans' }));
  expect(onChange).toHaveBeenCalledWith('can');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('closes without a change on Android back', () => {
  const onChange = openSelectField();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('filters a long list, ignoring case and accents', () => {
  const boxOptions = Array.from({ length: 30 }, (_, index) => ({
    value: `box-${index}`,
    label: `Box ${index}`,
  }));
  openSelectField([
    ...UNIT_OPTIONS,
    ...boxOptions,
    { value: 'tube', label: 'Purée tubes' },
  ]);
  fireEvent.changeText(screen.getByRole('searchbox'), 'PUREE');
  expect(screen.getByRole('radio')).toHaveTextContent('Purée tubes');
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(screen.getByRole('radio', { name: 'Cans' })).toBeOnTheScreen();
});
