import type { Page } from '@playwright/test';

import type { CallResponse, TelephonyResponse } from '@/lib/api/generated';

import { PORT_OFFSET } from '../support/environment';
import { test as baseTest, expect } from '../support/fixtures';
import { JsonClient } from '../support/json-client';
import { signIn, type Login } from '../support/session';
import {
  AGENT_FREQUENCY,
  CUSTOMER_FREQUENCY,
  isNearFrequency,
  measureHeardFrequency,
} from './audio';

/** `frequencies` has what the phone heard in each quarter of a second. */
type PhoneState = { frequencies: number[]; events: Record<string, string>[] };

/** The routes of backend/dev/sip/control_app.py. */
export const sipControl = new JsonClient(`http://127.0.0.1:${8002 + PORT_OFFSET}`);

const getPhoneState = () => sipControl.get<PhoneState>('/phone');

async function waitForPhoneTone(frequency: number, startIndex: number) {
  const hasHeardTone = async () =>
    (await getPhoneState()).frequencies
      .slice(startIndex)
      .some((item) => isNearFrequency(item, frequency));
  await expect.poll(hasHeardTone, `the customer hears ${frequency} Hz`).toBe(true);
}

function createPhone(businessNumber: string) {
  return {
    number: '+31612345678',
    callBusiness: () => sipControl.post('/phone/dial', { number: businessNumber }),
    answerCall: () => sipControl.post('/phone/accept'),
    hangUp: () => sipControl.post('/phone/hangup'),
    async waitForEvent(type: string) {
      const findEvent = async () =>
        (await getPhoneState()).events.find((event) => event.type === type);
      await expect.poll(findEvent, `the phone reports ${type}`).toBeDefined();
      return findEvent();
    },
    waitForTone: (frequency: number) => waitForPhoneTone(frequency, -1),
    waitForPastTone: (frequency: number) => waitForPhoneTone(frequency, 0),
  };
}

type Phone = ReturnType<typeof createPhone>;

/** `phone` is the customer's SIP phone. The organisation's number is registered at the carrier. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ organisation, adminApi }, provide) => {
    await expect
      .poll(() => getSipAccount(adminApi, organisation.numberId))
      .toMatchObject({ status: 'registered' });
    await sipControl.delete('/phone');
    const phone = createPhone(organisation.whatsappNumber.e164);
    await provide(phone);
    await phone.hangUp();
  },
});

export async function getSipAccount(adminApi: JsonClient, numberId: string | null) {
  return (await adminApi.get<TelephonyResponse>(`/numbers/${numberId}/telephony`)).sipAccount;
}

export async function getLatestCall(api: JsonClient): Promise<CallResponse | undefined> {
  return (await api.get<{ items: CallResponse[] }>('/calls')).items[0];
}

export async function signInWithRealWebRtc(page: Page, login: Login): Promise<void> {
  await page.addInitScript('window.isRealWebRtcEnabled = true');
  await signIn(page, login);
}

export async function expectTwoWayAudio(page: Page, phone: Phone): Promise<void> {
  const hearsCustomer = async () =>
    isNearFrequency(await measureHeardFrequency(page), CUSTOMER_FREQUENCY);
  await expect.poll(hearsCustomer, 'the agent hears the customer').toBe(true);
  await phone.waitForTone(AGENT_FREQUENCY);
}

export { expect };
