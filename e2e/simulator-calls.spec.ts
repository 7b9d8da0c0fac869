import { SIMULATOR_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('the simulator page leaves a voicemail', async ({ page, organisation, agentApi }) => {
  const { e164 } = organisation.whatsappNumber;
  await page.goto(`${SIMULATOR_URL}/#calls`);
  await page.getByLabel('Caller').selectOption({ label: 'Withheld number' });
  await page.getByLabel('Business number').selectOption(e164);

  await page.getByRole('button', { name: 'Call', exact: true }).click();
  const card = page.getByRole('article').filter({ hasText: `calls ${e164}` });
  await card.getByRole('button', { name: 'Voicemail in English' }).click();

  await expect
    .poll(() => agentApi.get('/calls'))
    .toMatchObject({ items: [{ summary: 'The boiler has stopped. Asks for a call back.' }] });
});
