import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/render-with-providers';

import { OptionSheet } from './option-sheet';

async function renderSheet(optionCount) {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  const options = Array.from({ length: optionCount }, (_, value) => ({
    value,
    title: `Option ${value}`,
  }));
  await renderWithProviders(
    <OptionSheet isVisible title="Options" options={options} {...callbacks} />,
  );
  return callbacks;
}

test('reports the value of the pressed option', async () => {
  const { onSelect } = await renderSheet(3);

  await userEvent.press(screen.getByRole('radio', { name: 'Option 2' }));

  expect(onSelect).toHaveBeenCalledWith(2);
});

test('closes on selection', async () => {
  const { onDismiss } = await renderSheet(3);

  await userEvent.press(screen.getByRole('radio', { name: 'Option 0' }));

  expect(onDismiss).toHaveBeenCalled();
});

test('filters a long list by the search query', async () => {
  await renderSheet(40);

  await userEvent.paste(screen.getByLabelText('Search'), '37');

  expect(screen.getByRole('radio')).toHaveTextContent('Option 37');
});

test('says that no option matches the search query', async () => {
  await renderSheet(40);

  await userEvent.paste(screen.getByLabelText('Search'), 'xyz');

  expect(screen.getByText('Nothing matches “xyz”')).toBeOnTheScreen();
});
