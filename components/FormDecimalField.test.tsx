import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import { parseDecimal } from '../domain/common/decimal';
import { Button } from './Button';
import { FormDecimalField } from './FormDecimalField';

const formSchema = z.object({
  price: z.string().transform(parseDecimal).pipe(z.number('Enter a price')),
});

function PriceForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { price: '' },
  });
  return (
    <>
      <FormDecimalField control={control} name="price" label="Price" />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

test('keeps the typed text and submits the parsed value', async () => {
  const onSubmit = jest.fn();
  render(<PriceForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText('Price'), '2,50');
  await userEvent.press(screen.getByText('Save'));
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('2,50');
  expect(onSubmit).toHaveBeenCalledWith({ price: 2.5 });
});

test('shows and announces a validation error', async () => {
  render(<PriceForm onSubmit={jest.fn()} />);
  await userEvent.press(screen.getByText('Save'));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a price');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Price: Enter a price',
  );
});

test('requests a decimal pad with a Done key', () => {
  render(<PriceForm onSubmit={jest.fn()} />);
  expect(screen.getByLabelText('Price').props).toMatchObject({
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
  });
});
