import { act, screen, userEvent } from '@testing-library/react-native';

import { confirmAction } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { renderWithProviders } from '@/test/render-with-providers';

import { AppText } from './app-text';
import { Button } from './button';

test('a toast calls onUndo when the user presses Undo', async () => {
  const onUndo = jest.fn();
  await renderWithProviders(<AppText>Content</AppText>);
  await act(async () => showToast('Conversation closed', { onUndo }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a confirmation resolves with false when the user presses the backdrop', async () => {
  const onResult = jest.fn();
  const confirmDelete = () =>
    confirmAction({ title: 'Delete?', confirmLabel: 'Yes' }).then(onResult);
  await renderWithProviders(<Button label="Delete" onPress={confirmDelete} />);
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await userEvent.press(screen.getByLabelText('Dismiss'));

  expect(onResult).toHaveBeenCalledWith(false);
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('the error boundary mounts the screen again on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  await renderWithProviders(<FailingScreen />);
  shouldThrow = false;
  consoleError.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
