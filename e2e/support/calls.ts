import { expect, type Locator, type Page } from '@playwright/test';

import type { CallSettingsResponse } from '@/lib/api/generated';

import type { JsonClient } from './json-client';
import { pressButton } from './settings';
import { controlClient } from './simulator';

type CarrierCall = {
  id: string;
  businessNumber: string;
  customerPhone: string | null;
  state: 'ringing' | 'connected' | 'voicemail' | 'ended';
  tones: string;
};

/** The customer's phone, on the fake call gateway. */
export const carrier = {
  startCall: (businessNumber: string, customerPhone: string | null) =>
    controlClient.post<CarrierCall>('/calls', { businessNumber, customerPhone }),

  async getLatestCall(businessNumber: string): Promise<CarrierCall> {
    const path = `/calls?${new URLSearchParams({ businessNumber })}`;
    await expect.poll(() => controlClient.get(path)).not.toEqual([]);
    return (await controlClient.get<[CarrierCall]>(path))[0];
  },

  answerCall: ({ id }: CarrierCall) => controlClient.post(`/calls/${id}/answer`),
  rejectAsBusy: ({ id }: CarrierCall) =>
    controlClient.post(`/calls/${id}/reject`, { sipStatus: 486 }),
  hangUpCall: ({ id }: CarrierCall) => controlClient.post(`/calls/${id}/hang-up`),
  leaveVoicemail: ({ id }: CarrierCall) =>
    controlClient.post(`/calls/${id}/voicemail`, { language: 'en' }),
};

export async function waitForRegistration(api: JsonClient): Promise<void> {
  const getSettings = () => api.get<CallSettingsResponse>('/me/call-settings');
  await expect.poll(async () => (await getSettings()).registeredNumberIds).not.toEqual([]);
}

export function getIncomingCall(page: Page): Locator {
  return page.getByRole('alertdialog', { name: 'Incoming call' });
}

export async function answerIncomingCall(page: Page): Promise<void> {
  await getIncomingCall(page).getByRole('button', { name: 'Answer' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function openCallsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Calls' }).click();
}

export async function pressKeys(page: Page, keys: string): Promise<void> {
  for (const key of keys) await pressButton(page, key);
}
