import { screen, userEvent } from '@testing-library/react-native';

import { darkColors } from '@/constants/theme';
import { setAppearancePreference } from '@/lib/theme/appearance-store';
import { fakeServer } from '@/test/fake-server';
import { renderWithProviders } from '@/test/render-with-providers';
import { buildUser } from '@/test/session-factories';

import { MoreScreen } from './more-screen';

beforeEach(() => setAppearancePreference('system'));

test("shows the user's organisation and language", async () => {
  fakeServer.setResponse('GET /organisation', { name: 'Maasveld Verwarming' });

  await renderWithProviders(<MoreScreen />, { user: buildUser({ language: 'nl' }) });

  expect(await screen.findByText('Maasveld Verwarming · Dutch')).toBeOnTheScreen();
});

test('switches to the dark colours when the user selects Dark', async () => {
  await renderWithProviders(<MoreScreen />);
  await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText('More')).toHaveStyle({ color: darkColors.onSurface });
});
