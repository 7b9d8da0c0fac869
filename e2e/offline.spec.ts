import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getMessageRow, openConversation, sendReply } from './support/inbox';
import { signIn } from './support/session';
import { attachFiles } from './support/thread';

/** Reload without a network. A phone has the app's bundle on disk, so only that is still served. */
async function restartApp(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  // A killed app stores nothing more, whereas an unloading page would store its aborted reads.
  await page.evaluate(() => {
    Storage.prototype.setItem = () => undefined;
  });
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await page.unroute(`${API_URL}/**`);
}

test.beforeEach(async ({ page, organisation, customer, network }) => {
  await customer.sendText('Our boiler is leaking');
  await signIn(page, organisation.agent);
  await openConversation(page, customer.name);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('messagesById'));
  await network.setOffline(true);
});

test('three offline messages survive a restart, and go out once and in order', async ({
  page,
  customer,
  network,
}) => {
  const texts = ['First', 'Second', 'Third'];
  for (const text of texts) await sendReply(page, text);

  await restartApp(page);
  await network.setOffline(false);

  await expect.poll(customer.listReceivedTexts).toEqual(texts);
});

test('a cold start without a network shows the cached thread', async ({ page, customer }) => {
  await restartApp(page);

  await openConversation(page, customer.name);

  await expect(getMessageRow(page, 'Our boiler is leaking')).toBeVisible();
});

test('an offline attachment survives a restart', async ({ page, customer, network }) => {
  await attachFiles(page, 'Document', {
    name: 'Prüfbericht.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await expect(page.getByText('Prüfbericht.pdf')).toBeVisible();
  await sendReply(page, 'The report');
  await expect(getMessageRow(page, 'The report').getByLabel('Queued')).toBeVisible();

  await restartApp(page);
  await network.setOffline(false);

  await expect
    .poll(customer.listReceivedMessages)
    .toMatchObject([{ content: { filename: 'Prüfbericht.pdf', caption: 'The report' } }]);
});
