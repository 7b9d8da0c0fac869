import { expect, type Locator, type Page } from '@playwright/test';

export async function openFolder(page: Page, folderName: string): Promise<void> {
  // The tab's accessible name ends with the folder's count.
  await page.getByRole('tab', { name: new RegExp(`^${folderName}[ \\d+]*$`) }).click();
}

export function getConversationRow(page: Page, contactName: string): Locator {
  return page.getByRole('button', { name: contactName });
}

export async function openConversation(page: Page, contactName: string): Promise<void> {
  await getConversationRow(page, contactName).click();
  await expect(page.getByRole('heading', { name: contactName })).toBeVisible();
}

export function getMessageRow(page: Page, text: string): Locator {
  return page.getByTestId('message-row').filter({ hasText: text });
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function navigateBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
