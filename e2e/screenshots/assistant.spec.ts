import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getMessageRow, openConversation, openFolder, sendReply } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';
import { openMoreEntry } from '../support/settings';

test('translated thread with an AI reply', async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await openFolder(page, 'Assigned');
  await openConversation(page, 'Katrin Hoffmann');
  await expect(getMessageRow(page, 'I’m home all day')).toBeVisible();
  await captureScreen(page, 'thread');

  await sendReply(page, 'This sentence is untranslatable');
  await expect(page.getByText('Send untranslated?')).toBeVisible();
  await captureScreen(page, 'send-untranslated');
});

test('knowledge', async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await openMoreEntry(page, 'Knowledge');
  await expect(page.getByText('4 of 4 ready')).toBeVisible();
  await page.getByRole('textbox', { name: 'Ask as' }).fill('What is the Sunday call-out fee?');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await expect(page.getByText('It would send this answer.')).toBeVisible();
  await captureScreen(page, 'knowledge');

  await page.getByRole('button', { name: 'Call-out rates Note' }).click();
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureScreen(page, 'knowledge-editor');
});

test('knowledge, empty', async ({ page, organisation }) => {
  await signIn(page, organisation.admin);
  await openMoreEntry(page, 'Knowledge');

  await expect(page.getByRole('button', { name: 'Add a source' })).toBeVisible();
  await captureScreen(page, 'knowledge-empty');
});

test('agenda', async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText('Booked by AI')).toBeVisible();
  await captureScreen(page, 'agenda');

  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('button', { name: 'Cancel callback' })).toBeVisible();
  await captureScreen(page, 'callback-editor');
});

test('agenda, empty', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);
  await page.getByRole('tab', { name: 'Agenda' }).click();

  await expect(page.getByText('No callbacks planned')).toBeVisible();
  await captureScreen(page, 'agenda-empty');
});
