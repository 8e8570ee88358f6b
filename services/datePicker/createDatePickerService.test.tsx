import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ToastProvider } from '../../components/toast/ToastProvider';
import { createDatePickerService } from './createDatePickerService';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = createDatePickerService();
const initialDate = new Date(2027, 2, 10);
const selectedDate = new Date(2040, 5, 1);
const onConfirm = jest.fn();
const onCancel = jest.fn();

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const driver = Platform.select({
  ios: {
    getOptions: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirm: () => pressButton('Done'),
    cancel: () => pressButton('Close'),
  },
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    // The dialog reports a value only when it is confirmed.
    confirm: () => {},
    cancel: () => driver.getOptions().onDismiss(),
  },
});

const createPicker = props => (
  <Picker
    mode="date"
    title="Expiry date"
    value={initialDate}
    {...{ onConfirm, onCancel, ...props }}
  />
);
const renderPicker = props =>
  render(createPicker(props), { wrapper: ToastProvider });

function confirmDate(date) {
  act(() => driver.getOptions().onValueChange({}, date));
  driver.confirm();
}

beforeEach(() => jest.clearAllMocks());

it.each(['date', 'time'])('opens in %s mode at the given value', mode => {
  renderPicker({ mode });
  expect(driver.getOptions()).toMatchObject({ mode, value: initialDate });
});

it('confirms the selected date', () => {
  renderPicker();
  confirmDate(selectedDate);
  expect(onConfirm.mock.calls).toEqual([[selectedDate]]);
});

it('cancels without confirming', () => {
  renderPicker();
  driver.cancel();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('stays open across a render and calls the latest callback', () => {
  const onLatestConfirm = jest.fn();
  renderPicker();
  screen.rerender(
    createPicker({ value: new Date(), onConfirm: onLatestConfirm }),
  );
  confirmDate(selectedDate);

  expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
  expect(onLatestConfirm).toHaveBeenCalledWith(selectedDate);
});

if (Platform.OS === 'android') {
  it('closes the dialog on unmount without calling onCancel', () => {
    renderPicker().unmount();
    driver.cancel();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onCancel).not.toHaveBeenCalled();
  });
}
