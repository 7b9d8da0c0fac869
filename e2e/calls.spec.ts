import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import {
  answerIncomingCall,
  carrier,
  getIncomingCall,
  openCallsTab,
  pressKeys,
  waitForRegistration,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { getMessageRow, openConversation } from './support/inbox';
import { signIn } from './support/session';
import { pressButton } from './support/settings';
import { simulator } from './support/simulator';

const OUT_OF_HOURS_TEXT = 'We are closed. Send us a message.';

let businessNumber: string;

test.beforeEach(async ({ page, organisation, agentApi }) => {
  businessNumber = organisation.whatsappNumber.e164;
  await signIn(page, organisation.agent);
  await waitForRegistration(agentApi);
});

test('acceptance check 6: the customer sees the business number as caller', async ({ page }) => {
  await openCallsTab(page);
  await pressButton(page, 'Keypad');
  await pressKeys(page, '0612345678');

  await pressButton(page, 'Call');

  const call = await carrier.getLatestCall(businessNumber);
  expect(call).toMatchObject({ businessNumber, customerPhone: '+31612345678', state: 'ringing' });
  await carrier.answerCall(call);
  await expect(page.getByRole('timer')).toBeVisible();
});

test.describe('acceptance check 7: outside opening hours', () => {
  test.beforeEach(async ({ organisation, adminApi }) => {
    const formatDay = (dayOffset: number) => format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
    await adminApi.post('/closures', { date: formatDay(-1), lastDate: formatDay(1) });
    await simulator.addApprovedTemplate(organisation.whatsappAccount, {
      name: 'closed',
      components: [{ type: 'BODY', text: OUT_OF_HOURS_TEXT }],
    });
    await adminApi.post('/templates/sync');
    const { items } = await adminApi.get<{ items: [{ id: string }] }>('/templates');
    await adminApi.patch(`/numbers/${organisation.numberId}`, {
      outOfHoursTemplateId: items[0].id,
    });
  });

  test('a caller who hangs up gets the message and leaves a missed-call card', async ({
    page,
    customer,
  }) => {
    await carrier.hangUpCall(await carrier.startCall(businessNumber, customer.phone));

    await expect.poll(customer.listReceivedTexts).toEqual([OUT_OF_HOURS_TEXT]);
    await openCallsTab(page);
    await pressButton(page, /Missed call/);
    await expect(getMessageRow(page, 'Missed call')).toContainText('Out-of-hours message sent');
  });

  test('a voicemail appears with its transcript', async ({ page, customer }) => {
    await carrier.leaveVoicemail(await carrier.startCall(businessNumber, customer.phone));

    await openCallsTab(page);
    await pressButton(page, /Voicemail ·/);
    await expect(getMessageRow(page, 'Missed call')).toContainText('we have no hot water');
  });
});

test('a busy line is recorded in the thread that the call came from', async ({
  page,
  customer,
}) => {
  await customer.sendText('Please call me');
  await openConversation(page, customer.name);
  await pressButton(page, `Call ${customer.name}`);

  await carrier.rejectAsBusy(await carrier.getLatestCall(businessNumber));

  await expect(getMessageRow(page, 'Line busy')).toBeVisible();
});

test('a colleague’s phone stops ringing when the agent answers', async ({
  page,
  colleaguePage,
  customer,
}) => {
  await carrier.startCall(businessNumber, customer.phone);
  await expect(getIncomingCall(colleaguePage)).toBeVisible();

  await answerIncomingCall(page);

  await expect(getIncomingCall(colleaguePage)).toBeHidden();
});

test('the Calls tab counts a missed call until it is opened', async ({ page, customer }) => {
  await carrier.hangUpCall(await carrier.startCall(businessNumber, customer.phone));
  await expect(page.getByRole('tab', { name: 'Calls' })).toContainText('1');

  await pressButton(page, /Missed call/);
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Calls' })).not.toContainText('1');
});

test.describe('during a call', () => {
  test.beforeEach(async ({ page, customer }) => {
    await carrier.startCall(businessNumber, customer.phone);
    await answerIncomingCall(page);
  });

  test('keypad tones reach the customer', async ({ page }) => {
    await pressButton(page, 'Keypad');

    await pressKeys(page, '12#');

    await expect.poll(() => carrier.getLatestCall(businessNumber)).toMatchObject({ tones: '12#' });
  });

  test('the agent returns from a note by the bar and hangs up', async ({ page }) => {
    await pressButton(page, 'Add note');
    await expect(page.getByText('Only your team sees this')).toBeVisible();

    await pressButton(page, 'Return to call');
    await pressButton(page, 'Hang up');

    await expect
      .poll(() => carrier.getLatestCall(businessNumber))
      .toMatchObject({ state: 'ended' });
    await expect(page.getByRole('tab', { name: 'Calls' })).toBeVisible();
  });
});
