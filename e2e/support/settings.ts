import { expect, type Page } from '@playwright/test';

import { generateTotpCode } from './session';
import { simulator, type WhatsAppAccount } from './simulator';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Press the row or tile of the More tab whose name starts with `entryName`. */
export async function openMoreEntry(page: Page, entryName: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, new RegExp(`^${entryName}(?! map)`));
}

export async function choosePhoto(page: Page, subject: 'photo' | 'logo'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, `Add ${subject}`);
  await page.getByRole('menuitem', { name: 'Choose from your photos' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: `Change ${subject}` })).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openMoreEntry(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
}

export async function submitTotpSetup(page: Page): Promise<void> {
  const secret = await page.getByTestId('totp-secret').innerText();
  await page.getByLabel('6-digit code').fill(await generateTotpCode(secret));
  await expect(page.getByText('Save your recovery codes')).toBeVisible();
}

export async function submitWhatsAppAccount(page: Page, account: WhatsAppAccount): Promise<void> {
  await page.getByLabel('WhatsApp Business Account ID').fill(account.id);
  await page.getByLabel('Access token').fill(account.accessToken);
  await pressButton(page, 'Find my numbers');
}

/** Open the link in the first mail to `recipient`, and continue from its fallback page. */
export async function openMailedLink(page: Page, recipient: string): Promise<void> {
  await expect.poll(() => simulator.listMail(recipient)).toHaveLength(1);
  const [mail] = await simulator.listMail(recipient);
  await page.goto(mail?.text.match(/http\S+/)?.[0] ?? '');
  await page.getByRole('link', { name: 'Open Crewline' }).click();
}

export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
