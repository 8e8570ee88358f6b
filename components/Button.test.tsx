import { render, screen, userEvent } from '@testing-library/react-native';
import tokens from '../theme/colorTokens.json';
import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['busy', 'disabled'])('ignores presses while %s', async state => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [state]: true }} />);
  await userEvent.press(screen.getByRole('button', { [state]: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('is a 52 pt pill in the primary colour', () => {
  render(<Button label="Save" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({
    minHeight: 52,
    backgroundColor: '#2F6144',
  });
  expect(screen.getByText('Save')).toHaveStyle({
    fontFamily: 'PlusJakartaSans-Bold',
    color: tokens.light.onPrimary,
  });
});

test('keeps the same native view when its variant and state change', () => {
  render(<Button label="Save" onPress={jest.fn()} variant="text" disabled />);
  const initialView = screen.getByRole('button');
  screen.rerender(<Button label="Save" onPress={jest.fn()} />);
  expect(screen.getByRole('button') === initialView).toBe(true);
});
