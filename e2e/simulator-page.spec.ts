import { expect, test } from './support/fixtures';
import { simulator } from './support/simulator';

test.use({ viewport: { width: 1100, height: 720 } });

test.beforeEach(async ({ page, customer }) => {
  await page.goto(customer.pageUrl);
});

test('shows markup in a message as text', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Message' }).fill('<b>No heating</b>');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('log')).toContainText('<b>No heating</b>');
});

test('adds a customer without a phone number', async ({ page }) => {
  await page.getByText('New customer').click();
  await page.getByLabel('Name').fill('Robin Vos');
  await page.getByRole('button', { name: 'Add customer' }).click();

  await expect(page.locator('[aria-current=true]')).toContainText('Robin VosNo phone number');
});

test('sends a chosen file as a document', async ({ page }) => {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Document' }).click();
  const fileChooser = await fileChooserPromise;

  await fileChooser.setFiles({
    name: 'meter.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('1'),
  });

  await expect(page.getByRole('link', { name: 'meter.txt' })).toBeVisible();
});

test('pauses a template', async ({ page, organisation: { whatsappAccount } }) => {
  const name = `visit_${whatsappAccount.id}`;
  const components = [{ type: 'BODY', text: 'See you soon.' }];
  await simulator.addApprovedTemplate(whatsappAccount, { name, components });

  await page.getByRole('tab', { name: 'Templates' }).click();
  await page.getByRole('article').filter({ hasText: name }).getByText('Pause').click();

  await expect
    .poll(() => simulator.listTemplates(whatsappAccount))
    .toMatchObject([{ status: 'PAUSED' }]);
});
