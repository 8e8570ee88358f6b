import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { NumberStepper } from './NumberStepper';

function renderStepper({ initialValue = 2, ...stepperProps } = {}) {
  const onChange = jest.fn();
  function ControlledStepper() {
    const [value, setValue] = useState(initialValue);
    return (
      <NumberStepper
        label="Adults"
        max={20}
        value={value}
        onChange={nextValue => {
          onChange(nextValue);
          setValue(nextValue);
        }}
        {...stepperProps}
      />
    );
  }
  render(<ControlledStepper />);
  return { onChange, input: screen.getByLabelText('Adults') };
}

const getButton = name => screen.getByRole('button', { name });

test('steps without floating-point error', () => {
  const { input } = renderStepper({ initialValue: 0.1, step: 0.2 });
  fireEvent.press(getButton('Increase Adults'));
  expect(input).toHaveDisplayValue('0.3');
});

test('stops a step at min and disables the button', () => {
  const { input } = renderStepper({ min: 1, step: 5 });
  fireEvent.press(getButton('Decrease Adults'));
  expect(input).toHaveDisplayValue('1');
  expect(getButton('Decrease Adults')).toBeDisabled();
});

test('reports a typed value before the input blurs', () => {
  const { input, onChange } = renderStepper({ formatDecimal: String });
  fireEvent.changeText(input, '1,5');
  expect(onChange).toHaveBeenLastCalledWith(1.5);
  expect(input).toHaveDisplayValue('1,5');
});

test('displays max when the typed value exceeds it', () => {
  const { input, onChange } = renderStepper();
  fireEvent.changeText(input, '25');
  expect(onChange).toHaveBeenLastCalledWith(20);
  expect(input).toHaveDisplayValue('20');
});

test('keeps typed digits below min until the input blurs', () => {
  const { input } = renderStepper({ initialValue: 8, min: 5 });
  fireEvent.changeText(input, '1');
  expect(input).toHaveDisplayValue('1');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('5');
});

test('restores the value when an empty input blurs', () => {
  const { input, onChange } = renderStepper();
  fireEvent.changeText(input, '');
  expect(input).toHaveDisplayValue('');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('2');
  expect(onChange).not.toHaveBeenCalled();
});

test.each(['2.5', '-1', 'two'])('rejects %p as an integer', text => {
  const { input, onChange } = renderStepper();
  fireEvent.changeText(input, text);
  expect(input).toHaveDisplayValue('2');
  expect(onChange).not.toHaveBeenCalled();
});
