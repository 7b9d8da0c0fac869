import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openConversation, openFolder, sendReply } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';

test.beforeEach(async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await openFolder(page, 'Assigned to me');
});

test('thread, online and offline', async ({ page, network }) => {
  await openConversation(page, 'Marieke Janssen');
  await expect(page.getByTestId('message-row').first()).toBeVisible();
  await captureScreen(page, 'thread');

  await network.setOffline(true);
  await sendReply(page, 'You can ignore the reminder.');
  await expect(page.getByRole('img', { name: 'Queued' })).toBeVisible();
  await captureScreen(page, 'offline');
});

test('failed message and assignee sheet', async ({ page }) => {
  await openConversation(page, 'Piotr Kowalski');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'failed-message');

  await page.getByRole('button', { name: 'Assigned to Sanne' }).click();
  await expect(page.getByRole('radio', { name: 'Assign to me' })).toBeVisible();
  await captureScreen(page, 'assignee-sheet');
});

test('closed window', async ({ page }) => {
  await openConversation(page, 'Jürgen Weber');

  await expect(page.getByTestId('message-row').first()).toBeVisible();
  await captureScreen(page, 'closed-window');
});

test('loading', async ({ page, network }) => {
  await network.holdRequests(/\/messages$/);
  await openConversation(page, 'Piotr Kowalski');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading');
});

test('error', async ({ page, network }) => {
  await network.failRequests(/\/messages$/);
  await openConversation(page, 'Piotr Kowalski');

  await expect(page.getByText('Couldn’t load this conversation')).toBeVisible();
  await captureScreen(page, 'error');
});
