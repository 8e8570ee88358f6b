import {
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Button } from './Button';
import { CheckRow } from './CheckRow';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

test('has no button role without onPress', () => {
  render(<ListRow title="Rice" />);
  expect(screen.queryByRole('button')).toBeNull();
});

test('keeps its control outside its own touch target', () => {
  const control = <Button label="Move" onPress={jest.fn()} />;
  render(<ListRow title="Rice" onPress={jest.fn()} control={control} />);
  const row = screen.getByRole('button', { name: 'Rice' });
  expect(within(row).queryByText('Move')).toBeNull();
  expect(screen.getByRole('button', { name: 'Move' })).toBeOnTheScreen();
});

test.each([
  ['checkbox', CheckRow],
  ['switch', SwitchRow],
])('a %s row exposes and toggles its state', (role, Row) => {
  const onChange = jest.fn();
  render(<Row title="Rice" checked onChange={onChange} />);
  fireEvent.press(screen.getByRole(role, { name: 'Rice', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});
