import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test('a title is a heading in the bundled serif font', () => {
  render(<Text variant="title">Food</Text>);
  expect(screen.getByRole('heading')).toHaveStyle({
    fontFamily: 'Fraunces-Bold',
    fontSize: 30,
    lineHeight: 36,
  });
});

test('a figure is not a heading', () => {
  render(<Text variant="figure">49</Text>);
  expect(screen.queryByRole('heading')).toBeNull();
});
