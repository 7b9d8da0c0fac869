import type { FileChooser, Page } from '@playwright/test';

import { getConversationRow } from './inbox';

type Files = Parameters<FileChooser['setFiles']>[0];

export async function attachFiles(page: Page, sourceName: string, files: Files): Promise<void> {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: sourceName }).click();
  await (await fileChooser).setFiles(files);
}

export async function typeNote(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Note' }).click();
  await page.getByRole('textbox', { name: 'Internal note' }).fill(text);
}

export async function swipeConversationRow(page: Page, contactName: string): Promise<void> {
  const row = getConversationRow(page, contactName);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row of contactName=${contactName} is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

export async function searchConversations(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search conversations' }).click();
  await page.getByRole('searchbox').fill(query);
}
