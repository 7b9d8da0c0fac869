import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function chooseTemplate(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Choose template');
  await page.getByRole('radio', { name }).first().click();
}

export async function openMoreEntry(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}
