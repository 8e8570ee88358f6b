import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SelectField } from './SelectField';
import { SheetModal } from './SheetModal';
import { ToastProvider } from './toast/ToastProvider';

function openNestedSheet() {
  const onClose = jest.fn();
  const onChange = jest.fn();
  render(
    <SheetModal title="Change this line" onClose={onClose}>
      <SelectField
        label="Item"
        options={[{ value: 'rice', label: 'Rice' }]}
        value={null}
        onChange={onChange}
      />
    </SheetModal>,
    { wrapper: ToastProvider },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Item, Choose' }));
  return { onClose, onChange };
}

test('a nested sheet opens no second native modal', () => {
  openNestedSheet();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a nested sheet hides the outer one from screen readers', () => {
  openNestedSheet();
  expect(screen.queryByRole('button', { name: 'Item, Choose' })).toBeNull();
});

test('a choice in a nested sheet returns to the outer one', () => {
  const { onChange } = openNestedSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'Rice' }));
  expect(onChange).toHaveBeenCalledWith('rice');
  expect(screen.getByRole('button', { name: 'Item, Choose' })).toBeVisible();
});

test('Android back closes only the nested sheet', () => {
  const { onClose } = openNestedSheet();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByRole('radio')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
