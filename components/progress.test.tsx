import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { ProgressBar } from './ProgressBar';
import { ProgressRing } from './ProgressRing';

const getFillView = () =>
  screen.getByRole('progressbar').find(node => {
    return node.type === 'View' && node.props.role === undefined;
  });

test.each([
  [0.5, 50],
  [1.7, 100],
  [-1, 0],
  [NaN, 0],
])('the bar draws and exposes progress %p as %p%%', (progress, percent) => {
  render(<ProgressBar label="Coverage" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: percent,
  });
  expect(getFillView()).toHaveStyle({ width: `${percent}%` });
});

function changeProgress(animationKey) {
  render(<ProgressBar label="Coverage" progress={0.2} animationKey="rice" />);
  screen.rerender(
    <ProgressBar label="Coverage" progress={0.9} animationKey={animationKey} />,
  );
}

test('the bar animates from its previous value under the same animationKey', () => {
  changeProgress('rice');
  const { style } = screen.UNSAFE_getByType(Animated.View).props;
  expect(StyleSheet.flatten(style)).toMatchObject({
    width: '90%',
    animationName: { from: { width: '20%' } },
  });
});

test('the bar does not animate when animationKey changes', () => {
  changeProgress('oats');
  expect(screen.UNSAFE_queryByType(Animated.View)).toBeNull();
  expect(getFillView()).toHaveStyle({ width: '90%' });
});

test('the ring exposes its figure', () => {
  render(<ProgressRing label="Reserve" progress={0.42} valueText="42%" />);
  expect(
    screen.getByRole('progressbar', { name: 'Reserve' }),
  ).toHaveAccessibilityValue({ now: 42, text: '42%' });
});
