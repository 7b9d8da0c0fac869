import { expect, test } from './support/fixtures';
import { getMessageRow, openConversation, sendReply } from './support/inbox';
import { signIn } from './support/session';

const GERMAN_TEXT = 'Meine Heizung ist kaputt';
const DUTCH_TEXT = 'Ik kom het vandaag controleren';

test.use({ organisationOptions: { userLanguage: 'nl' } });

test.beforeEach(async ({ page, organisation, customer }) => {
  await customer.sendText(GERMAN_TEXT);
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
  await expect(page.getByText('Sends in German')).toBeVisible();
});

test('acceptance check 2: a Dutch reply arrives in German, and the thread has its original', async ({
  page,
  customer,
}) => {
  await sendReply(page, DUTCH_TEXT);

  await expect.poll(customer.listReceivedTexts).toEqual([`[de] ${DUTCH_TEXT}`]);
  const reply = getMessageRow(page, DUTCH_TEXT);
  await reply.getByRole('button', { name: 'Show original' }).click();
  await expect(reply.getByText(DUTCH_TEXT, { exact: true })).toBeVisible();
});

test('the agent reads the customer’s message in Dutch', async ({ page }) => {
  await expect(getMessageRow(page, GERMAN_TEXT)).toContainText(`[nl] ${GERMAN_TEXT}`);
});
