import type { Page } from '@playwright/test';

import { pressButton } from './settings';

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function chooseTemplate(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Choose template');
  await page.getByRole('radio', { name }).first().click();
}
