import { subDays } from 'date-fns/subDays';

import { createCustomer } from './support/customer';
import { expect, test } from './support/fixtures';
import { openConversation } from './support/inbox';
import { chooseTemplate, fillFields } from './support/sends';
import { signIn } from './support/session';
import { openMoreEntry, pressButton } from './support/settings';
import { simulator } from './support/simulator';

const RECEIVED_TEXT = 'Hello Anna Weber, your service is due.';

test.beforeEach(async ({ organisation, customer, adminApi }) => {
  await simulator.addApprovedTemplate(organisation.whatsappAccount, {
    name: 'service_reminder',
    components: [{ type: 'BODY', text: 'Hello {{1}}, your service is due.' }],
  });
  await adminApi.post('/templates/sync');
  await customer.sendText('Thanks for the repair', { sentAt: subDays(new Date(), 2) });
});

test('a new template is pending until WhatsApp approves it', async ({ page, organisation }) => {
  await signIn(page, organisation.admin);
  await openMoreEntry(page, 'Templates');

  await pressButton(page, 'New template');
  await fillFields(page, {
    Name: 'Visit proposal',
    Text: 'Can we come on {{date}} instead?',
    Date: 'Monday',
  });
  await pressButton(page, 'Submit for review');

  const row = page.getByRole('button', { name: 'Visit proposal' });
  await expect(row).toContainText('Pending');
  await expect(row).toContainText('Approved', { timeout: 20_000 });
});

test('a template reaches a customer outside the service window', async ({
  page,
  organisation,
  customer,
}) => {
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);

  await chooseTemplate(page, 'Service reminder');
  await pressButton(page, 'Send template');

  await expect.poll(customer.listReceivedTexts).toEqual([RECEIVED_TEXT]);
});

test('a scheduled template shows in the thread until it is cancelled', async ({
  page,
  organisation,
  customer,
}) => {
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
  await chooseTemplate(page, 'Service reminder');
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await pressButton(page, 'Schedule template');
  await expect(page.getByText('Scheduled ·')).toBeVisible();

  await pressButton(page, 'Cancel message');
  await page.getByText('Cancel message', { exact: true }).click();

  await expect(page.getByText('Scheduled ·')).toBeHidden();
});

test('a broadcast skips a contact who wrote STOP', async ({ page, organisation, customer }) => {
  const optedOutCustomer = await createCustomer(organisation.whatsappNumber, { name: 'Bram Smit' });
  await optedOutCustomer.sendText('STOP');
  await signIn(page, organisation.agent);
  await openMoreEntry(page, 'Broadcasts');
  await pressButton(page, 'New broadcast');
  await chooseTemplate(page, 'Service reminder');
  await fillFields(page, { 'Customer name': 'there' });
  await page.getByRole('tab', { name: 'Conversations' }).click();
  await pressButton(page, /0 chosen/);
  await page.getByRole('checkbox', { name: customer.name }).click();
  await page.getByRole('checkbox', { name: optedOutCustomer.name }).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('2 chosen').first()).toBeVisible();

  await pressButton(page, 'Send to 1 recipient');
  await pressButton(page, 'Send now');

  await expect(page.getByText('1 of 2 sent').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bram Smit' })).toContainText('Opted out');
  expect(await customer.listReceivedTexts()).toEqual([RECEIVED_TEXT]);
  expect(await optedOutCustomer.listReceivedTexts()).toEqual([]);
});
