import { fireEvent, render, screen } from '@testing-library/react-native';
import { ToastProvider } from '../../components/toast/ToastProvider';
import { FakeDatePicker } from './FakeDatePicker';

function submitText(mode, text) {
  const { Picker } = new FakeDatePicker();
  const onConfirm = jest.fn();
  const props = { mode, value: new Date(2027, 2, 10), onConfirm };
  render(<Picker title="Choose" {...props} />, { wrapper: ToastProvider });
  fireEvent.changeText(screen.getByLabelText(/^(Date|Time) /), text);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return onConfirm;
}

it.each([
  ['date', '2040-06-01', new Date(2040, 5, 1)],
  ['time', '18:30', new Date(2027, 2, 10, 18, 30)],
])('confirms the %s %s', (mode, text, expected) => {
  expect(submitText(mode, text)).toHaveBeenCalledWith(expected);
});

it.each(['2027-02-30', '27-02-03'])('refuses %s', text => {
  expect(submitText('date', text)).not.toHaveBeenCalled();
  expect(screen.getByText('Enter it like 2027-03-10.')).toBeOnTheScreen();
});
