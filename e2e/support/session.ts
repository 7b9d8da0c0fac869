import { expect, type Page } from '@playwright/test';

import accountsFile from '@/dev/accounts.json';
import type { SessionResponse } from '@/lib/api/generated';

import { API_URL } from './environment';
import { JsonClient } from './json-client';

export type Login = { email: string; password?: string };

export const seededAccounts = accountsFile.accounts;

/** Open the app and submit the sign-in form, whatever the outcome. */
export async function submitSignInForm(page: Page, login: Login): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Work email' }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password ?? accountsFile.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Sign in and wait for the tabs. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await submitSignInForm(page, login);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

/** Create a client that calls the API in a separate session of `login`. */
export async function createApiClient(login: Login): Promise<JsonClient> {
  const { accessToken } = await new JsonClient(API_URL).post<SessionResponse>('/auth/login', {
    email: login.email,
    password: login.password ?? accountsFile.password,
  });
  return new JsonClient(API_URL, { Authorization: `Bearer ${accessToken}` });
}
