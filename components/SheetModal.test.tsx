import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { useState } from 'react';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { SheetModal } from './SheetModal';
import { ToastProvider } from './toast/ToastProvider';
import { useToast } from './toast/useToast';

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

test('closing a nested sheet blocks touches on the outer one', () => {
  openNestedSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'Rice' }));
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByTestId('touchBlocker')).toBeOnTheScreen();
});

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const { showSuccess } = useToast();
  function saveAndClose() {
    setIsOpen(false);
    showSuccess('Saved', { label: 'Undo', onPress: jest.fn() });
  }
  return isOpen ? (
    <SheetModal title="Move" onClose={jest.fn()}>
      <Button label="Save" onPress={saveAndClose} />
    </SheetModal>
  ) : (
    <Button label="Open" onPress={() => setIsOpen(true)} />
  );
}

function saveInSheet() {
  render(<ScreenWithSheet />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('closing a sheet blocks touches for the length of a double tap', () => {
  saveInSheet();
  act(() => jest.advanceTimersByTime(300));
  expect(screen.getByTestId('touchBlocker')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(50));
  expect(screen.queryByTestId('touchBlocker')).toBeNull();
});

test('opening a sheet hides the previous toast', () => {
  saveInSheet();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(screen.queryByText('Saved')).toBeNull();
});
