import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { renderWithProviders } from '@/test/render-with-providers';

import { useDiscardGuard } from './use-discard-guard';

function EditorScreen({ hasUnsavedChanges = true }) {
  const { leaveScreen } = useDiscardGuard(hasUnsavedChanges);
  return (
    <FormScreen title="Editor">
      <Button label="Save" onPress={leaveScreen} />
    </FormScreen>
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('leaves without a confirmation when nothing has changed', async () => {
  await renderWithProviders(<EditorScreen hasUnsavedChanges={false} />);

  await pressButton('Back');

  expect(screen.queryByText('Editor')).toBeNull();
});

test('stays on the screen when the user keeps editing', async () => {
  await renderWithProviders(<EditorScreen />);
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

test('leaves when the user discards the changes', async () => {
  await renderWithProviders(<EditorScreen />);
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByText('Editor')).toBeNull();
});

test('leaveScreen skips the confirmation', async () => {
  await renderWithProviders(<EditorScreen />);

  await pressButton('Save');

  expect(screen.queryByText('Editor')).toBeNull();
});

test('leaveScreen does not navigate after the user has left', async () => {
  const onSave = jest.fn();
  function SlowEditorScreen() {
    const { leaveScreen } = useDiscardGuard(false);
    return (
      <FormScreen title="Editor">
        <Button label="Save" onPress={() => onSave(leaveScreen)} />
      </FormScreen>
    );
  }
  await renderWithProviders(<SlowEditorScreen />);
  await pressButton('Save');
  await pressButton('Back');
  const [leaveScreen] = onSave.mock.lastCall;
  const onNavigate = jest.fn();

  leaveScreen(onNavigate);

  expect(onNavigate).not.toHaveBeenCalled();
});
