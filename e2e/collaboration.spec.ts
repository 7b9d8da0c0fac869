import { expect, test } from './support/fixtures';
import {
  getConversationRow,
  getMessageRow,
  openConversation,
  openFolder,
  sendReply,
} from './support/inbox';
import { signIn } from './support/session';
import { searchConversations, swipeConversationRow, typeNote } from './support/thread';

test.beforeEach(async ({ page, organisation, customer }) => {
  await customer.sendText('Our boiler is leaking');
  await signIn(page, organisation.agent);
});

test('acceptance check 4: a mention shows in Mentions, and the customer receives nothing', async ({
  page,
  colleaguePage,
  customer,
}) => {
  await openConversation(page, customer.name);

  await typeNote(page, 'Can you take this, @b');
  await page.getByRole('menuitem', { name: 'Bo Mulder' }).click();
  await page.getByRole('button', { name: 'Add note' }).click();

  await openFolder(colleaguePage, 'Mentions');
  await expect(getConversationRow(colleaguePage, customer.name)).toContainText('this, @Bo');
  // Delivery is in order, so the arrival of a later reply proves that the note was skipped.
  await page.getByRole('tab', { name: 'Message' }).click();
  await sendReply(page, 'We are on our way');
  await expect.poll(customer.listReceivedTexts).toEqual(['We are on our way']);
});

test('Undo restores a conversation that a swipe closed', async ({ page, customer }) => {
  await swipeConversationRow(page, customer.name);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('No conversations in this folder')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getConversationRow(page, customer.name)).toBeVisible();
});

test('Mark as unread restores the unread count', async ({ page, customer }) => {
  const readResponse = page.waitForResponse(/\/read$/);
  await openConversation(page, customer.name);
  await readResponse;

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Mark as unread' }).click();

  await expect(page.getByLabel('1 unread message')).toBeVisible();
});

test('a search result opens the thread at a message on an older page', async ({
  page,
  customer,
}) => {
  for (let index = 0; index < 90; index++) {
    await customer.sendText(index === 20 ? 'Der Heizkörper ist kalt' : `Update ${index}`);
  }

  await searchConversations(page, 'heizkorp');
  await page.getByRole('button', { name: 'Der Heizkörper ist kalt' }).click();

  await expect(getMessageRow(page, 'Der Heizkörper ist kalt')).toBeInViewport();
});

test('a typed phone number starts a conversation with a closed window', async ({ page }) => {
  await page.getByRole('button', { name: 'New conversation' }).click();

  await page.getByRole('searchbox').fill('06 1122 3344');
  await page.getByRole('button', { name: '+31 6 11223344' }).click();

  await expect(page.getByText('24-hour window closed')).toBeVisible();
});
