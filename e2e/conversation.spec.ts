import { expect, test } from './support/fixtures';
import { getConversationRow, getMessageRow, openConversation, sendReply } from './support/inbox';
import { signIn } from './support/session';
import { simulator } from './support/simulator';

test('a customer’s message arrives live, and the reply reaches the customer', async ({
  page,
  context,
  organisation,
  customer,
}) => {
  await signIn(page, organisation.agent);
  await expect(page.getByText('No conversations in this folder')).toBeVisible();
  const customerPage = await context.newPage();
  await customerPage.goto(customer.pageUrl);

  await customerPage.getByRole('textbox', { name: 'Message' }).fill('Our boiler is leaking');
  await customerPage.keyboard.press('Enter');
  await expect(getConversationRow(page, customer.name)).toContainText('Our boiler is leaking');
  await openConversation(page, customer.name);
  await sendReply(page, 'We are on our way');

  await expect(customerPage.getByRole('log')).toContainText('We are on our way');
  await expect(getMessageRow(page, 'We are on our way').getByLabel('Read')).toBeVisible();
});

test.describe('in an open conversation', () => {
  test.beforeEach(async ({ page, organisation, customer }) => {
    await customer.sendText('Our boiler is leaking');
    await signIn(page, organisation.agent);
    await openConversation(page, customer.name);
  });

  test('the ticks follow each delivery status', async ({
    page,
    organisation: { whatsappNumber },
  }) => {
    await simulator.holdStatuses(whatsappNumber);
    const reply = getMessageRow(page, 'We are on our way');

    await sendReply(page, 'We are on our way');

    await expect(reply.getByLabel('Sent')).toBeVisible();
    await simulator.flushStatuses(whatsappNumber, 'delivered');
    await expect(reply.getByLabel('Delivered')).toBeVisible();
    await simulator.flushStatuses(whatsappNumber, 'read');
    await expect(reply.getByLabel('Read')).toBeVisible();
  });

  test('Retry delivers a failed reply once', async ({ page, organisation, customer }) => {
    await simulator.failNextSend(organisation.whatsappNumber, {
      kind: 'failed_status',
      code: 131026,
    });
    await sendReply(page, 'We are on our way');

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect.poll(customer.listReceivedTexts).toEqual(['We are on our way']);
  });

  test('a reply written offline is sent after reconnecting', async ({
    page,
    network,
    customer,
  }) => {
    await network.setOffline(true);
    await sendReply(page, 'We are on our way');
    await expect(getMessageRow(page, 'We are on our way').getByLabel('Queued')).toBeVisible();

    await network.setOffline(false);

    await expect.poll(customer.listReceivedTexts).toEqual(['We are on our way']);
  });

  test('a message missed while offline arrives after reconnecting', async ({
    page,
    network,
    customer,
  }) => {
    await network.setOffline(true);
    await customer.sendText('It is getting worse');
    await expect(getMessageRow(page, 'It is getting worse')).toBeHidden();

    await network.setOffline(false);

    await expect(getMessageRow(page, 'It is getting worse')).toBeVisible();
  });
});
