import { setTimeout } from 'node:timers/promises';

import { CUSTOMER_FREQUENCY, isNearFrequency } from './audio';
import { expect, getLatestCall, sipControl, test } from './fixtures';

const RECORDING_TONE_FREQUENCY = 1000;
const MESSAGE_DURATION_MS = 2500;

test.beforeEach(async ({ phone, adminApi }) => {
  // The admin is the only user who is signed in.
  await adminApi.put('/me/call-settings', { isReceivingCalls: false });
  await phone.callBusiness();
  await phone.waitForPastTone(RECORDING_TONE_FREQUENCY);
  await setTimeout(MESSAGE_DURATION_MS);
});

test('voicemail records the caller after the tone', async ({ phone, adminApi }) => {
  await phone.hangUp();

  await expect
    .poll(() => getLatestCall(adminApi))
    .toMatchObject({ state: 'voicemail', summary: expect.any(String) });
  const recording = (await getLatestCall(adminApi))?.message?.attachment;
  const frequency = await sipControl.get<number>(`/recordings/${recording?.id}/frequency`);
  expect(isNearFrequency(frequency, CUSTOMER_FREQUENCY), `recorded ${frequency} Hz`).toBe(true);
});

test('stopping the controller keeps what was recorded', async ({ phone, adminApi }) => {
  await sipControl.post('/controller/restart', { signal: 'SIGTERM' });

  await phone.waitForEvent('CALL_CLOSED');
  expect(await getLatestCall(adminApi)).toMatchObject({ state: 'voicemail' });
});
