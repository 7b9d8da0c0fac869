import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getMessageRow, openConversation, openFolder } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';
import {
  attachFiles,
  searchConversations,
  swipeConversationRow,
  typeNote,
} from '../support/thread';

test.beforeEach(async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await openFolder(page, 'Assigned to me');
});

test('swipe actions', async ({ page }) => {
  await swipeConversationRow(page, 'Marieke Janssen');

  await expect(page.getByRole('button', { name: 'Assign', exact: true })).toBeVisible();
  await captureScreen(page, 'swipe');
});

test('shared content, mention picker and attaching', async ({ page }) => {
  await openConversation(page, 'Noor El Idrissi');
  await expect(getMessageRow(page, 'Els Peeters')).toBeVisible();
  await captureScreen(page, 'shared-content');

  await attachFiles(page, 'Photos and videos', 'assets/icon.png');
  await expect(page.getByText('icon.jpg')).toBeVisible();
  await captureScreen(page, 'caption');

  await typeNote(page, 'She’s at work, 15:00 is fine @Jo');
  await expect(page.getByRole('menuitem', { name: 'Joris Bakker' })).toBeVisible();
  await captureScreen(page, 'mention-picker');
});

test('files and the viewer', async ({ page }) => {
  await searchConversations(page, 'knocking noise');
  await page.getByTestId('search-results').getByRole('button', { name: 'Noor El Idrissi' }).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await captureScreen(page, 'files');

  await page.getByRole('button', { name: 'Photo, view full screen' }).click();
  await expect(page.getByRole('button', { name: 'Save to files' })).toBeVisible();
  await captureScreen(page, 'viewer');
});

test('contact, online and offline', async ({ page, network }) => {
  await openConversation(page, 'Noor El Idrissi');
  await page.getByRole('heading', { name: 'Noor El Idrissi' }).click();
  await expect(page.getByText('No conversations on your other numbers')).toBeVisible();
  await captureScreen(page, 'contact');

  await network.setOffline(true);
  await page.getByRole('switch', { name: 'Opted out' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Couldn’t save this contact')).toBeVisible();
  await captureScreen(page, 'contact-offline');
});

test('labels', async ({ page }) => {
  await openConversation(page, 'Noor El Idrissi');
  await page.getByRole('button', { name: 'Labels, Fault' }).click();
  await expect(page.getByRole('checkbox', { name: 'Fault' })).toBeChecked();
  await captureScreen(page, 'label-picker');

  await page.getByRole('button', { name: 'Manage labels' }).click();
  await captureScreen(page, 'labels');

  await page.getByRole('button', { name: 'Urgent', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Delete label' })).toBeVisible();
  await captureScreen(page, 'label-editor');
});

test('new conversation', async ({ page }) => {
  await page.getByRole('button', { name: 'New conversation' }).click();
  await expect(page.getByText('Recent contacts')).toBeVisible();
  await captureScreen(page, 'new-conversation');

  await page.getByRole('searchbox').fill('06 1122 3344');
  await expect(page.getByText('+31 6 11223344')).toBeVisible();
  await captureScreen(page, 'new-number');
});
