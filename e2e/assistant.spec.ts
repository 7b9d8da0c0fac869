import type { Customer } from './support/customer';
import { expect, test } from './support/fixtures';
import { getMessageRow, openConversation } from './support/inbox';
import { signIn } from './support/session';

const PRICE_NOTE = { kind: 'note', title: 'Prices', content: 'Boiler; price: €1,640.00' };
const QUESTION = 'What is the price of a boiler?';

async function waitForReply(customer: Customer, replyCount: number): Promise<string> {
  await expect.poll(customer.listReceivedTexts, { timeout: 30_000 }).toHaveLength(replyCount);
  return (await customer.listReceivedTexts()).at(-1) ?? '';
}

test('acceptance check 9: with AI mode never, a question gets no AI reply', async ({
  page,
  organisation,
  adminApi,
  customer,
}) => {
  await adminApi.post('/knowledge-sources', PRICE_NOTE);
  await customer.sendText('Was kostet ein Boiler mit Einbau?');
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
  // The translation shows that the worker has processed the message.
  await expect(getMessageRow(page, '[en] Was kostet')).toBeVisible();

  // An answer would follow within the 3 s debounce and one scheduler tick.
  await page.waitForTimeout(6000);

  expect(await customer.listReceivedTexts()).toEqual([]);
});

test.describe('with AI mode always', () => {
  test.beforeEach(async ({ organisation, adminApi }) => {
    await adminApi.patch(`/numbers/${organisation.numberId}`, { aiMode: 'always' });
  });

  test('a question is answered from an uploaded document', async ({
    page,
    organisation,
    customer,
  }) => {
    await signIn(page, organisation.admin);
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Knowledge' }).click();
    await page.getByRole('button', { name: 'Add a source' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('menuitem', { name: 'Document' }).click();
    const buffer = Buffer.from('Item;Price\nBoiler;€1,640.00\nThermostat;€189.00');
    await (await fileChooser).setFiles({ name: 'Prices.csv', mimeType: 'text/csv', buffer });
    await expect(page.getByText('1 of 1 ready')).toBeVisible();

    await customer.sendText(QUESTION);

    expect(await waitForReply(customer, 1)).toContain('Item: Boiler; Price: €1,640.00');
  });

  test('the time that the customer picks appears in the agenda', async ({
    page,
    organisation,
    customer,
  }) => {
    await customer.sendText('Please call me back');
    await signIn(page, organisation.agent);
    await page.getByRole('tab', { name: 'Agenda' }).click();
    const lastOfferedTime = (await waitForReply(customer, 1)).slice(-5);

    await customer.sendText(`${lastOfferedTime} please`);

    await expect(page.getByRole('button', { name: 'Booked by AI' })).toContainText(lastOfferedTime);
  });

  test('a request for a quote leaves a draft with the known price', async ({
    page,
    organisation,
    adminApi,
    customer,
  }) => {
    await adminApi.post('/knowledge-sources', PRICE_NOTE);
    await customer.sendText('Can I have a quote for a boiler?');
    await signIn(page, organisation.agent);
    await openConversation(page, customer.name);
    await expect(getMessageRow(page, 'I drafted a quote')).toBeVisible();

    await page.getByRole('button', { name: /^Quotes?$/ }).click();
    await page.getByRole('button', { name: /Quote \d{4}-001/ }).click();

    await expect(page.getByRole('button', { name: 'Boiler' }).last()).toContainText('1,640.00');
  });
});
