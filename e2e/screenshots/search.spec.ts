import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { seededAccounts, signIn } from '../support/session';
import { searchConversations } from '../support/thread';

test('every state', async ({ page, network }) => {
  const field = page.getByRole('searchbox');
  await signIn(page, seededAccounts.fatima);
  await searchConversations(page, '');
  await captureScreen(page, 'prompt');

  const releaseRequests = await network.holdRequests('/search');
  await field.fill('jo');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');

  await releaseRequests();
  await field.fill('ja');
  await expect(page.getByText('Contacts', { exact: true })).toBeVisible();
  await captureScreen(page, 'results');

  await field.fill('xylophone');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'empty');

  await network.setOffline(true);
  await field.fill('pump');
  await expect(page.getByText('Couldn’t search')).toBeVisible();
  await captureScreen(page, 'offline');
});
