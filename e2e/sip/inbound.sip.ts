import type { Page } from '@playwright/test';

import {
  expect,
  expectTwoWayAudio,
  getLatestCall,
  signInWithRealWebRtc,
  sipControl,
  test,
} from './fixtures';

const getAnswerButton = (page: Page) => page.getByRole('button', { name: 'Answer', exact: true });

test.beforeEach(({ page, organisation }) => signInWithRealWebRtc(page, organisation.agent));

test('both sides of an answered call hear the other', async ({ page, phone }) => {
  await phone.callBusiness();

  await getAnswerButton(page).click();

  await expectTwoWayAudio(page, phone);
});

test('the ringing stops when the caller hangs up', async ({ page, phone, agentApi }) => {
  await phone.callBusiness();
  await expect(getAnswerButton(page)).toBeVisible();

  await phone.hangUp();

  await expect(getAnswerButton(page)).toBeHidden();
  expect(await getLatestCall(agentApi)).toMatchObject({
    state: 'missed',
    endReason: 'cancelled',
    contact: { phoneE164: phone.number },
  });
});

test('one of two agents who answer at once gets the call', async ({
  browser,
  page,
  phone,
  organisation,
}) => {
  const colleaguePage = await browser.newPage();
  await signInWithRealWebRtc(colleaguePage, organisation.colleague);
  const pages = [page, colleaguePage];
  await phone.callBusiness();
  const buttons = await Promise.all(pages.map((item) => getAnswerButton(item).elementHandle()));
  // Both requests wait for the later one, which goes first. The loser has then connected earlier.
  const heldRequests: (() => void)[] = [];
  for (const item of pages) {
    await item.route('**/calls/*/answer', (route) => {
      heldRequests.unshift(() => void route.continue());
      if (heldRequests.length === pages.length)
        heldRequests.forEach((sendRequest) => sendRequest());
    });
  }
  const responses = Promise.all(pages.map((item) => item.waitForResponse('**/calls/*/answer')));

  await Promise.all(buttons.map((button) => button?.click()));

  const statuses = (await responses).map((response) => response.status());
  expect([...statuses].sort()).toEqual([200, 409]);
  const [winner, loser] = statuses[0] === 200 ? [page, colleaguePage] : [colleaguePage, page];
  await expect(loser.getByRole('button', { name: 'Hang up' })).toBeHidden();
  await expectTwoWayAudio(winner, phone);
  await colleaguePage.close();
});

test('a call survives a crash of the controller', async ({ page, phone }) => {
  await phone.callBusiness();
  await getAnswerButton(page).click();
  await expectTwoWayAudio(page, phone);

  await sipControl.post('/controller/restart', { signal: 'SIGKILL' });

  // A keypad tone arrives only if the new controller has resumed the call.
  await page.getByRole('button', { name: 'Keypad', exact: true }).click();
  await page.getByRole('button', { name: /^5/ }).click();
  expect(await phone.waitForEvent('CALL_DTMF_START')).toMatchObject({ param: '5' });
  await expectTwoWayAudio(page, phone);
  await phone.hangUp();
  await expect(page.getByRole('timer')).toBeHidden();
});
