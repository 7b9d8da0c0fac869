import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getMessageRow, navigateBack, openConversation, sendReply } from '../support/inbox';
import { signIn } from '../support/session';
import { openMoreEntry, pressButton } from '../support/settings';

test.describe('without a number', () => {
  test.use({ organisationOptions: { isNumberLinked: false } });

  for (const role of ['admin', 'agent'] as const) {
    test(role, async ({ page, organisation }) => {
      await signIn(page, organisation[role]);
      await captureScreen(page, `${role}-inbox`);
      await pressButton(page, 'New conversation');
      await expect(page.getByRole('heading', { name: 'No numbers yet' })).toBeVisible();
      await captureScreen(page, `${role}-new-conversation`);
      await navigateBack(page);

      await page.getByRole('tab', { name: 'Calls' }).click();
      await captureScreen(page, `${role}-calls`);
      await openMoreEntry(page, 'Broadcasts');
      await pressButton(page, 'New broadcast');
      await captureScreen(page, `${role}-new-broadcast`);
    });
  }
});

test('first conversation', async ({ page, organisation, customer, adminApi }) => {
  await customer.sendText('Can someone look at our boiler?');
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
  await sendReply(page, 'Bo will call you this afternoon.');
  await pressButton(page, /^Assigned to Alex/);
  await page.getByRole('radio', { name: 'Bo Mulder' }).click();
  await pressButton(page, 'Close conversation');
  await expect(getMessageRow(page, 'Alex closed this')).toBeVisible();
  await captureScreen(page, 'activity-lines');

  await adminApi.delete(`/numbers/${organisation.numberId}`);
  await expect(page.getByText('isn’t linked to WhatsApp')).toBeVisible();
  await captureScreen(page, 'unlinked-number');
});
