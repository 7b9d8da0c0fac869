import { screen, userEvent } from '@testing-library/react-native';

import { AdminGuard } from '@/components/more/admin-guard';
import type { UserRole } from '@/lib/api/generated';
import { fakeServer } from '@/test/fake-server';
import { renderWithProviders } from '@/test/render-with-providers';
import { buildUser } from '@/test/session-factories';

import { OpeningHoursScreen } from './opening-hours-screen';

const MONDAY = { weekday: 0, opens: '08:00', closes: '12:00' };
const HOURS = { items: [MONDAY], timezone: 'Europe/Amsterdam', isOpen: false, nextChangeAt: null };

async function renderScreen(role: UserRole = 'admin') {
  fakeServer.setResponse('GET /opening-hours', HOURS);
  fakeServer.setResponse('PUT /opening-hours', HOURS);
  fakeServer.setResponse('GET /closures', { items: [] });
  await renderWithProviders(
    <AdminGuard>
      <OpeningHoursScreen />
    </AdminGuard>,
    { user: buildUser({ role }) },
  );
}

test('saves a second interval on the same day', async () => {
  await renderScreen();
  await userEvent.press(await screen.findByRole('button', { name: 'Add hours on Monday' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  const [request] = fakeServer.getRequests('PUT /opening-hours');
  expect(request?.body.items).toEqual([MONDAY, { weekday: 0, opens: '13:00', closes: '16:00' }]);
});

test('keeps the edits when saving fails', async () => {
  await renderScreen();
  fakeServer.failNextRequest('PUT /opening-hours', { status: 503, code: 'service_unavailable' });
  await userEvent.press(await screen.findByRole('switch', { name: 'Sunday' }));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/The server is unavailable/);
  expect(screen.getByRole('switch', { name: 'Sunday' })).toBeChecked();
});

test('shows an agent no editor', async () => {
  await renderScreen('agent');

  expect(screen.getByText('Only admins can change this')).toBeOnTheScreen();
});
