import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { navigateBack, openConversation, openFolder } from '../support/inbox';
import {
  denyLocationPermission,
  getMap,
  searchAddress,
  selectSharingMode,
} from '../support/locations';
import { seededAccounts, signIn } from '../support/session';
import { pressButton } from '../support/settings';

test('sharing', async ({ page }) => {
  await signIn(page, seededAccounts.fatima);
  await selectSharingMode(page, 'Always while signed in');
  await expect(page.getByText('Last update')).toBeVisible();
  await captureScreen(page, 'sharing');
  await pressButton(page, 'Open team map');
  await expect(getMap(page).getByRole('img', { name: 'You' })).toBeVisible();
  await captureScreen(page, 'map');
  await navigateBack(page);
  await navigateBack(page);
  await captureScreen(page, 'more');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await captureScreen(page, 'inbox');
  await pressButton(page, /^Sharing location/);
  await pressButton(page, 'Stop');
  await expect(page.getByRole('status').filter({ hasText: 'You don’t appear' })).toBeVisible();
});

test('nearest to a shared location', async ({ page, network }) => {
  await signIn(page, seededAccounts.fatima);
  await openFolder(page, 'Assigned');
  await openConversation(page, 'Noor El Idrissi');
  await captureScreen(page, 'location-message');
  await pressButton(page, 'Find nearest colleague');
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'nearest');
  await network.setOffline(true);
  await expect(page.getByText('What you see may be out of date')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('address search', async ({ page }) => {
  await signIn(page, seededAccounts.fatima);
  await pressButton(page, 'Team map');
  await searchAddress(page, 'Nergensweg 1');
  await expect(page.getByText('We don’t know this address')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await page.getByRole('searchbox').fill('Lindenweg 12, 41334');
  await expect(page.getByText('Approximate')).toBeVisible();
  await captureScreen(page, 'search');
  await page.getByText('Approximate').click();
  await captureScreen(page, 'approximate');
});

test('permission denied', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);
  await denyLocationPermission(page);
  await selectSharingMode(page, 'Always while signed in');
  await captureScreen(page, 'permission-denied');
});

test('empty', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);
  await pressButton(page, 'Team map');
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'empty');
});
