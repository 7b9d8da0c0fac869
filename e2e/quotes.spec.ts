import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { expect, test } from './support/fixtures';
import { getMessageRow, openConversation } from './support/inbox';
import { readPdfText } from './support/pdf';
import { fillFields } from './support/sends';
import { signIn, type Login } from './support/session';
import { pressButton } from './support/settings';
import { simulator } from './support/simulator';

const PRINT_TIMEOUT = { timeout: 30_000 };

async function previewNewQuote(page: Page, login: Login) {
  await signIn(page, login);
  await openConversation(page, 'Anna Weber');
  await pressButton(page, 'Quotes');
  await pressButton(page, 'New quote');
  await fillFields(page, {
    Description: 'Zawór łączący',
    Qty: '2',
    'Unit price': '100,00',
    'VAT %': '21',
  });
  await pressButton(page, 'Preview PDF');
}

test.beforeEach(async ({ adminApi }) => {
  await adminApi.post('/company-details', {
    legalName: 'Brouwer B.V.',
    address: 'Dorpsstraat 1',
    vatNumber: '',
    bankAccount: '',
  });
});

test('acceptance check 8: 2 × 100.00 at 21 % VAT shows 242.00 and arrives as a PDF', async ({
  page,
  organisation,
  customer,
}) => {
  await customer.sendText('What would two valves cost?');
  await previewNewQuote(page, organisation.agent);
  await expect(page.frameLocator('iframe').getByText('€242.00')).toBeVisible();

  await page.getByRole('button', { name: 'Send PDF on WhatsApp' }).dblclick();

  await expect(getMessageRow(page, '€242.00').getByRole('img', { name: 'Read' })).toBeVisible(
    PRINT_TIMEOUT,
  );
  const messages = await customer.listReceivedMessages();
  expect(messages.map((message) => message.type)).toEqual(['document']);
  expect(await readPdfText(messages[0]?.mediaId)).toMatch(/Zawór łączący[^]*242\.00/);
});

test('outside the service window the PDF arrives in a template', async ({
  page,
  organisation,
  customer,
  adminApi,
}) => {
  await simulator.addApprovedTemplate(organisation.whatsappAccount, {
    name: 'quote_document',
    components: [
      { type: 'HEADER', format: 'DOCUMENT' },
      { type: 'BODY', text: 'Here is quote {{quote_number}} for you.' },
    ],
  });
  await adminApi.post('/templates/sync');
  await customer.sendText('What would two valves cost?', { sentAt: subDays(new Date(), 2) });
  await previewNewQuote(page, organisation.agent);

  await pressButton(page, 'Send PDF on WhatsApp');
  await page.getByRole('radio', { name: 'Quote document' }).click();
  await pressButton(page, 'Send template');

  await expect(getMessageRow(page, '-001 for you.')).toBeVisible(PRINT_TIMEOUT);
  await expect
    .poll(customer.listReceivedMessages)
    .toMatchObject([{ type: 'template', mediaId: expect.any(String) }]);
});
