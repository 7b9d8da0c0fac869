import { expect, test } from './support/fixtures';
import { navigateBack, openConversation } from './support/inbox';
import {
  denyLocationPermission,
  getMap,
  searchAddress,
  selectSharingMode,
  sharePosition,
} from './support/locations';
import { signIn } from './support/session';
import { openMoreEntry, pressButton } from './support/settings';

const SHARING_BANNER = { hasText: 'You are sharing your location' };
const SHARED_LOCATION = { latitude: 51.37, longitude: 6.17, address: 'Parkstraat 31, Venlo' };

test.beforeEach(({ page, organisation }) => signIn(page, organisation.agent));

test('acceptance check 10: only the sharing colleague appears, and sees a banner', async ({
  page,
  colleaguePage,
  organisation,
}) => {
  await selectSharingMode(page, 'Always while signed in');
  await pressButton(page, 'Open team map');
  await expect(page.getByRole('status').filter(SHARING_BANNER)).toBeVisible();
  await expect(getMap(page).getByRole('img')).toHaveAccessibleName('You · now');

  await pressButton(colleaguePage, 'Team map');

  await expect(getMap(colleaguePage).getByRole('img')).toHaveCount(1);
  await expect(colleaguePage.getByRole('listitem')).toContainText(organisation.agent.name);
  await expect(colleaguePage.getByRole('status').filter(SHARING_BANNER)).toBeHidden();
});

test('acceptance check 12: More has no Team map entry while the flag is off', async ({
  page,
  adminApi,
}) => {
  const entries = page.getByRole('button', { name: /^(Team map|Location sharing)/ });
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(entries).toHaveCount(2);

  await adminApi.put('/features/teamMap', { enabled: false });

  await expect(entries).toHaveCount(0);
});

test('an open map closes when the flag goes off', async ({ page, adminApi }) => {
  await openMoreEntry(page, 'Team map');
  await expect(getMap(page)).toBeVisible();

  await adminApi.put('/features/teamMap', { enabled: false });

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('an open map shows a new position', async ({ page, adminApi }) => {
  await pressButton(page, 'Team map');
  await expect(page.getByText('Nobody is sharing right now')).toBeVisible();

  await sharePosition(adminApi, { lat: 51.38, lng: 6.17 });

  await expect(getMap(page).getByRole('img')).toHaveCount(1);
});

test('the inbox header shows that the user is sharing after a restart', async ({ page }) => {
  await selectSharingMode(page, 'Always while signed in');
  await expect(page.getByRole('status').filter(SHARING_BANNER)).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Sharing location/ })).toBeVisible();
});

test('a denied permission keeps the mode off and links to the settings', async ({ page }) => {
  await denyLocationPermission(page);

  await selectSharingMode(page, 'Always while signed in');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Off/ })).toBeChecked();
});

test('an unknown address asks for a tap on the map', async ({ page, adminApi }) => {
  await sharePosition(adminApi, { lat: 51.38, lng: 6.17 });
  await pressButton(page, 'Team map');

  await searchAddress(page, 'Nergensweg 1');
  await pressButton(page, 'Choose on the map');
  await getMap(page).click({ position: { x: 20, y: 20 } });

  await expect(page.getByRole('listitem')).toContainText(/1\.\d km/);
});

test.describe('from a location message', () => {
  test.beforeEach(async ({ page, customer, agentApi, adminApi }) => {
    await sharePosition(adminApi, { lat: 51.38, lng: 6.17 });
    await sharePosition(agentApi, { lat: 51.5, lng: 6.17 });
    await customer.sendMessage('location', SHARED_LOCATION);
    await openConversation(page, customer.name);
    await pressButton(page, 'Find nearest colleague');
  });

  test('the nearest colleague can be assigned', async ({ page, adminApi }) => {
    const nearestRow = page.getByRole('listitem').first();
    await expect(nearestRow).toContainText('1.1 km');

    await nearestRow.getByRole('button', { name: 'Assign' }).click();

    await expect(nearestRow).toContainText('Assigned');
    expect(await adminApi.get('/conversations/counts')).toMatchObject({ assignedToMe: 1 });
  });

  test('a saved location is found by the name of its contact', async ({ page, customer }) => {
    await pressButton(page, 'Save location to contact');
    await expect(page.getByText('Location saved')).toBeVisible();
    await navigateBack(page);
    await navigateBack(page);
    await pressButton(page, 'Team map');

    await searchAddress(page, customer.name);

    await expect(page.getByRole('button', { name: SHARED_LOCATION.address })).toBeVisible();
  });
});
