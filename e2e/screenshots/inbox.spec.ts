import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getConversationRow, openFolder } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';

test('conversations, online and offline', async ({ page, network }) => {
  await signIn(page, seededAccounts.sanne);
  await openFolder(page, 'Assigned');
  await expect(getConversationRow(page, 'Katrin Hoffmann')).toBeVisible();
  await captureScreen(page, 'assigned');

  await network.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'offline');
});

test('empty folder', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);

  await expect(page.getByText('No conversations in this folder')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('loading', async ({ page, network }) => {
  await network.holdRequests('/conversations');
  await signIn(page, seededAccounts.sanne);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');
});

test('error', async ({ page, network }) => {
  await network.failRequests('/conversations');
  await signIn(page, seededAccounts.sanne);

  await expect(page.getByText('Couldn’t load your inbox')).toBeVisible();
  await captureScreen(page, 'error');
});
