import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DialogProvider } from './DialogProvider';
import { useDialog } from './useDialog';

const DELETE_OPTIONS = { title: 'Delete rice?', confirmLabel: 'Delete' };

const renderDialogHook = () =>
  renderHook(useDialog, { wrapper: DialogProvider }).result.current;

function openDialog(requestAnswer, options = DELETE_OPTIONS) {
  let answer;
  act(() => {
    answer = requestAnswer(options);
  });
  return answer;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s closes the dialog and resolves %p', async (name, expected) => {
  const answer = openDialog(renderDialogHook().confirm);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await answer).toBe(expected);
  expect(screen.queryByText('Delete rice?')).toBeNull();
});

test('choose resolves with the value of the pressed action', async () => {
  const answer = openDialog(renderDialogHook().choose, {
    title: 'Import items',
    actions: [
      { value: 'merge', label: 'Merge' },
      { value: 'replace', label: 'Replace' },
    ],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Replace' }));
  expect(await answer).toBe('replace');
});

test('pressing the backdrop cancels', async () => {
  const answer = openDialog(renderDialogHook().confirm);
  fireEvent.press(
    screen.getByTestId('backdrop', { includeHiddenElements: true }),
  );
  expect(await answer).toBe(false);
});

test('the system dismiss gesture cancels', async () => {
  const answer = openDialog(renderDialogHook().confirm);
  const eventName = Platform.select({
    ios: 'accessibilityEscape',
    android: 'requestClose',
  });
  fireEvent(screen.getByText('Delete rice?'), eventName);
  expect(await answer).toBe(false);
});

test('renders in the container that the platform shows above modals', () => {
  openDialog(renderDialogHook().confirm);
  const Container = Platform.select({ ios: FullWindowOverlay, android: Modal });
  expect(screen.UNSAFE_queryAllByType(Container)).toHaveLength(1);
});

test('a second request cancels the first', async () => {
  const { confirm } = renderDialogHook();
  const answers = [openDialog(confirm), openDialog(confirm)];
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await Promise.all(answers)).toEqual([false, true]);
});
