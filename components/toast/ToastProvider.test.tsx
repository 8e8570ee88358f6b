import {
  act,
  fireEvent,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '../Button';
import { StackScreen } from '../Screen';
import { SheetModal } from '../SheetModal';
import { Toast } from './Toast';
import { ToastProvider } from './ToastProvider';
import { useToast } from './useToast';

function renderToastHook(content = null) {
  const wrapper = ({ children }) => (
    <ToastProvider>
      {children}
      {content}
    </ToastProvider>
  );
  return renderHook(useToast, { wrapper }).result.current;
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

test('announces a message and hides it after the timeout', () => {
  const { showSuccess } = renderToastHook();
  act(() => showSuccess('Saved'));
  expect(screen.getByText('Saved')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
  advanceTime(3500);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a new message replaces the current one and restarts the timeout', () => {
  const { showSuccess, showError } = renderToastHook();
  act(() => showSuccess('Saved'));
  advanceTime(3000);
  act(() => showError('Not saved'));
  advanceTime(7000);
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('pressing the action runs it and hides the message', () => {
  const { showSuccess } = renderToastHook();
  const onPress = jest.fn();
  act(() => showSuccess('Deleted', { label: 'Undo', onPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('renders once, inside an open SheetModal', () => {
  const { showError } = renderToastHook(
    <SheetModal title="Unit" onClose={jest.fn()} />,
  );
  act(() => showError('Not saved'));
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(screen.UNSAFE_getAllByType(Toast)).toHaveLength(1);
  expect(modal.getByText('Not saved')).toBeOnTheScreen();
});

test('rises by the height of the pinned footer', () => {
  const footer = <Button label="Save" onPress={jest.fn()} />;
  const { showSuccess } = renderToastHook(<StackScreen footer={footer} />);
  act(() => showSuccess('Saved'));
  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: { layout: { height: 100 } },
  });
  const [container] = screen
    .UNSAFE_getByType(Toast)
    .findAllByType(KeyboardStickyView);
  expect(container.props.style).toMatchObject({ bottom: 120 });
});
