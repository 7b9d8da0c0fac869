import type { Page } from '@playwright/test';

import { expect, expectTwoWayAudio, getLatestCall, signInWithRealWebRtc, test } from './fixtures';

async function dialNumber(page: Page, digits: string) {
  await page.getByRole('tab', { name: 'Calls' }).click();
  await page.getByRole('button', { name: 'Keypad' }).click();
  for (const digit of digits)
    await page.getByRole('button', { name: new RegExp(`^${digit}`) }).click();
  await page.getByRole('button', { name: 'Call', exact: true }).click();
}

test.beforeEach(({ page, organisation, phone: _ }) =>
  signInWithRealWebRtc(page, organisation.agent),
);

test('the customer sees the business number and talks to the agent', async ({
  page,
  phone,
  organisation,
}) => {
  await dialNumber(page, '0612345678');

  const event = await phone.waitForEvent('CALL_INCOMING');
  expect(event?.peeruri).toContain(`sip:${organisation.whatsappNumber.e164}@`);
  await phone.answerCall();
  await expectTwoWayAudio(page, phone);
  await page.getByRole('button', { name: 'Hang up' }).click();
  await phone.waitForEvent('CALL_CLOSED');
});

test('hanging up before an answer stops the customer’s phone', async ({ page, phone }) => {
  await dialNumber(page, '0612345678');
  await phone.waitForEvent('CALL_INCOMING');

  await page.getByRole('button', { name: 'Hang up' }).click();

  await phone.waitForEvent('CALL_CLOSED');
});

test('a rejected call is busy', async ({ page, phone, agentApi }) => {
  await dialNumber(page, '0612345678');
  await phone.waitForEvent('CALL_INCOMING');

  await phone.hangUp();

  await expect.poll(() => getLatestCall(agentApi)).toMatchObject({ endReason: 'busy' });
});

test('a number that the carrier does not know is invalid', async ({ page, agentApi }) => {
  await dialNumber(page, '0612340000');

  await expect.poll(() => getLatestCall(agentApi)).toMatchObject({ endReason: 'invalid_number' });
});
