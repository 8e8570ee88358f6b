import { render, screen } from '@testing-library/react-native';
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

test.each([
  ['keeps', 'rice', true],
  ['replaces', 'oats', false],
])(
  'the bar %s its fill when animationKey goes from rice to %s',
  (_, key, isSameView) => {
    render(<ProgressBar label="Coverage" progress={0.2} animationKey="rice" />);
    const initialFill = getFillView();
    screen.rerender(
      <ProgressBar label="Coverage" progress={0.9} animationKey={key} />,
    );
    expect(getFillView() === initialFill).toBe(isSameView);
  },
);

test('the ring exposes its figure', () => {
  render(<ProgressRing label="Reserve" progress={0.42} valueText="42%" />);
  expect(
    screen.getByRole('progressbar', { name: 'Reserve' }),
  ).toHaveAccessibilityValue({ now: 42, text: '42%' });
});
