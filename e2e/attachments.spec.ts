import { expect, test } from './support/fixtures';
import { openConversation, sendReply } from './support/inbox';
import { signIn } from './support/session';
import { attachFiles } from './support/thread';

// Like HEIC, which Chromium cannot decode, this format is one that WhatsApp refuses.
const LARGE_PICTURE = {
  name: 'boiler.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="1500"/>'),
};

test.beforeEach(async ({ page, organisation, customer }) => {
  await customer.sendText('Our boiler is leaking');
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
});

test('a large picture is converted, and reaches the customer with its caption', async ({
  page,
  customer,
}) => {
  await attachFiles(page, 'Photos and videos', LARGE_PICTURE);
  await expect(page.getByText('boiler.jpg')).toBeVisible();

  await sendReply(page, 'Is it this valve?');

  await expect
    .poll(customer.listReceivedMessages)
    .toMatchObject([{ type: 'image', text: 'Is it this valve?' }]);
  await expect(page.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 2048);
});

test('a customer’s document arrives live and can be saved', async ({ page, customer }) => {
  await customer.sendMedia(
    'document',
    new File(['%PDF'], 'Invoice.pdf', { type: 'application/pdf' }),
  );

  await page.getByTestId('message-row').getByRole('button', { name: 'Invoice.pdf' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Save to files' }).click();

  expect((await download).suggestedFilename()).toBe('Invoice.pdf');
});
