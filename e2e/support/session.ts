import { expect, type Page } from '@playwright/test';

import accountsFile from '@/dev/accounts.json';
import type { SessionResponse, SignInWithPasswordResponse } from '@/lib/api/generated';

import { API_URL } from './environment';
import { JsonClient } from './json-client';
import { fixtureClient } from './organisation';
import { controlClient } from './simulator';

export type Login = { email: string; password?: string; mfaEnabled?: boolean };

export const seededAccounts = accountsFile.accounts;
export const seededPassword = accountsFile.password;

/** Return the current code of `secret`, or of the secret in dev/accounts.json. */
export async function generateTotpCode(secret = ''): Promise<string> {
  return (await controlClient.post<{ code: string }>('/authenticator', { secret })).code;
}

/** The server accepts a code once, so this makes it forget the codes that `login` has used. */
async function createUnusedTotpCode(login: Login): Promise<string> {
  await fixtureClient.delete(`/users/${login.email}/used-totp-codes`);
  return generateTotpCode();
}

/** Open the app and submit the sign-in form, whatever the outcome. */
export async function submitSignInForm(page: Page, login: Login): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Work email' }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password ?? seededPassword);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Sign in and wait for the tabs. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await submitSignInForm(page, login);
  if (login.mfaEnabled)
    await page.getByLabel('6-digit code').fill(await createUnusedTotpCode(login));
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

async function createSession(login: Login): Promise<SessionResponse> {
  const client = new JsonClient(API_URL);
  const result = await client.post<SignInWithPasswordResponse>('/auth/login', {
    email: login.email,
    password: login.password ?? seededPassword,
  });
  if ('accessToken' in result) return result;
  return client.post('/auth/totp', {
    mfaToken: result.mfaToken,
    code: await createUnusedTotpCode(login),
  });
}

/** Create a client that calls the API in a separate session of `login`. */
export async function createApiClient(login: Login): Promise<JsonClient> {
  const { accessToken } = await createSession(login);
  return new JsonClient(API_URL, { Authorization: `Bearer ${accessToken}` });
}
